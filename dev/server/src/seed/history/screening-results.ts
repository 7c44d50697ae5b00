import { createScreeningResult, type ScreeningTool } from '@wellness/domain';
import type { HistoryRecord } from './history-record.ts';

/** Anxiety and stress peak around the exams. No answer indicates risk. */
const RESPONSES: [daysAgo: number, tool: ScreeningTool, answers: number[]][] = [
  [62, 'who5', [4, 3, 3, 3, 4]],
  [45, 'gad7', [2, 1, 2, 1, 1, 1, 1]],
  [31, 'gad7', [2, 2, 2, 2, 1, 2, 2]],
  [26, 'pss10', [3, 3, 4, 1, 1, 3, 2, 1, 2, 3]],
  [20, 'phq9', [1, 1, 2, 2, 1, 1, 1, 0, 0]],
  [17, 'gad7', [3, 2, 2, 2, 1, 2, 2]],
  [8, 'who5', [3, 3, 3, 2, 4]],
  [5, 'phq9', [0, 1, 1, 1, 0, 0, 1, 0, 0]],
  [3, 'gad7', [2, 1, 1, 1, 1, 1, 1]],
];

export function listScreeningResults(): HistoryRecord[] {
  return RESPONSES.map(([daysAgo, tool, answers]) => ({
    daysAgo,
    hour: 19,
    type: 'screening_result',
    data: createScreeningResult(tool, answers),
  }));
}
