import type { CardsExercise } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SwipeDeck } from '../../flashcards/swipe-deck';
import { getExerciseArtwork } from '../exercise-artwork';
import { IntroductionView } from '../player/introduction-view';
import type { PlayerProps } from '../player/player-props';
import { useActiveDuration } from '../player/use-active-duration';
import { useExerciseText } from '../use-exercise-text';

function CardsSession({ exercise, onComplete }: PlayerProps<CardsExercise>) {
  const { t } = useTranslation('exercises');
  const getText = useExerciseText(exercise.id);
  const getDurationMs = useActiveDuration();
  const [cardIndex, setCardIndex] = useState(0);
  const cards = exercise.cardIds.map((id) => ({
    id,
    tint: exercise.category,
    artwork: getExerciseArtwork(exercise),
    topic: getText('summary'),
    front: { title: getText(`cards.${id}.thought`), body: t('cards.prompt') },
    back: { label: t('cards.backLabel'), text: getText(`cards.${id}.reframe`) },
    flipLabel: t('cards.flip'),
  }));

  function handleIndexChange(index: number) {
    if (index < cards.length) setCardIndex(index);
    else onComplete({ durationMs: getDurationMs() });
  }

  return (
    <SwipeDeck
      title={getText('title')}
      navigation="close"
      cards={cards}
      index={cardIndex}
      onIndexChange={handleIndexChange}
    />
  );
}

export function CardsPlayer(props: PlayerProps<CardsExercise>) {
  const [hasStarted, setHasStarted] = useState(false);
  return hasStarted ? (
    <CardsSession {...props} />
  ) : (
    <IntroductionView exercise={props.exercise} onStart={() => setHasStarted(true)} />
  );
}
