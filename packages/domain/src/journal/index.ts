export * from './book-pages.ts';
export * from './journal-entry.ts';
export * from './rich-text.ts';
export * from './search-text.ts';
export * from './text-blocks.ts';
