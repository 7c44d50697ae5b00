import { FLASHCARD_DECKS, listFlashcards } from '@wellness/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../failures/not-found-screen';
import { FlashcardPlayer } from './flashcard-player';

export function DeckScreen() {
  const { t } = useTranslation('flashcards');
  const { deckId } = useLocalSearchParams();
  const deck = FLASHCARD_DECKS.find(({ id }) => id === deckId);
  if (deck === undefined) return <NotFoundScreen />;
  return <FlashcardPlayer key={deck.id} title={t(`topics.${deck.topic}.title`)} cards={listFlashcards([deck])} />;
}
