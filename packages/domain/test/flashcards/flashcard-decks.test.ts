import { describe, expect, it } from 'vitest';
import { FLASHCARD_DECKS, listFlashcardDecks, listFlashcards } from '../../src/flashcards/index.ts';

describe('flashcard decks', () => {
  it('has nine decks of eight cards', () => {
    expect(FLASHCARD_DECKS.map(({ cardIds }) => cardIds.length)).toEqual([8, 8, 8, 8, 8, 8, 8, 8, 8]);
  });

  it('uses each card id once', () => {
    expect(new Set(listFlashcards(FLASHCARD_DECKS).map(({ id }) => id)).size).toBe(72);
  });

  it.each(['13-17', '18-21', '22-25'])('offers every topic to ages %s', (ageGroup) => {
    const topics = new Set(listFlashcardDecks(ageGroup).map(({ topic }) => topic));
    expect([...topics]).toEqual(['coping', 'regulation', 'mindfulness']);
  });

  it.each([
    ['13-17', 'school-pressure'],
    ['18-21', 'new-places'],
    ['22-25', 'work-and-future'],
  ])('offers ages %s only their own age-specific deck, %s', (ageGroup, deckId) => {
    const ageSpecificDecks = listFlashcardDecks(ageGroup).filter(({ ageGroups }) => ageGroups.length === 1);
    expect(ageSpecificDecks.map(({ id }) => id)).toEqual([deckId]);
  });
});
