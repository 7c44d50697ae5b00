import { FLASHCARD_DECKS, getSavedItemRecordId, listFlashcards, type Flashcard } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useRecordKeys } from '../../data/records/use-records';
import { useAccountServices } from '../../data/services-context';
import { announceMessage } from '../../ui/announce';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';

const RECORD_TYPES = ['saved_item'] as const;

function getRecordId(card: Flashcard): string {
  return getSavedItemRecordId({ kind: 'flashcard', itemId: card.id });
}

export function useSavedFlashcards() {
  const { t } = useTranslation('flashcards');
  const { recordStore } = useAccountServices();
  const { data: keys = [], isError, retry } = useRecordKeys(RECORD_TYPES);
  const savedRecordIds = new Set(keys.map(({ id }) => id));
  const isCardSaved = (card: Flashcard) => savedRecordIds.has(getRecordId(card));

  function toggleSavedCard(card: Flashcard) {
    const id = getRecordId(card);
    try {
      if (isCardSaved(card)) {
        recordStore.deleteForever(id);
        announceMessage(t('card.removed'));
      } else {
        recordStore.saveRecord({ type: 'saved_item', id, data: { kind: 'flashcard', itemId: card.id, text: null } });
        announceMessage(t('card.saved'));
      }
      playHaptic('soft');
    } catch {
      showToast({ kind: 'error', message: t('card.saveFailed') });
    }
  }

  return {
    savedCards: listFlashcards(FLASHCARD_DECKS).filter(isCardSaved),
    isCardSaved,
    toggleSavedCard,
    isError,
    retry,
  };
}
