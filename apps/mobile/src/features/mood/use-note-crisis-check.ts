import { getChangedSentences } from '@wellness/domain';
import { useState } from 'react';
import { useCrisisCheck } from '../crisis/use-crisis-check';
import type { CheckInRecord } from './check-in-form';

/** Returns a function that checks the sentences of note that record lacked when the editor opened. */
export function useNoteCrisisCheck(record: CheckInRecord | null) {
  const { checkText } = useCrisisCheck();
  const [initialNote] = useState(record?.data.moodEntry.note ?? '');

  return function checkNote(note: string, { canAlert }: { canAlert: boolean }): void {
    const text = getChangedSentences(initialNote, note);
    if (text !== '') checkText({ text, source: 'mood_note', canAlert });
  };
}
