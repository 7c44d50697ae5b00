export * from './alert-guide.ts';
export * from './parent-note.ts';
export * from './parents-api.ts';
