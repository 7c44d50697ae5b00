import { getSavedItemRecordId } from '@wellness/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordStore } from '../../data/records/record-store';
import { useRecordQuery } from '../../data/records/use-record-query';
import { useAccountServices } from '../../data/services-context';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';
import type { Affirmation } from './use-daily-affirmation';

/** Reads no stored value, because Home calls it. */
export function useIsAffirmationSaved({ id: itemId, text, isAiGenerated }: Affirmation) {
  const { t } = useTranslation('affirmations');
  const { recordStore } = useAccountServices();
  const id = getSavedItemRecordId({ kind: 'affirmation', itemId });
  const readIsSaved = useCallback((store: RecordStore) => store.findKey(id)?.state === 'live', [id]);
  const { data: isSaved = false } = useRecordQuery('saved_item', readIsSaved);

  function setIsSaved(shouldSave: boolean): void {
    const data = { kind: 'affirmation', itemId, text: isAiGenerated ? text : null } as const;
    try {
      if (shouldSave) recordStore.saveRecord({ type: 'saved_item', id, data });
      else recordStore.deleteForever(id);
    } catch {
      showToast({ kind: 'error', message: t('saveFailed') });
      return;
    }
    playHaptic('soft');
    // A generated text is gone after its day, so its removal must be reversible.
    const undoAction = { label: t('saved.undo'), onPress: () => setIsSaved(true) };
    showToast(shouldSave ? { message: t('saved.added') } : { message: t('saved.removed'), action: undoAction });
  }

  return { isSaved, setIsSaved };
}
