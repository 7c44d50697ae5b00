import type { LocalDate, ScreeningAnswers, ScreeningTool } from '@wellness/domain';
import { defineValue, type ValueDefinition } from '../../data/values/value-store';

export interface ScreeningDraft {
  /** Fixed at the start, so a repeated save cannot create a second result. */
  resultId: string;
  startDate: LocalDate;
  itemIndex: number;
  answers: ScreeningAnswers;
}

export function defineScreeningDraft(tool: ScreeningTool): ValueDefinition<ScreeningDraft | null> {
  return defineValue(`screening-draft/${tool}`, null);
}
