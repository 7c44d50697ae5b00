import { expect, it } from 'vitest';
import texts from '../../locales/en/affirmation-texts.json' with { type: 'json' };
import { addDaysToLocalDate, selectDailyAffirmation } from '../../src/index.ts';

const selectForDays = (dayCount, categories) =>
  Array.from({ length: dayCount }, (_, index) =>
    selectDailyAffirmation(addDaysToLocalDate('2027-08-10', index), categories),
  );

it('shows 96 different bundled texts in 96 days when no category is chosen', () => {
  const shownTexts = selectForDays(96, []).map(({ category, bundledId }) => texts[category][bundledId.split('.')[1]]);
  expect(new Set(shownTexts.filter(Boolean)).size).toBe(96);
});

it('alternates between the chosen categories', () => {
  expect(selectForDays(4, ['rest', 'calm']).map(({ category }) => category)).toEqual(['calm', 'rest', 'calm', 'rest']);
});
