export * from './contacts-api.ts';
