import type { LocalDate } from '../time/index.ts';

export const EXAM_NAME_MAX_GRAPHEME_COUNT = 60;

export interface ExamDate {
  name: string;
  date: LocalDate;
}
