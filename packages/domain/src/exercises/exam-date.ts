import { addDaysToLocalDate, type LocalDate, type LocalDateRange } from '../time/index.ts';

export const EXAM_NAME_MAX_GRAPHEME_COUNT = 60;

export const EXAM_DATE_KINDS = ['exam', 'results'] as const;

/** Its record's localDate equals date, so a screen reads only the exams in its range. */
export interface ExamDate {
  kind: (typeof EXAM_DATE_KINDS)[number];
  /** May be empty. */
  name: string;
  date: LocalDate;
}

const DAY_COUNT_BEFORE_EXAM = 14;
const DAY_COUNT_AFTER_EXAM = 7;

/** The dates on which an exam makes today part of an exam period. */
export function getNearExamDateRange(today: LocalDate): LocalDateRange {
  return {
    from: addDaysToLocalDate(today, -DAY_COUNT_AFTER_EXAM),
    to: addDaysToLocalDate(today, DAY_COUNT_BEFORE_EXAM),
  };
}

export function isNearExamDate(today: LocalDate, examDate: LocalDate): boolean {
  const { from, to } = getNearExamDateRange(today);
  return from <= examDate && examDate <= to;
}

/** Among the dates near today, returns the next one, or else the most recent one. */
export function findCurrentExamDate(examDates: readonly ExamDate[], today: LocalDate): ExamDate | undefined {
  const nearDates = examDates
    .filter(({ date }) => isNearExamDate(today, date))
    .sort((first, second) => first.date.localeCompare(second.date));
  return nearDates.find(({ date }) => date >= today) ?? nearDates.at(-1);
}
