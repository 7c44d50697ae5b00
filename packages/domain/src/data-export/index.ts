export * from './data-export-api.ts';
