import { addDaysToLocalDate, type LocalDate } from '@wellness/domain';

const DAYS_PER_WEEK = 7;

/** Returns the first date of the month that is monthOffset months after the month of localDate. */
export function getMonthStart(localDate: LocalDate, monthOffset = 0): LocalDate {
  const date = new Date(localDate);
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset, 1)).toISOString().slice(0, 10);
}

/** Returns the whole weeks that overlap the month. firstWeekday is 0 for Sunday and 1 for Monday. */
export function listCalendarWeeks(monthStart: LocalDate, firstWeekday: number): LocalDate[][] {
  const leadingDayCount = (new Date(monthStart).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const nextMonthStart = getMonthStart(monthStart, 1);
  const weeks: LocalDate[][] = [];
  let weekStart = addDaysToLocalDate(monthStart, -leadingDayCount);
  while (weekStart < nextMonthStart) {
    weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToLocalDate(weekStart, index)));
    weekStart = addDaysToLocalDate(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}
