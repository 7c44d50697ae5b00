import { describe, expect, it } from 'vitest';
import { computeMoodTrends, getRecentDateRange, shouldOfferTrendSupport } from '../../src/index.ts';
import { createTrendCheckIn, TODAY } from './trend-fixtures.ts';

const computeTrends = (checkIns, dayCount = 7, timeZone = 'Asia/Kolkata') =>
  computeMoodTrends(checkIns, getRecentDateRange(TODAY, dayCount), timeZone);
const createTodayCheckIns = (...moods) => moods.map((mood) => createTrendCheckIn(0, mood));

describe('computeMoodTrends', () => {
  it.each([7, 30, 90])('counts exactly the last %i days', (dayCount) => {
    const checkIns = [dayCount, dayCount - 1, 0, -1].map((daysAgo) => createTrendCheckIn(daysAgo, 'calm'));
    expect(computeTrends(checkIns, dayCount).checkInCount).toBe(2);
  });

  it('lists days without a check-in', () => {
    const { days } = computeTrends([createTrendCheckIn(2, 'calm')]);
    expect(days.map(({ records }) => records.length)).toEqual([0, 0, 0, 0, 1, 0, 0]);
  });

  it('orders moodCounts by count, then by the fixed mood order', () => {
    expect(computeTrends(createTodayCheckIns('sad', 'tired', 'sad', 'calm')).moodCounts.slice(0, 4)).toEqual([
      { mood: 'sad', count: 2 },
      { mood: 'calm', count: 1 },
      { mood: 'tired', count: 1 },
      { mood: 'happy', count: 0 },
    ]);
  });

  it('returns every mood of a tie', () => {
    expect(computeTrends(createTodayCheckIns('sad', 'calm')).topMoods).toEqual(['calm', 'sad']);
  });

  it('has no top mood without check-ins', () => {
    expect(computeTrends([]).topMoods).toEqual([]);
  });

  it('splits check-ins by local time of day', () => {
    const checkIns = [
      createTrendCheckIn(0, 'tired', { time: '04:59' }),
      createTrendCheckIn(0, 'calm', { time: '05:00' }),
    ];
    expect(computeTrends(checkIns).timesOfDay.map(({ topMoods }) => topMoods)).toEqual([['calm'], [], [], ['tired']]);
  });

  it('keeps a check-in on its localDate in another time zone', () => {
    const { days } = computeTrends([createTrendCheckIn(0, 'calm')], 7, 'America/Los_Angeles');
    expect(days.at(-1).records).toHaveLength(1);
  });
});

describe('shouldOfferTrendSupport', () => {
  it.each([
    ['is true for four sad days in the last seven', [0, 2, 4, 6], 'sad', true],
    ['ignores the eighth day', [0, 2, 4, 7], 'sad', false],
    ['counts several check-ins on one day once', [0, 0, 0, 0], 'anxious', false],
    ['ignores tired days', [0, 1, 2, 3], 'tired', false],
  ])('%s', (_title, daysAgoList, mood, expected) => {
    const checkIns = daysAgoList.map((daysAgo) => createTrendCheckIn(daysAgo, mood));
    expect(shouldOfferTrendSupport(checkIns, TODAY)).toBe(expected);
  });
});
