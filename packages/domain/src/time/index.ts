export * from './clock.ts';
export * from './local-date.ts';
export * from './time-of-day.ts';
