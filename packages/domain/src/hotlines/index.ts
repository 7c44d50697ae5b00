export * from './hotline.ts';
export * from './list-hotlines.ts';
