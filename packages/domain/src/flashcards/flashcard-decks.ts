import { AGE_GROUPS, type AgeGroup } from '../account/age.ts';

export const FLASHCARD_TOPICS = ['coping', 'regulation', 'mindfulness'] as const;

interface DeckDefinition {
  id: string;
  topic: (typeof FLASHCARD_TOPICS)[number];
  ageGroups: readonly AgeGroup[];
  /** Unique across decks. Saved cards refer to these ids. */
  cardIds: readonly string[];
}

export const FLASHCARD_DECKS = [
  {
    id: 'loud-thoughts',
    topic: 'coping',
    ageGroups: AGE_GROUPS,
    cardIds: [
      'mindReading',
      'absolutes',
      'friendTest',
      'forecast',
      'rumination',
      'likelyOutcome',
      'nightThoughts',
      'control',
    ],
  },
  {
    id: 'heavy-days',
    topic: 'coping',
    ageGroups: AGE_GROUPS,
    cardIds: ['smallStep', 'actionFirst', 'daylight', 'basicNeeds', 'company', 'doneList', 'oldInterest', 'askForHelp'],
  },
  {
    id: 'school-pressure',
    topic: 'coping',
    ageGroups: ['13-17'],
    cardIds: ['marks', 'comparison', 'syllabus', 'blankMind', 'rest', 'familyHopes', 'sayingNo', 'bullying'],
  },
  {
    id: 'new-places',
    topic: 'coping',
    ageGroups: ['18-21'],
    cardIds: [
      'homesickness',
      'friendship',
      'belonging',
      'routine',
      'backlog',
      'ownPace',
      'changingCourse',
      'localSupport',
    ],
  },
  {
    id: 'work-and-future',
    topic: 'coping',
    ageGroups: ['22-25'],
    cardIds: [
      'timeline',
      'rejection',
      'beginner',
      'endOfDay',
      'money',
      'decisions',
      'familyQuestions',
      'distantFriends',
    ],
  },
  {
    id: 'big-feelings',
    topic: 'regulation',
    ageGroups: AGE_GROUPS,
    cardIds: ['naming', 'waves', 'mixedFeelings', 'signals', 'earlySigns', 'crying', 'shame', 'soothing'],
  },
  {
    id: 'cooling-down',
    topic: 'regulation',
    ageGroups: AGE_GROUPS,
    cardIds: ['pause', 'longExhale', 'unsentMessage', 'underAnger', 'timeOut', 'unclench', 'iStatement', 'repair'],
  },
  {
    id: 'here-and-now',
    topic: 'mindfulness',
    ageGroups: AGE_GROUPS,
    cardIds: ['feet', 'sounds', 'oneColor', 'wandering', 'clouds', 'texture', 'oneBreath', 'oneTask'],
  },
  {
    id: 'small-moments',
    topic: 'mindfulness',
    ageGroups: AGE_GROUPS,
    cardIds: ['firstSip', 'scrolling', 'familiarRoute', 'waiting', 'oneSong', 'listening', 'goodMoment', 'kindWish'],
  },
] as const satisfies readonly DeckDefinition[];

export type FlashcardDeck = (typeof FLASHCARD_DECKS)[number];

export interface Flashcard {
  id: FlashcardDeck['cardIds'][number];
  deckId: FlashcardDeck['id'];
}

export function listFlashcardDecks(ageGroup: AgeGroup): FlashcardDeck[] {
  return FLASHCARD_DECKS.filter(({ ageGroups }: DeckDefinition) => ageGroups.includes(ageGroup));
}

export function listFlashcards(decks: readonly FlashcardDeck[]): Flashcard[] {
  return decks.flatMap((deck) => deck.cardIds.map((id) => ({ id, deckId: deck.id })));
}
