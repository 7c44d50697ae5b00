import { describe, expect, it } from 'vitest';
import {
  getInstantOfLocalTime,
  getLocalDate,
  getNextInstantOfLocalTime,
  getTimeOfDay,
  HOUR_MS,
  isLocalDate,
} from '../../src/index.ts';

describe('getLocalDate', () => {
  it.each([
    ['Asia/Kolkata', '2027-01-09'],
    ['America/Los_Angeles', '2027-01-08'],
  ])('uses the calendar of %s', (timeZone, expected) => {
    expect(getLocalDate(new Date('2027-01-08T18:45:00Z'), timeZone)).toBe(expected);
  });
});

describe('getInstantOfLocalTime', () => {
  it.each(['Europe/Berlin', 'Pacific/Honolulu', 'Pacific/Auckland'])('keeps 3 November in %s', (timeZone) => {
    expect(getLocalDate(getInstantOfLocalTime('2026-11-03', timeZone), timeZone)).toBe('2026-11-03');
  });

  it('measures 23 hours on the day that daylight saving time starts', () => {
    const start = getInstantOfLocalTime('2027-03-28', 'Europe/Berlin');
    const end = getInstantOfLocalTime('2027-03-29', 'Europe/Berlin');
    expect(end.getTime() - start.getTime()).toBe(23 * HOUR_MS);
  });

  it('moves a skipped midnight forward', () => {
    expect(getInstantOfLocalTime('2026-09-06', 'America/Santiago').toISOString()).toBe('2026-09-06T04:00:00.000Z');
  });

  it('takes the first occurrence of a repeated time', () => {
    expect(getInstantOfLocalTime('2026-10-25', 'Europe/Berlin', 2, 30).toISOString()).toBe('2026-10-25T00:30:00.000Z');
  });

  it('uses the new offset later on the day of a change', () => {
    expect(getInstantOfLocalTime('2026-10-25', 'Europe/Berlin', 9).toISOString()).toBe('2026-10-25T08:00:00.000Z');
  });
});

describe('isLocalDate', () => {
  it.each(['2027-02-30', '2027-13-01', '8 January 2027'])('rejects %s', (text) => {
    expect(isLocalDate(text)).toBe(false);
  });
});

describe('getTimeOfDay', () => {
  it.each([
    ['04:59', 'night'],
    ['05:00', 'morning'],
    ['12:00', 'afternoon'],
    ['17:00', 'evening'],
    ['20:00', 'night'],
  ])('maps %s to %s', (time, expected) => {
    expect(getTimeOfDay(new Date(`2027-01-08T${time}:00+05:30`), 'Asia/Kolkata')).toBe(expected);
  });
});

describe('getNextInstantOfLocalTime', () => {
  it.each([
    ['today when it is still ahead', '2027-03-27T17:59:00+01:00', '2027-03-27T18:00:00+01:00'],
    ['tomorrow when it has passed, across a DST change', '2027-03-27T18:00:00+01:00', '2027-03-28T18:00:00+02:00'],
  ])('returns the local time %s', (_title, now, expectedTime) => {
    expect(getNextInstantOfLocalTime({ hour: 18, minute: 0 }, new Date(now), 'Europe/Berlin').getTime()).toBe(
      Date.parse(expectedTime),
    );
  });
});
