export * from './safety-plan.ts';
