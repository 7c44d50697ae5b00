export * from './screening-result.ts';
