import { describe, expect, it } from 'vitest';
import { listMoodInsights } from '../../src/index.ts';
import { getFisherPValue } from '../../src/trends/fisher-test.ts';
import { createTrendCheckIn, getPastDate, TODAY } from './trend-fixtures.ts';

const listDaysAgo = (first, dayCount) => Array.from({ length: dayCount }, (_, index) => first + index);
const createPeriod = (first, dayCount, mood, tags = []) =>
  listDaysAgo(first, dayCount).map((daysAgo) => createTrendCheckIn(daysAgo, mood, { tags }));
const createSleep = (first, dayCount, minutes) =>
  Object.fromEntries(listDaysAgo(first, dayCount).map((daysAgo) => [getPastDate(daysAgo), minutes]));
const listInsights = (checkIns, overrides = {}) =>
  listMoodInsights({ today: TODAY, checkIns, exerciseDates: [], examDates: [], sleepMinutesByDate: {}, ...overrides });

const TIRED_THEN_CALM = [...createPeriod(0, 5, 'tired'), ...createPeriod(5, 6, 'calm')];

describe('listMoodInsights', () => {
  it('states the counts with and without a tag', () => {
    const checkIns = [
      ...createPeriod(0, 6, 'anxious', ['exams']),
      ...createPeriod(6, 1, 'calm', ['exams']),
      ...createPeriod(7, 1, 'anxious'),
      ...createPeriod(8, 20, 'calm'),
    ];
    expect(listInsights(checkIns)).toMatchObject([
      { kind: 'tag', tag: 'exams', mood: 'anxious', group: { count: 6, total: 7 }, others: { count: 1, total: 21 } },
    ]);
  });

  it('finds a weekday', () => {
    const checkIns = listDaysAgo(0, 35).map((daysAgo) =>
      createTrendCheckIn(daysAgo, daysAgo % 7 === 0 ? 'happy' : 'okay'),
    );
    expect(listInsights(checkIns)).toMatchObject([{ kind: 'weekday', weekday: 'friday', mood: 'happy' }]);
  });

  it('counts a day with several exercises and check-ins once', () => {
    const exerciseDates = [0, 0, 1, 2, 3, 4].map(getPastDate);
    expect(listInsights([...TIRED_THEN_CALM, createTrendCheckIn(0, 'tired')], { exerciseDates })).toMatchObject([
      { kind: 'exercise', mood: 'tired', group: { count: 5, total: 5 } },
    ]);
  });

  it('counts the 14 days before a future exam', () => {
    expect(listInsights(TIRED_THEN_CALM, { examDates: ['2027-01-18'] })).toMatchObject([
      { kind: 'exams', mood: 'tired', group: { count: 5, total: 5 }, others: { count: 0, total: 6 } },
    ]);
  });

  it('divides sleep at 7 hours', () => {
    const sleepMinutesByDate = { ...createSleep(0, 5, 419), ...createSleep(5, 6, 420) };
    expect(listInsights(TIRED_THEN_CALM, { sleepMinutesByDate })).toMatchObject([
      { kind: 'sleep', mood: 'tired', group: { count: 5, total: 5 }, others: { count: 0, total: 6 } },
    ]);
  });

  it('does not compare with days whose sleep is unknown', () => {
    expect(listInsights(TIRED_THEN_CALM, { sleepMinutesByDate: createSleep(0, 5, 300) })).toEqual([]);
  });

  it('needs check-ins on 10 days, however many there are', () => {
    const checkIns = [...createPeriod(0, 9, 'anxious', ['exams']), ...createPeriod(0, 9, 'calm')];
    expect(listInsights(checkIns)).toEqual([]);
  });

  it('needs 5 observations in the group', () => {
    expect(listInsights([...createPeriod(0, 4, 'anxious', ['exams']), ...createPeriod(4, 20, 'calm')])).toEqual([]);
  });

  it('omits a large difference that chance explains', () => {
    const checkIns = [
      ...createPeriod(0, 3, 'sad', ['family']),
      ...createPeriod(3, 2, 'calm', ['family']),
      ...createPeriod(5, 1, 'sad'),
      ...createPeriod(6, 4, 'calm'),
    ];
    expect(listInsights(checkIns)).toEqual([]);
  });

  it('never reports the tag "other"', () => {
    expect(listInsights([...createPeriod(0, 10, 'sad', ['other']), ...createPeriod(10, 10, 'calm')])).toEqual([]);
  });

  it('keeps the two clearest tags', () => {
    const checkIns = [
      ...createPeriod(0, 5, 'anxious', ['exams']),
      ...createPeriod(5, 7, 'grateful', ['family']),
      ...createPeriod(12, 9, 'happy', ['friends']),
    ];
    expect(listInsights(checkIns).map(({ tag }) => tag)).toEqual(['friends', 'family']);
  });

  it('ignores check-ins before the last 90 days', () => {
    expect(listInsights([...createPeriod(90, 10, 'anxious', ['exams']), ...createPeriod(0, 10, 'calm')])).toEqual([]);
  });
});

describe('getFisherPValue', () => {
  it.each([
    [4, 1 / 70],
    [3, 17 / 70],
    [0, 1],
  ])('matches the hypergeometric tail for %i of 4 against the rest of 4', (count, expected) => {
    expect(getFisherPValue({ count, total: 4 }, { count: 4 - count, total: 4 })).toBeCloseTo(expected, 10);
  });

  it('does not overflow at 10,000 observations', () => {
    expect(getFisherPValue({ count: 2500, total: 5000 }, { count: 2500, total: 5000 })).toBeCloseTo(0.508, 3);
  });
});
