export * from './shared-books-api.ts';
