import { addDaysToLocalDate, type LocalDate, type LocalDateRange } from '@wellness/domain';

const DAYS_PER_WEEK = 7;

/** Returns the first date of the month that is monthOffset months after the month of localDate. */
export function getMonthStart(localDate: LocalDate, monthOffset = 0): LocalDate {
  const date = new Date(localDate);
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset, 1)).toISOString().slice(0, 10);
}

/** Returns the whole weeks that overlap the range. firstWeekday is 0 for Sunday and 1 for Monday. */
export function listWeeksOfRange({ from, to }: LocalDateRange, firstWeekday: number): LocalDate[][] {
  const leadingDayCount = (new Date(from).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weeks: LocalDate[][] = [];
  let weekStart = addDaysToLocalDate(from, -leadingDayCount);
  while (weekStart <= to) {
    weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToLocalDate(weekStart, index)));
    weekStart = addDaysToLocalDate(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}

/** Returns the whole weeks that overlap the month. */
export function listCalendarWeeks(monthStart: LocalDate, firstWeekday: number): LocalDate[][] {
  const monthEnd = addDaysToLocalDate(getMonthStart(monthStart, 1), -1);
  return listWeeksOfRange({ from: monthStart, to: monthEnd }, firstWeekday);
}
