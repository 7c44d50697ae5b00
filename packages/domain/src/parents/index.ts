export * from './parents-api.ts';
