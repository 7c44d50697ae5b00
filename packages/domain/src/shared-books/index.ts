export * from './shared-book.ts';
export * from './shared-books-api.ts';
