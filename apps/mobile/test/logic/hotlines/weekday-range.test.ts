import { expect, test } from 'vitest';
import { findWeekdayRange } from '../../../src/features/hotlines/weekday-range';

test('consecutive weekdays form a range', () => {
  expect(findWeekdayRange([1, 2, 3, 4, 5])).toEqual({ first: 1, last: 5 });
});

test('a range continues from Sunday to Monday', () => {
  expect(findWeekdayRange([1, 2, 3, 4, 7])).toEqual({ first: 7, last: 4 });
});

test('weekdays with a gap form no range', () => {
  expect(findWeekdayRange([2, 4, 5])).toBeNull();
});
