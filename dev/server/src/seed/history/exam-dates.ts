import { addDaysToLocalDate, type ExamDate, type LocalDate } from '@wellness/domain';
import type { HistoryRecord } from './history-record.ts';

const ROWS: [daysFromToday: number, kind: ExamDate['kind'], name: string][] = [
  [-24, 'exam', 'Mathematics'],
  [-21, 'exam', 'Physics'],
  [-17, 'exam', 'Electronics'],
  [-14, 'exam', 'Statistics'],
  [12, 'results', 'Semester results'],
];

export function listExamDates(today: LocalDate): HistoryRecord[] {
  return ROWS.map(([daysFromToday, kind, name]) => ({
    type: 'exam_date',
    daysAgo: 38,
    hour: 11,
    data: { kind, name, date: addDaysToLocalDate(today, daysFromToday) },
  }));
}
