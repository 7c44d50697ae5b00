export * from './supporters-api.ts';
