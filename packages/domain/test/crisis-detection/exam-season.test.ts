import { describe, expect, it } from 'vitest';
import { COUNTRY_CODES } from '../../src/account/countries.ts';
import { isExamSeason } from '../../src/crisis-detection/index.ts';
import { listLocalDates } from '../../src/time/index.ts';

describe('isExamSeason', () => {
  it.each(['2027-01-01', '2027-02-20', '2027-04-10', '2027-06-20'])('is true in India on %s', (today) => {
    expect(isExamSeason({ countryCode: 'IN', today, examDates: [] })).toBe(true);
  });

  it('is false on the day after a window', () => {
    expect(isExamSeason({ countryCode: 'IN', today: '2027-06-21', examDates: [] })).toBe(false);
  });

  it("does not apply another country's window", () => {
    expect(isExamSeason({ countryCode: 'AU', today: '2027-02-20', examDates: [] })).toBe(false);
  });

  it.each([
    ['2027-09-05', false],
    ['2027-09-06', true],
    ['2027-09-27', true],
    ['2027-09-28', false],
  ])("covers 14 days before to 7 days after the user's own exam: %s is %s", (today, expected) => {
    expect(isExamSeason({ countryCode: 'US', today, examDates: ['2027-09-20'] })).toBe(expected);
  });

  it('has a season in every country', () => {
    const dates = listLocalDates({ from: '2027-01-01', to: '2027-12-31' });
    const hasNoSeason = (countryCode) => !dates.some((today) => isExamSeason({ countryCode, today, examDates: [] }));
    expect(COUNTRY_CODES.filter(hasNoSeason)).toEqual([]);
  });
});
