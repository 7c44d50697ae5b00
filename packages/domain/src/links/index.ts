export * from './link-token.ts';
