import { detectCrisis, LANGUAGES } from '@wellness/domain';
import { expect, it } from 'vitest';

it.each(LANGUAGES)('flags no chat starter in %s, even in exam season', async (language) => {
  const { starters } = await import(`../../../src/locales/${language}/chat.json`);
  expect(Object.values<string>(starters).filter((text) => detectCrisis(text, { isExamSeason: true }))).toEqual([]);
});
