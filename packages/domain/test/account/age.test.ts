import { describe, expect, it } from 'vitest';
import { calculateAge, getAgeGroup, getRegion } from '../../src/index.ts';

describe('calculateAge', () => {
  it('assumes the younger age during the birth month', () => {
    expect(calculateAge({ birthYear: 2009, birthMonth: 3 }, '2027-03-31')).toBe(17);
  });

  it('increases the age on the first day after the birth month', () => {
    expect(calculateAge({ birthYear: 2009, birthMonth: 3 }, '2027-04-01')).toBe(18);
  });

  it('increases the age in January for a December birth', () => {
    expect(calculateAge({ birthYear: 2008, birthMonth: 12 }, '2027-01-01')).toBe(18);
  });
});

describe('getAgeGroup', () => {
  it.each([
    [17, '13-17'],
    [18, '18-21'],
    [21, '18-21'],
    [22, '22-25'],
    [40, '22-25'],
  ])('maps age %i to %s', (age, expected) => {
    expect(getAgeGroup(age)).toBe(expected);
  });
});

describe('getRegion', () => {
  it.each([
    ['IN', 'in'],
    ['GB', 'eu'],
    ['DE', 'eu'],
    ['US', 'us'],
    ['CA', 'us'],
    ['AU', 'us'],
  ] as const)('maps %s to %s', (countryCode, expected) => {
    expect(getRegion(countryCode)).toBe(expected);
  });
});
