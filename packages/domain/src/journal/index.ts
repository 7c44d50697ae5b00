export * from './journal-entry.ts';
export * from './rich-text.ts';
