import { describe, expect, it } from 'vitest';
import directory from '../../src/hotlines/hotline-directory.json' with { type: 'json' };
import { COUNTRY_CODES, getDialString, listHotlines } from '../../src/index.ts';

const TUESDAY_NOON_UTC = new Date('2027-01-12T12:00:00Z');
const SUNDAY_NIGHT_UTC = new Date('2027-01-10T04:30:00Z');
const entries = Object.values(directory.countries).flatMap((country) => country.hotlines);

// prettier-ignore
const DISCONTINUED_OR_UNCONFIRMED_NUMBERS = [
  '08000684141', '03001022470', '88247', '07860039967', '18005990019', '18009312237', '18334564566', '45645',
  '0925250116', '1933', '0800655222', '880028888', '18602662345', '18002738255', '08457909090', '1850609090',
  '09000113', '199284284', '08088084994', '50101', '03001236600', '012376335', '1579',
];

function listNumbers(query) {
  return listHotlines({ age: null, now: TUESDAY_NOON_UTC, ...query }).hotlines.map((hotline) => hotline.phoneNumber);
}

function isOpenAt(countryCode, phoneNumber, time) {
  const { hotlines } = listHotlines({ countryCode, age: null, now: new Date(time) });
  return hotlines.find((hotline) => hotline.phoneNumber === phoneNumber).isOpen;
}

describe('hotline directory', () => {
  it.each([13, 17, 18, 25])('has a line to call in all 32 countries at age %i', (age) => {
    const coveredCodes = COUNTRY_CODES.filter((countryCode) =>
      listHotlines({ countryCode, age, now: TUESDAY_NOON_UTC }).hotlines.some(({ channel }) => channel === 'call'),
    );
    expect(coveredCodes).toHaveLength(32);
  });

  it.each([
    [15, ['HR', 'LU', 'RO']],
    [22, ['BG', 'HR', 'CY', 'DK', 'LU']],
  ])('lacks a 24-hour line at age %i only in %j', (age, expectedCodes) => {
    const uncoveredCodes = COUNTRY_CODES.filter((countryCode) =>
      listHotlines({ countryCode, age, now: SUNDAY_NIGHT_UTC }).hotlines.every(
        ({ openingHours }) => openingHours !== 'always',
      ),
    );
    expect(uncoveredCodes).toEqual(expectedCodes);
  });

  it('holds no discontinued or unconfirmed number', () => {
    const numbers = entries.map((entry) => getDialString(entry.phoneNumber ?? ''));
    expect(numbers.filter((number) => DISCONTINUED_OR_UNCONFIRMED_NUMBERS.includes(number))).toEqual([]);
  });

  it.each([
    ['CA', '741741'],
    ['HR', '116 123'],
    ['RO', '119'],
  ])('omits from %s the number %s, which is valid elsewhere', (countryCode, phoneNumber) => {
    expect(listNumbers({ countryCode })).not.toContain(phoneNumber);
  });

  it('names a known source for every line', () => {
    expect(entries.filter(({ source }) => !(source in directory.sources))).toEqual([]);
  });

  it('gives every line the address that its channel needs', () => {
    const hasAddress = (entry) =>
      entry.channel === 'chat' ? entry.chatUrl?.startsWith('https://') : entry.phoneNumber;
    expect(entries.filter((entry) => !hasAddress(entry))).toEqual([]);
  });
});

describe('listHotlines', () => {
  it.each([
    ['IN', '112'],
    ['US', '911'],
    ['GB', '999'],
    ['CA', '911'],
    ['AU', '000'],
    ['DE', '112'],
  ])('gives %s the emergency number %s', (countryCode, expected) => {
    expect(listHotlines({ countryCode, age: 16, now: TUESDAY_NOON_UTC }).emergencyNumber).toBe(expected);
  });

  it('lists an open line before a closed one', () => {
    expect(listNumbers({ countryCode: 'DK', age: 15, now: SUNDAY_NIGHT_UTC })).toEqual([
      '116 111',
      '116 111',
      '70 201 201',
    ]);
  });

  it('omits an adult line for a minor', () => {
    expect(listNumbers({ countryCode: 'PL', age: 17 })).toEqual(['116 111']);
  });

  it('omits a child line for an adult', () => {
    expect(listNumbers({ countryCode: 'PL', age: 18 })).toEqual(['116 123', '800 70 2222']);
  });

  it('lists a child line first under age 13', () => {
    expect(listNumbers({ countryCode: 'IN', age: 11 })[0]).toBe('1098');
  });

  it('lists the line for the category first', () => {
    expect(listNumbers({ countryCode: 'US', age: 16, categories: ['abuse'] })[0]).toBe('1-800-422-4453');
  });

  it('lists the crisis line first when suicidal ideation accompanies another category', () => {
    expect(listNumbers({ countryCode: 'US', age: 16, categories: ['suicidal_ideation', 'abuse'] })[0]).toBe('988');
  });

  it.each([
    ['at the opening minute', 'IN', '91529 87821', '2027-01-12T10:00:00+05:30', true],
    ['at the closing minute', 'IN', '91529 87821', '2027-01-12T20:00:00+05:30', false],
    ['on an excluded weekday', 'IN', '91529 87821', '2027-01-10T12:00:00+05:30', false],
    ['a minute before 24:00', 'CY', '8000 7773', '2027-01-12T23:59:00+02:00', true],
    ['after midnight in a period that began on Sunday', 'RO', '0800 801 200', '2027-01-11T03:00:00+02:00', true],
    ['after midnight before the first period of the week', 'RO', '0800 801 200', '2027-01-08T03:00:00+02:00', false],
    ['in daylight saving time', 'FR', '0800 235 236', '2027-07-06T07:00:00Z', true],
    ['in the time zone of the line', 'CA', '1-800-246-7743', '2027-01-12T19:30:00-08:00', true],
    ['when the hours are unknown', 'IN', '14446', '2027-01-12T12:00:00+05:30', false],
  ])('computes isOpen %s', (_name, countryCode, phoneNumber, time, expected) => {
    expect(isOpenAt(countryCode, phoneNumber, time)).toBe(expected);
  });
});
