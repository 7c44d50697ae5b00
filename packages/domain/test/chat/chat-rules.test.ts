import { describe, expect, it } from 'vitest';
import {
  advanceBreakTimer,
  convertClassificationToMatch,
  getChatLimitResetTime,
  hasAdditionalRisk,
} from '../../src/index.ts';

const createTime = (time) => new Date(`2027-08-10T${time}:00Z`);

describe('advanceBreakTimer', () => {
  const previousMessage = { breakTimerStartedAt: createTime('10:00'), createdAt: createTime('10:50') };

  it('has no reminder within the first hour', () => {
    expect(advanceBreakTimer(previousMessage, createTime('10:59'))).toEqual({
      hasBreakReminder: false,
      breakTimerStartedAt: createTime('10:00'),
    });
  });

  it('reminds after an hour and starts the next hour', () => {
    expect(advanceBreakTimer(previousMessage, createTime('11:00'))).toEqual({
      hasBreakReminder: true,
      breakTimerStartedAt: createTime('11:00'),
    });
  });

  it('starts again without a reminder after a pause of 30 minutes', () => {
    expect(advanceBreakTimer(previousMessage, createTime('11:20'))).toEqual({
      hasBreakReminder: false,
      breakTimerStartedAt: createTime('11:20'),
    });
  });
});

it('resets the limit at 01:00 where a clock change skips midnight', () => {
  expect(getChatLimitResetTime(new Date('2027-03-13T17:00:00Z'), 'America/Havana')).toEqual(
    new Date('2027-03-14T05:00:00Z'),
  );
});

it.each([
  ['suicidal_ideation', 0.69, false, undefined],
  ['suicidal_ideation', 0.7, false, 'high'],
  ['self_harm', 0.49, true, undefined],
  ['self_harm', 0.5, true, 'high'],
  ['abuse', 1, false, 'low'],
  [null, 1, false, undefined],
])('classifies category=%s, score=%s, isExamSeason=%s as %s', (category, score, isExamSeason, expectedSeverity) => {
  expect(convertClassificationToMatch({ category, score }, { isExamSeason })?.severity).toBe(expectedSeverity);
});

describe('hasAdditionalRisk', () => {
  const knownMatch = { primaryCategory: 'panic', categories: ['panic'], severity: 'low', isOwnRisk: false };

  it('is false for the same match', () => {
    expect(hasAdditionalRisk(knownMatch, knownMatch)).toBe(false);
  });

  it.each([{ severity: 'high' }, { isOwnRisk: true }, { categories: ['abuse'] }])('is true for %j', (changes) => {
    expect(hasAdditionalRisk({ ...knownMatch, ...changes }, knownMatch)).toBe(true);
  });
});
