import { getWallClockTime } from '../time/wall-clock.ts';
import type { HotlineOpeningHours } from './hotline.ts';

const SUNDAY = 7;

export function isWithinOpeningHours(openingHours: HotlineOpeningHours, timeZone: string, now: Date): boolean {
  if (typeof openingHours === 'string') return openingHours === 'always';

  const wallClockTime = getWallClockTime(now, timeZone);
  const time = wallClockTime.toISOString().slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:MM'.length);
  const weekday = wallClockTime.getUTCDay() || SUNDAY;
  const previousWeekday = weekday - 1 || SUNDAY;

  return openingHours.some(({ weekdays, from, to }) => {
    const hasStartedToday = (weekdays?.includes(weekday) ?? true) && time >= from;
    if (from < to) return hasStartedToday && time < to;
    return hasStartedToday || ((weekdays?.includes(previousWeekday) ?? true) && time < to);
  });
}
