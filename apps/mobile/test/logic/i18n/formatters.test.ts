import { describe, expect, it } from 'vitest';
import { createFormatters } from '../../../src/i18n/formatters';

describe('createFormatters', () => {
  it('joins a time and its day period with a no-break space', () => {
    expect(createFormatters('en-IN').formatClockTime(7, 30)).toBe('7:30\u00A0am');
  });

  it("follows the phone's 24-hour clock in a 12-hour locale", () => {
    expect(createFormatters('en-IN', 'h23').formatClockTime(21, 30)).toBe('21:30');
  });

  it.each([
    ['en-IN', '9\u00A0January 2027'],
    ['en-US', 'January\u00A09, 2027'],
  ])('joins the day and the month with a no-break space in %s', (locale, expected) => {
    expect(createFormatters(locale).formatLocalDate('2027-01-09', 'dayMonthYear')).toBe(expected);
  });

  it('writes a Marathi date with ASCII digits', () => {
    expect(createFormatters('mr-IN').formatLocalDate('2027-01-09', 'dayMonth')).toBe('9\u00A0जानेवारी');
  });

  it('groups a Bengali number in lakhs, with ASCII digits', () => {
    expect(createFormatters('bn-IN').formatNumber(123456)).toBe('1,23,456');
  });
});
