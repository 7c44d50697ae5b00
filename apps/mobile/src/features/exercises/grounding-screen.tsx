import { FIVE_SENSES_EXERCISE } from '@wellness/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HelplineCompletionView } from './helpline-completion-view';
import type { ExerciseResult } from './player/player-props';
import { StepsPlayer } from './steps/steps-player';
import { useRecordSession } from './use-record-session';

/** Open to everyone, so it shows nothing personal. */
export function GroundingScreen() {
  const { t } = useTranslation('exercises');
  const { recordSession } = useRecordSession(FIVE_SENSES_EXERCISE);
  const [isComplete, setIsComplete] = useState(false);

  function handleComplete(result: ExerciseResult) {
    recordSession(result);
    setIsComplete(true);
  }

  if (!isComplete) return <StepsPlayer exercise={FIVE_SENSES_EXERCISE} onComplete={handleComplete} />;
  return (
    <HelplineCompletionView
      exercise={FIVE_SENSES_EXERCISE}
      exitAction={{ label: t('grounding.back'), onPress: () => router.dismissTo('/help') }}
      onRestart={() => setIsComplete(false)}
    />
  );
}
