import type { CountryCode } from '../account/countries.ts';
import { isNearExamDate } from '../exercises/exam-date.ts';
import type { LocalDate } from '../time/index.ts';
import { EXAM_WINDOWS } from './exam-windows.ts';

interface ExamSeasonQuery {
  countryCode: CountryCode;
  today: LocalDate;
  /** The dates of the user's own exams. */
  examDates: readonly LocalDate[];
}

export function isExamSeason({ countryCode, today, examDates }: ExamSeasonQuery): boolean {
  const monthAndDay = today.slice('YYYY-'.length);
  return (
    EXAM_WINDOWS[countryCode].some(({ from, to }) => from <= monthAndDay && monthAndDay <= to) ||
    examDates.some((examDate) => isNearExamDate(today, examDate))
  );
}
