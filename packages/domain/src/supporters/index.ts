export * from './supporter-note.ts';
export * from './supporters-api.ts';
