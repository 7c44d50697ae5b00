import { getLocalDate, getNextInstantOfLocalTime } from '@wellness/domain';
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

export function getNextOccurrenceDay(reminder: Reminder, now: Date, timeZone: string): 'today' | 'tomorrow' {
  const nextTime = getNextInstantOfLocalTime(reminder, now, timeZone);
  return getLocalDate(nextTime, timeZone) === getLocalDate(now, timeZone) ? 'today' : 'tomorrow';
}
