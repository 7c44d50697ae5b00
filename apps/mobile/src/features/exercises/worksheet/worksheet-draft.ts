import { EMPTY_WORKSHEET_ANSWERS, type Instant, type WorksheetAnswers } from '@wellness/domain';
import { defineValue, DRAFT_KEY_PREFIX, type ValueDefinition } from '../../../data/values/value-store';

export interface WorksheetDraft {
  answers: WorksheetAnswers;
  fieldIndex: number;
  /** The text at the latest crisis check. Only sentences that differ from it are checked again. */
  checkedText: string;
  /** The time that a schedule field postponed the worksheet to. */
  scheduledAt: Instant | null;
}

export const EMPTY_DRAFT: WorksheetDraft = {
  answers: EMPTY_WORKSHEET_ANSWERS,
  fieldIndex: 0,
  checkedText: '',
  scheduledAt: null,
};

export function defineDraftValue(exerciseId: string): ValueDefinition<WorksheetDraft | null> {
  return defineValue<WorksheetDraft | null>(`${DRAFT_KEY_PREFIX}exercise/${exerciseId}`, null);
}
