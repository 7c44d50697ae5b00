import { describe, expect, it } from 'vitest';
import { calculateAge, getAccountAge, getAgeGroup, getRegion } from '../../src/account/index.ts';

describe('calculateAge', () => {
  it.each([
    ['2027-02-28', 17],
    ['2027-03-31', 17],
    ['2027-04-01', 18],
  ])('on %s, gives a birth in March 2009 the age %i', (today, expectedAge) => {
    expect(calculateAge({ birthYear: 2009, birthMonth: 3 }, today)).toBe(expectedAge);
  });

  it('increases the age for a December birth on 1 January', () => {
    expect(calculateAge({ birthYear: 2009, birthMonth: 12 }, '2028-01-01')).toBe(18);
  });
});

describe('getAccountAge', () => {
  it("uses the date in the account's time zone", () => {
    const account = { birthYear: 2009, birthMonth: 3, timeZone: 'Asia/Kolkata' };
    expect(getAccountAge(account, new Date('2027-03-31T19:00:00Z'))).toBe(18);
  });
});

describe('getAgeGroup', () => {
  it.each([
    [17, '13-17'],
    [18, '18-21'],
    [22, '22-25'],
    [40, '22-25'],
  ])('puts age %i in %s', (age, expectedGroup) => {
    expect(getAgeGroup(age)).toBe(expectedGroup);
  });
});

describe('getRegion', () => {
  it.each(Object.entries({ IN: 'in', GB: 'eu', DE: 'eu', US: 'us', CA: 'us', AU: 'us' }))(
    'serves %s from %s',
    (countryCode, region) => {
      expect(getRegion(countryCode)).toBe(region);
    },
  );
});
