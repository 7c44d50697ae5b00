const MONDAY = 1;
const SUNDAY = 7;

/** Returns null unless weekdays (ISO numbers) are consecutive. A range may continue from Sunday to Monday. */
export function findWeekdayRange(weekdays: readonly number[]): { first: number; last: number } | null {
  const starts = weekdays.filter((weekday) => !weekdays.includes(weekday === MONDAY ? SUNDAY : weekday - 1));
  const last = weekdays.find((weekday) => !weekdays.includes(weekday === SUNDAY ? MONDAY : weekday + 1));
  const [first] = starts;
  return first === undefined || last === undefined || starts.length > 1 ? null : { first, last };
}
