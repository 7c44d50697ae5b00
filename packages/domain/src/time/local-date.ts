import { DAY_MS, HOUR_MS, MINUTE_MS } from './clock.ts';
import { getInstantOfWallClockTime, getWallClockTime } from './wall-clock.ts';

/** A calendar date as YYYY-MM-DD. String order equals date order. */
export type LocalDate = string;

/** An instant in the format of Date.prototype.toISOString. String order equals time order. */
export type Instant = string;

/** Both bounds are inclusive. */
export interface LocalDateRange {
  from: LocalDate;
  to: LocalDate;
}

export function getLocalDate(time: Date, timeZone: string): LocalDate {
  return getWallClockTime(time, timeZone).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(Date.parse(text)) && addDaysToLocalDate(text, 0) === text;
}

export function addDaysToLocalDate(localDate: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when to is before from. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function listLocalDates({ from, to }: LocalDateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDaysToLocalDate(from, index));
}

/** Returns the instant at which a clock in timeZone shows localDate at hour:minute. */
export function getInstantOfLocalTime(localDate: LocalDate, timeZone: string, hour = 0, minute = 0): Date {
  return getInstantOfWallClockTime(new Date(Date.parse(localDate) + hour * HOUR_MS + minute * MINUTE_MS), timeZone);
}

/** Returns hour:minute today, or tomorrow when that time has passed. */
export function getNextInstantOfLocalTime(
  { hour, minute }: { hour: number; minute: number },
  now: Date,
  timeZone: string,
): Date {
  const today = getLocalDate(now, timeZone);
  const timeToday = getInstantOfLocalTime(today, timeZone, hour, minute);
  return timeToday > now ? timeToday : getInstantOfLocalTime(addDaysToLocalDate(today, 1), timeZone, hour, minute);
}
