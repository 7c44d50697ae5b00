import { DAY_MS } from './clock.ts';

const formatByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatByTimeZone.set(timeZone, format);
  return format;
}

/**
 * Returns a Date whose UTC fields are what a clock in timeZone shows at time, to the minute. Throws a RangeError for
 * an unknown timeZone. Date libraries parse formatted offsets, for which Hermes needs a polyfill with all zone data.
 */
export function getWallClockTime(time: Date, timeZone: string): Date {
  const fields = getNumericFormat(timeZone).format(time).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // Hermes on Android can format midnight as hour 24.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

/** The inverse of getWallClockTime. A repeated time gives its first occurrence, and a skipped time moves forward. */
export function getInstantOfWallClockTime(wallClockTime: Date, timeZone: string): Date {
  const wallClockMs = wallClockTime.getTime();
  const getWallClockMs = (timeMs: number) => getWallClockTime(new Date(timeMs), timeZone).getTime();
  const getOffsetMs = (timeMs: number) => getWallClockMs(timeMs) - timeMs;

  const previousOffsetTimeMs = wallClockMs - getOffsetMs(wallClockMs - DAY_MS);
  const nextOffsetTimeMs = wallClockMs - getOffsetMs(wallClockMs + DAY_MS);
  const timeMs = [previousOffsetTimeMs, nextOffsetTimeMs].find((timeMs) => getWallClockMs(timeMs) === wallClockMs);
  return new Date(timeMs ?? previousOffsetTimeMs);
}
