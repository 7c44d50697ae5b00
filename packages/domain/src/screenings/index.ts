export * from './score-bands.ts';
export * from './score-screening.ts';
export * from './screening-items.ts';
export * from './screening-result.ts';
export * from './screening-risk.ts';
