export * from './journal-prompts.ts';
export * from './prompt-selection.ts';
