export * from './auth-api.ts';
