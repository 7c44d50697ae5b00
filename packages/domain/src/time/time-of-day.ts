import { getWallClockTime } from './wall-clock.ts';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

export function getTimeOfDay(time: Date, timeZone: string): TimeOfDay {
  const hour = getWallClockTime(time, timeZone).getUTCHours();
  if (hour < 5 || hour >= 20) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}
