export * from './consent-api.ts';
