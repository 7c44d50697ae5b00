import { describe, expect, it } from 'vitest';
import { getNextOccurrenceDay } from '../../../src/features/reminders/reminder-settings';

const REMINDER = { isEnabled: true, hour: 7, minute: 30 };

describe('getNextOccurrenceDay', () => {
  it('returns today one minute before the reminder', () => {
    expect(getNextOccurrenceDay(REMINDER, new Date('2027-01-08T07:29+05:30'), 'Asia/Kolkata')).toBe('today');
  });

  it('returns tomorrow from the time of the reminder', () => {
    expect(getNextOccurrenceDay(REMINDER, new Date('2027-01-08T07:30+05:30'), 'Asia/Kolkata')).toBe('tomorrow');
  });

  it('follows the local time on the day that daylight saving starts', () => {
    expect(getNextOccurrenceDay(REMINDER, new Date('2027-03-28T07:45+02:00'), 'Europe/Berlin')).toBe('tomorrow');
  });
});
