import type { ParentNoteInput } from '@wellness/domain';
import { useState } from 'react';
import { useAccountServices, useServices } from '../../data/services-context';
import { defineValue, DRAFT_KEY_PREFIX } from '../../data/values/value-store';

/** The unsent note to one child. It keeps its id across restarts, so sending it again creates no second note. */
export function useNoteDraft(childId: string) {
  const { random } = useServices();
  const { accountValues } = useAccountServices();
  const definition = defineValue<ParentNoteInput | null>(`${DRAFT_KEY_PREFIX}parent-note/${childId}`, null);
  const [draft, setDraft] = useState(() => accountValues.getValue(definition) ?? { id: random.generateId(), text: '' });
  const [hasStorageError, setHasStorageError] = useState(false);

  function changeText(text: string): void {
    const nextDraft = { id: text === '' ? random.generateId() : draft.id, text };
    setDraft(nextDraft);
    try {
      if (text === '') accountValues.removeValue(definition);
      else accountValues.setValue(definition, nextDraft);
      setHasStorageError(false);
    } catch {
      setHasStorageError(true);
    }
  }

  return { draft, changeText, hasStorageError };
}
