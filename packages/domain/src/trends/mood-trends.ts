import { MOODS, type Mood, type MoodTag } from '../mood/index.ts';
import {
  getTimeOfDay,
  TIMES_OF_DAY,
  type Instant,
  type LocalDate,
  type LocalDateRange,
  type TimeOfDay,
} from '../time/index.ts';
import { groupRecordsByDay, type RecordDay } from './record-days.ts';

export const TREND_DAY_COUNTS = [7, 30, 90] as const;
export type TrendDayCount = (typeof TREND_DAY_COUNTS)[number];

export interface TrendCheckIn {
  localDate: LocalDate;
  createdAt: Instant;
  mood: Mood;
  tags: readonly MoodTag[];
}

export interface MoodDistribution {
  checkInCount: number;
  /** All eight moods, most frequent first. Equal counts keep the order of MOODS. */
  moodCounts: { mood: Mood; count: number }[];
  /** Every mood whose count is maxCount. Empty without check-ins. */
  topMoods: Mood[];
  maxCount: number;
}

export interface MoodTrends extends MoodDistribution {
  range: LocalDateRange;
  days: RecordDay<TrendCheckIn>[];
  timesOfDay: (MoodDistribution & { timeOfDay: TimeOfDay })[];
}

function getMoodDistribution(checkIns: readonly { mood: Mood }[]): MoodDistribution {
  const moodCounts = MOODS.map((mood) => ({
    mood,
    count: checkIns.filter((checkIn) => checkIn.mood === mood).length,
  })).sort((first, second) => second.count - first.count);
  const maxCount = Math.max(...moodCounts.map(({ count }) => count));
  const topMoods = moodCounts.filter(({ count }) => count > 0 && count === maxCount).map(({ mood }) => mood);
  return { checkInCount: checkIns.length, moodCounts, topMoods, maxCount };
}

/** checkIns are ordered oldest first. Those outside range are ignored. */
export function computeMoodTrends(
  checkIns: readonly TrendCheckIn[],
  range: LocalDateRange,
  timeZone: string,
): MoodTrends {
  const days = groupRecordsByDay(checkIns, range);
  const timedMoods = days
    .flatMap(({ records }) => records)
    .map(({ mood, createdAt }) => ({ mood, timeOfDay: getTimeOfDay(new Date(createdAt), timeZone) }));
  const timesOfDay = TIMES_OF_DAY.map((timeOfDay) => ({
    timeOfDay,
    ...getMoodDistribution(timedMoods.filter((timedMood) => timedMood.timeOfDay === timeOfDay)),
  }));
  return { ...getMoodDistribution(timedMoods), range, days, timesOfDay };
}
