export * from './flashcard-decks.ts';
