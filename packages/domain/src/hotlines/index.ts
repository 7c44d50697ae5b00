export * from './hotline.ts';
export * from './list-hotlines.ts';
export * from './opening-hours.ts';
