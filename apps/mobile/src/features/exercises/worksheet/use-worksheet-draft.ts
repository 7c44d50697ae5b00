import { getChangedSentences, getWorksheetText } from '@wellness/domain';
import { useState } from 'react';
import { useAccountValue } from '../../../data/values/use-stored-value';
import { useCrisisCheck } from '../../crisis/use-crisis-check';
import { defineDraftValue, EMPTY_DRAFT, type WorksheetDraft } from './worksheet-draft';

export type WorksheetDraftState = ReturnType<typeof useWorksheetDraft>;

/** Every change is stored at once. The React state holds the text too, so a failed write loses nothing on screen. */
export function useWorksheetDraft(exerciseId: string) {
  const { checkText } = useCrisisCheck();
  const [storedDraft, storeDraft, removeStoredDraft] = useAccountValue(defineDraftValue(exerciseId));
  const [draft, setDraft] = useState(storedDraft ?? EMPTY_DRAFT);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  function updateDraft(change: Partial<WorksheetDraft>): void {
    const nextDraft = { ...draft, ...change };
    setDraft(nextDraft);
    try {
      if (getWorksheetText(nextDraft.answers) === '') removeStoredDraft();
      else storeDraft(nextDraft);
      setHasWriteFailed(false);
    } catch {
      setHasWriteFailed(true);
    }
  }

  const text = getWorksheetText(draft.answers);

  /** Stores change, then runs the crisis check on the sentences that are new since the previous check. */
  function checkDraft({ canAlert, ...change }: Partial<WorksheetDraft> & { canAlert: boolean }): void {
    const changedText = getChangedSentences(draft.checkedText, text);
    updateDraft({ ...change, checkedText: text });
    if (changedText !== '') checkText({ text: changedText, source: 'exercise', canAlert });
  }

  return {
    draft,
    hasText: text !== '',
    hasUncheckedText: text !== draft.checkedText,
    hasWriteFailed,
    updateDraft,
    checkDraft,
  };
}
