export * from './credits.ts';
export * from './instrument-credits.ts';
export * from './legal-notice.ts';
