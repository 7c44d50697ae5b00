export * from './crisis-api.ts';
