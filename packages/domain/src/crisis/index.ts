export * from './crisis-api.ts';
export * from './crisis-event.ts';
export * from './merge-crisis-report.ts';
