export * from './data-export-api.ts';
export * from './journal-volumes.ts';
export * from './summary.ts';
