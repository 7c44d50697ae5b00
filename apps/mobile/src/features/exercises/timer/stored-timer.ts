import type { FocusTimer } from '@wellness/domain';
import { defineValue, type ValueDefinition } from '../../../data/values/value-store';

export const SUBJECT_MAX_GRAPHEME_COUNT = 40;

export interface StoredTimer extends FocusTimer {
  subject: string;
}

export function defineTimerValue(exerciseId: string): ValueDefinition<StoredTimer | null> {
  return defineValue<StoredTimer | null>(`exercises/timer/${exerciseId}`, null);
}
