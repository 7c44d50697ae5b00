export * from './mindful-minutes.ts';
export * from './sleep.ts';
export type { TimeInterval } from './time-interval.ts';
