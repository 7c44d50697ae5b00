export * from './deletion-api.ts';
export * from './restore-deadline.ts';
