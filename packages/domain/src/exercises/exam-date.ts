import { countDaysBetween, type LocalDate } from '../time/index.ts';

export const EXAM_NAME_MAX_GRAPHEME_COUNT = 60;

export const EXAM_DATE_KINDS = ['exam', 'results'] as const;

export interface ExamDate {
  kind: (typeof EXAM_DATE_KINDS)[number];
  /** May be empty. */
  name: string;
  date: LocalDate;
}

const DAY_COUNT_BEFORE_EXAM = 14;
const DAY_COUNT_AFTER_EXAM = 7;

export function isNearExamDate(today: LocalDate, examDate: LocalDate): boolean {
  const dayCountUntilExam = countDaysBetween(today, examDate);
  return dayCountUntilExam <= DAY_COUNT_BEFORE_EXAM && dayCountUntilExam >= -DAY_COUNT_AFTER_EXAM;
}

/** Among the dates near today, returns the next one, or else the most recent one. */
export function findCurrentExamDate(examDates: readonly ExamDate[], today: LocalDate): ExamDate | undefined {
  const nearDates = examDates
    .filter(({ date }) => isNearExamDate(today, date))
    .sort((first, second) => first.date.localeCompare(second.date));
  return nearDates.find(({ date }) => date >= today) ?? nearDates.at(-1);
}
