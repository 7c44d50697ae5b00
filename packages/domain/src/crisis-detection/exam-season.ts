import type { CountryCode } from '../account/countries.ts';
import { countDaysBetween, type LocalDate } from '../time/index.ts';
import { EXAM_WINDOWS } from './exam-windows.ts';

const DAY_COUNT_BEFORE_EXAM = 14;
const DAY_COUNT_AFTER_EXAM = 7;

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
    examDates.some((examDate) => {
      const dayCountUntilExam = countDaysBetween(today, examDate);
      return dayCountUntilExam <= DAY_COUNT_BEFORE_EXAM && dayCountUntilExam >= -DAY_COUNT_AFTER_EXAM;
    })
  );
}
