import { getChangedSentences } from '@wellness/domain';
import { useState } from 'react';
import { useCrisisCheck } from '../crisis/use-crisis-check';
import type { CheckInRecord } from './check-in-form';

/**
 * Returns a function that checks the sentences that record lacked when the editor opened. All of them show help.
 * Only those that were typed since then, and saved, can alert a contact.
 */
export function useNoteCrisisCheck(record: CheckInRecord | null, recoveredNote: string) {
  const { checkText } = useCrisisCheck();
  const [initialNote] = useState(record?.data.moodEntry.note ?? '');

  return function checkNote(note: string, { isSaved }: { isSaved: boolean }): { hasOpenedHelp: boolean } {
    const changedText = getChangedSentences(initialNote, note);
    if (changedText === '') return { hasOpenedHelp: false };
    const typedText = getChangedSentences(recoveredNote, changedText);
    const recoveredText = getChangedSentences(typedText, changedText);
    // In this order, a recovered disclosure of abuse pauses alerts before typedText can cause one.
    const matches = [
      checkText({ text: recoveredText, source: 'mood_note', canAlert: false }),
      checkText({ text: typedText, source: 'mood_note', canAlert: isSaved }),
    ];
    return { hasOpenedHelp: matches.some((match) => match?.severity === 'high') };
  };
}
