import type { Flashcard } from '@wellness/domain';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { CARD_STACK_ARTWORK, DECK_APPEARANCE } from './deck-appearance';
import type { FlipCardContent } from './flip-card';
import { SwipeDeck } from './swipe-deck';
import { useSavedFlashcards } from './use-saved-flashcards';

export function FlashcardPlayer({ title, cards }: { title: string; cards: Flashcard[] }) {
  const { t } = useTranslation(['flashcards', 'common']);
  const { isCardSaved, toggleSavedCard } = useSavedFlashcards();
  const [index, setIndex] = useState(0);

  function createCardContent(card: Flashcard): FlipCardContent {
    const { id, deckId } = card;
    const isSaved = isCardSaved(card);
    return {
      id,
      ...DECK_APPEARANCE[deckId],
      topic: t(`decks.${deckId}.title`),
      front: { title: t(`cards.${id}.title`), body: t(`cards.${id}.body`) },
      back: { label: t('card.tryIt'), text: t(`cards.${id}.practice`) },
      action: (
        <IconButton
          variant="plain"
          icon={BookmarkSimpleIcon}
          iconWeight={isSaved ? 'fill' : 'bold'}
          label={t(isSaved ? 'card.remove' : 'card.save')}
          onPress={() => toggleSavedCard(card)}
        />
      ),
    };
  }

  if (index >= cards.length) {
    return (
      <Screen title={title}>
        <StateView
          kind="empty"
          artwork={CARD_STACK_ARTWORK}
          title={t('finished.title')}
          message={t('finished.message')}
          action={{ label: t('common:actions.done'), onPress: navigateBack }}
          secondaryAction={{ label: t('finished.restart'), onPress: () => setIndex(0) }}
        />
      </Screen>
    );
  }

  return (
    <SwipeDeck
      title={title}
      navigation="back"
      cards={cards.map(createCardContent)}
      index={index}
      onIndexChange={setIndex}
    />
  );
}
