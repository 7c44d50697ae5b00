export * from './premium-api.ts';
