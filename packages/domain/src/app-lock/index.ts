export * from './app-lock-api.ts';
