import { addDaysToLocalDate, getInstantOfLocalTime, getLocalDate } from '@wellness/domain';
import { defineValue } from '../../data/values/value-store';

export const REMINDER_NAMES = ['morning', 'evening'] as const;
export type ReminderName = (typeof REMINDER_NAMES)[number];

export interface Reminder {
  isEnabled: boolean;
  hour: number;
  minute: number;
}

/** Stored per phone: the permission is per phone, and signing in on a borrowed one must not start notifications. */
export const REMINDER_SETTINGS = defineValue<Record<ReminderName, Reminder>>('reminders', {
  morning: { isEnabled: false, hour: 7, minute: 30 },
  evening: { isEnabled: false, hour: 21, minute: 30 },
});

interface ReminderOccurrence {
  day: 'today' | 'tomorrow';
  time: Date;
}

export function getNextOccurrence({ hour, minute }: Reminder, now: Date, timeZone: string): ReminderOccurrence {
  const today = getLocalDate(now, timeZone);
  const timeToday = getInstantOfLocalTime(today, timeZone, hour, minute);
  if (timeToday > now) return { day: 'today', time: timeToday };
  return { day: 'tomorrow', time: getInstantOfLocalTime(addDaysToLocalDate(today, 1), timeZone, hour, minute) };
}
