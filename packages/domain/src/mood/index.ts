export * from './check-in-time.ts';
export * from './check-in.ts';
