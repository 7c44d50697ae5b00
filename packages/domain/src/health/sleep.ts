import {
  addDaysToLocalDate,
  getInstantOfLocalTime,
  listLocalDates,
  MINUTE_MS,
  type LocalDate,
  type LocalDateRange,
} from '../time/index.ts';
import { getUnionDurationMs, type TimeInterval } from './time-interval.ts';

/** Sleep from this hour on belongs to the next date, so midnight never splits a night. */
const SLEEP_DAY_START_HOUR = 18;

export interface SleepSample extends TimeInterval {
  isAsleep: boolean;
}

export type SleepMinutesByDate = Partial<Record<LocalDate, number>>;

/** Returns the interval whose sleep belongs to the dates of range. */
export function getSleepInterval({ from, to }: LocalDateRange, timeZone: string): TimeInterval {
  return {
    startMs: getInstantOfLocalTime(addDaysToLocalDate(from, -1), timeZone, SLEEP_DAY_START_HOUR).getTime(),
    endMs: getInstantOfLocalTime(to, timeZone, SLEEP_DAY_START_HOUR).getTime(),
  };
}

/** An awake sample overrides an asleep one, because a watch detects waking that a phone does not. */
function countSleepMinutes(samples: readonly SleepSample[], bounds: TimeInterval): number {
  const awakeSamples = samples.filter(({ isAsleep }) => !isAsleep);
  return Math.round((getUnionDurationMs(samples, bounds) - getUnionDurationMs(awakeSamples, bounds)) / MINUTE_MS);
}

/** A date without recorded sleep has no entry: it is unknown, not zero. */
export function getSleepMinutesByDate(
  samples: readonly SleepSample[],
  range: LocalDateRange,
  timeZone: string,
): SleepMinutesByDate {
  const minutesByDate: SleepMinutesByDate = {};
  for (const localDate of listLocalDates(range)) {
    const minutes = countSleepMinutes(samples, getSleepInterval({ from: localDate, to: localDate }, timeZone));
    if (minutes > 0) minutesByDate[localDate] = minutes;
  }
  return minutesByDate;
}
