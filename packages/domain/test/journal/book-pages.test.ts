import { describe, expect, it } from 'vitest';
import { findNearestPageIndex, groupBookPages } from '../../src/index.ts';

const createEntryKey = (id, localDate = '2027-01-08') => ({ id, type: 'journal_entry', localDate });
const createCheckInKey = (id, localDate = '2027-01-08') => ({ id, type: 'check_in', localDate });
const listRecordIds = (keys) => groupBookPages(keys).map(({ recordIds }) => recordIds);

describe('groupBookPages', () => {
  it('gives each entry of a day its own page', () => {
    expect(listRecordIds([createEntryKey('a'), createEntryKey('b')])).toEqual([['a'], ['b']]);
  });

  it('puts the check-ins of a day on one page, also around an entry', () => {
    const keys = [createCheckInKey('morning'), createEntryKey('noon'), createCheckInKey('evening')];
    expect(listRecordIds(keys)).toEqual([['morning', 'evening'], ['noon']]);
  });

  it('puts the check-ins of different days on different pages', () => {
    expect(listRecordIds([createCheckInKey('a', '2027-01-07'), createCheckInKey('b')])).toEqual([['a'], ['b']]);
  });
});

describe('findNearestPageIndex', () => {
  const localDates = ['2027-01-01', '2027-01-10', '2027-01-10', '2027-01-20'];
  const pages = groupBookPages(localDates.map((localDate, index) => createEntryKey(`entry-${index}`, localDate)));

  it('returns the first page of a date with several', () => {
    expect(findNearestPageIndex(pages, '2027-01-10')).toBe(1);
  });

  it.each([
    ['2020-05-05', 0],
    ['2027-01-08', 1],
    ['2030-01-01', 3],
  ])('returns the closest page to %s, which has none', (localDate, expectedIndex) => {
    expect(findNearestPageIndex(pages, localDate)).toBe(expectedIndex);
  });

  it('returns -1 for an empty book', () => {
    expect(findNearestPageIndex([], '2027-01-10')).toBe(-1);
  });
});
