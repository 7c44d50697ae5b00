import { getWallClockTime } from '../time/wall-clock.ts';
import type { HotlineOpeningHours, HotlineOpeningPeriod } from './hotline.ts';

const SUNDAY = 7;

/** The period of openingHours that contains now. Undefined for 'always' and 'unknown', which have no periods. */
export function findHotlineOpeningPeriod(
  openingHours: HotlineOpeningHours,
  timeZone: string,
  now: Date,
): HotlineOpeningPeriod | undefined {
  if (typeof openingHours === 'string') return undefined;

  const wallClockTime = getWallClockTime(now, timeZone);
  const time = wallClockTime.toISOString().slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:MM'.length);
  const weekday = wallClockTime.getUTCDay() || SUNDAY;
  const previousWeekday = weekday - 1 || SUNDAY;

  return openingHours.find(({ weekdays, from, to }) => {
    const hasStartedToday = (weekdays?.includes(weekday) ?? true) && time >= from;
    if (from < to) return hasStartedToday && time < to;
    return hasStartedToday || ((weekdays?.includes(previousWeekday) ?? true) && time < to);
  });
}
