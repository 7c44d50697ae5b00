export * from './affirmation.ts';
export * from './affirmations-api.ts';
export * from './saved-item.ts';
