export * from './affirmations-api.ts';
export * from './saved-item.ts';
