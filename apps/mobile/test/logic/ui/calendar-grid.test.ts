import { describe, expect, it } from 'vitest';
import { getMonthStart, listCalendarWeeks } from '../../../src/ui/calendar-grid';

describe('getMonthStart', () => {
  it('does not skip February after January 31', () => {
    expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
  });

  it('crosses into the previous year', () => {
    expect(getMonthStart('2027-01-08', -1)).toBe('2026-12-01');
  });
});

describe('listCalendarWeeks', () => {
  it.each([
    [0, '2026-12-27'],
    [1, '2026-12-28'],
  ])('starts the grid on firstWeekday %i', (firstWeekday, expectedDate) => {
    expect(listCalendarWeeks('2027-01-01', firstWeekday)[0]?.[0]).toBe(expectedDate);
  });

  it('returns four weeks for a 28-day month that starts on firstWeekday', () => {
    expect(listCalendarWeeks('2027-02-01', 1)).toHaveLength(4);
  });

  it('returns six weeks for a 31-day month that starts on the last weekday', () => {
    expect(listCalendarWeeks('2027-08-01', 1)).toHaveLength(6);
  });
});
