import { saveRecords } from '../support/records.ts';
import { restartWithFailingKeyList } from '../support/storage-failure.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';

const SAVED_CARDS = ['waves', 'smallStep'].map((itemId) => ({
  type: 'saved_item',
  id: `saved.flashcard.${itemId}`,
  data: { kind: 'flashcard', itemId, text: null },
}));

function createDeckState(buttonNames: string[]): ScreenState {
  return {
    path: '/flashcards/loud-thoughts',
    async prepare({ page }) {
      for (const name of buttonNames) await page.getByRole('button', { name }).click();
    },
  };
}

export const screens: ScreenDefinition[] = [
  {
    name: 'flashcards',
    route: '(youth)/flashcards/index',
    states: {
      default: { account: { age: 16 }, path: '/flashcards', prepare: ({ page }) => saveRecords(page, SAVED_CARDS) },
    },
  },
  {
    name: 'flashcard-deck',
    route: '(youth)/flashcards/[deckId]',
    states: {
      front: createDeckState(['Next card', 'Next card', 'Next card']),
      back: { ...createDeckState(['Next card', 'Save this card', 'Tap to flip']), hasMotion: true },
      finished: createDeckState([...Array<string>(7).fill('Next card'), 'Finish']),
    },
  },
  {
    name: 'saved-flashcards',
    route: '(youth)/flashcards/saved',
    states: {
      default: { path: '/flashcards/saved', prepare: ({ page }) => saveRecords(page, SAVED_CARDS) },
      empty: { path: '/flashcards/saved', prepare: ({ page }) => page.getByText('Keep the ones that help').waitFor() },
      error: {
        path: '/flashcards/saved',
        settings: { isAirplaneMode: true },
        async prepare({ page }) {
          await page.getByText('Keep the ones that help').waitFor();
          await restartWithFailingKeyList(page);
          await page.getByText('We couldn’t open your saved cards').waitFor();
        },
      },
    },
  },
];
