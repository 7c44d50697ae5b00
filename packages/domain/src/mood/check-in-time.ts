import { getInstantOfLocalTime, getLocalDate, type Instant, type LocalDate } from '../time/index.ts';
import { getWallClockTime } from '../time/wall-clock.ts';

/** localDate is stored, not derived from createdAt, so that travel never moves a check-in to another day. */
export interface CheckInTime {
  localDate: LocalDate;
  createdAt: Instant;
}

export interface CheckInTimeChanges {
  localDate?: LocalDate;
  hour?: number;
  minute?: number;
}

export function getCurrentCheckInTime(now: Date, timeZone: string): CheckInTime {
  return { localDate: getLocalDate(now, timeZone), createdAt: now.toISOString() };
}

export function getCheckInClockTime({ createdAt }: CheckInTime, timeZone: string): { hour: number; minute: number } {
  const wallClockTime = getWallClockTime(new Date(createdAt), timeZone);
  return { hour: wallClockTime.getUTCHours(), minute: wallClockTime.getUTCMinutes() };
}

/** Keeps the fields that changes omits. A result after now is replaced by now. */
export function changeCheckInTime(
  time: CheckInTime,
  changes: CheckInTimeChanges,
  now: Date,
  timeZone: string,
): CheckInTime {
  const { localDate, hour, minute } = { localDate: time.localDate, ...getCheckInClockTime(time, timeZone), ...changes };
  const instant = getInstantOfLocalTime(localDate, timeZone, hour, minute);
  return instant > now ? getCurrentCheckInTime(now, timeZone) : { localDate, createdAt: instant.toISOString() };
}
