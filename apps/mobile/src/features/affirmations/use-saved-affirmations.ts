import { getSavedItemRecordId, type AffirmationCategory } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../data/records/use-records';
import { useAccountServices } from '../../data/services-context';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';
import { useBundledAffirmationText, type Affirmation } from './use-daily-affirmation';

export function useSavedAffirmations() {
  const { t } = useTranslation('affirmations');
  const { recordStore } = useAccountServices();
  const getBundledText = useBundledAffirmationText();
  const { data: records = [], isError, retry } = useRecords('saved_item');

  const savedAffirmations: Affirmation[] = records
    .filter(({ data }) => data.kind === 'affirmation')
    .map(({ data: { itemId, text } }) => ({
      id: itemId,
      category: itemId.split('.')[0] as AffirmationCategory,
      text: text ?? getBundledText(itemId),
      isAiGenerated: text !== null,
    }))
    .reverse();

  function setIsSaved(affirmation: Affirmation, isSaved: boolean): void {
    const data = {
      kind: 'affirmation',
      itemId: affirmation.id,
      text: affirmation.isAiGenerated ? affirmation.text : null,
    } as const;
    const id = getSavedItemRecordId(data);
    try {
      if (isSaved) recordStore.saveRecord({ type: 'saved_item', id, data });
      else recordStore.deleteForever(id);
    } catch {
      showToast({ kind: 'error', message: t('saveFailed') });
      return;
    }
    playHaptic('soft');
    // A generated text is gone after its day, so its removal must be reversible.
    const undoAction = { label: t('saved.undo'), onPress: () => setIsSaved(affirmation, true) };
    showToast(isSaved ? { message: t('saved.added') } : { message: t('saved.removed'), action: undoAction });
  }

  return { savedAffirmations, setIsSaved, isError, retry };
}
