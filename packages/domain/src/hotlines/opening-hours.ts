import { TZDate } from '@date-fns/tz';
import type { HotlineOpeningHours } from './hotline.ts';

const SUNDAY = 7;

export function isWithinOpeningHours(openingHours: HotlineOpeningHours, timeZone: string, now: Date): boolean {
  if (typeof openingHours === 'string') return openingHours === 'always';

  const zonedNow = new TZDate(now, timeZone);
  const time = zonedNow.toISOString().slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:MM'.length);
  const weekday = zonedNow.getDay() || SUNDAY;
  const previousWeekday = weekday - 1 || SUNDAY;

  return openingHours.some(({ weekdays, from, to }) => {
    const hasStartedToday = (weekdays?.includes(weekday) ?? true) && time >= from;
    if (from < to) return hasStartedToday && time < to;
    return hasStartedToday || ((weekdays?.includes(previousWeekday) ?? true) && time < to);
  });
}
