import type { Flashcard } from '@wellness/domain';
import { router } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { CARD_STACK_ARTWORK } from './deck-appearance';
import { FlashcardPlayer } from './flashcard-player';
import { useSavedFlashcards } from './use-saved-flashcards';

export function SavedCardsScreen() {
  const { t } = useTranslation(['flashcards', 'common']);
  const { savedCards, isError, retry } = useSavedFlashcards();
  // A removed card stays in the deck until the screen closes, so the removal can be undone.
  const [cards, setCards] = useState<Flashcard[]>(savedCards);
  if (savedCards.length > cards.length) setCards(savedCards);
  if (cards.length > 0) return <FlashcardPlayer title={t('saved.title')} cards={cards} />;

  return (
    <Screen title={t('saved.title')}>
      {isError ? (
        <StateView
          kind="error"
          title={t('saved.errorTitle')}
          message={t('saved.errorMessage')}
          action={{ label: t('common:actions.retry'), icon: ArrowClockwiseIcon, onPress: retry }}
        />
      ) : (
        <StateView
          kind="empty"
          artwork={CARD_STACK_ARTWORK}
          title={t('saved.emptyTitle')}
          message={t('saved.emptyMessage')}
          action={{ label: t('saved.browse'), onPress: () => router.dismissTo('/flashcards') }}
        />
      )}
    </Screen>
  );
}
