import { describe, expect, it } from 'vitest';
import {
  AGE_GROUPS,
  findJournalPrompt,
  getPromptOfDay,
  isPromptForAgeGroup,
  JOURNAL_PROMPTS,
  listLocalDates,
} from '../../src/index.ts';

const YEAR_DATES = listLocalDates({ from: '2027-01-01', to: '2027-12-31' });

describe('JOURNAL_PROMPTS', () => {
  it('numbers the prompts from 1 to 47', () => {
    expect(JOURNAL_PROMPTS.map(({ id }) => id)).toEqual(Array.from({ length: 47 }, (_, index) => index + 1));
  });

  it('gives each prompt its own text', () => {
    expect(new Set(JOURNAL_PROMPTS.map(({ name }) => name)).size).toBe(47);
  });

  it('has no prompt for an unknown id', () => {
    expect(findJournalPrompt(48)).toBeUndefined();
  });
});

describe('getPromptOfDay', () => {
  it.each(AGE_GROUPS)('offers exactly the prompts of ageGroup %s in a year', (ageGroup) => {
    const offeredPrompts = new Set(YEAR_DATES.map((localDate) => getPromptOfDay(localDate, ageGroup)));
    expect(offeredPrompts).toEqual(new Set(JOURNAL_PROMPTS.filter((prompt) => isPromptForAgeGroup(prompt, ageGroup))));
  });

  it('never asks a minor about the end of a working day', () => {
    expect(YEAR_DATES.map((localDate) => getPromptOfDay(localDate, '13-17').name)).not.toContain('afterWork');
  });

  it.each(AGE_GROUPS)('repeats no prompt in 40 days for ageGroup %s', (ageGroup) => {
    expect(new Set(YEAR_DATES.slice(0, 40).map((localDate) => getPromptOfDay(localDate, ageGroup))).size).toBe(40);
  });

  it('skips to the prompt of the next day for offset 1', () => {
    expect(getPromptOfDay('2027-01-08', '18-21', 1)).toBe(getPromptOfDay('2027-01-09', '18-21'));
  });
});
