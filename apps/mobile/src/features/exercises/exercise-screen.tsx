import { findExercise, type Exercise } from '@wellness/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '../../ui/haptics';
import { navigateBack } from '../../ui/navigate-back';
import { NotFoundScreen } from '../failures/not-found-screen';
import { BreathingPlayer } from './breathing/breathing-player';
import { CardsPlayer } from './cards/cards-player';
import { CompletionView } from './completion-view';
import { HelplineCompletionView } from './helpline-completion-view';
import type { ExerciseResult, PlayerProps } from './player/player-props';
import { SoundPlayer } from './sound/sound-player';
import { StepsPlayer } from './steps/steps-player';
import { TimerPlayer } from './timer/timer-player';
import { useRecordSession } from './use-record-session';
import { WorksheetPlayer } from './worksheet/worksheet-player';

function Player({ exercise, onComplete }: PlayerProps<Exercise>) {
  switch (exercise.player) {
    case 'breathing':
      return <BreathingPlayer exercise={exercise} onComplete={onComplete} />;
    case 'steps':
      return <StepsPlayer exercise={exercise} onComplete={onComplete} />;
    case 'worksheet':
      return <WorksheetPlayer exercise={exercise} onComplete={onComplete} />;
    case 'timer':
      return <TimerPlayer exercise={exercise} onComplete={onComplete} />;
    case 'cards':
      return <CardsPlayer exercise={exercise} onComplete={onComplete} />;
    case 'sound':
      return <SoundPlayer exercise={exercise} onComplete={onComplete} />;
  }
}

function ExerciseFlow({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation('common');
  const { recordSession, hasRecordFailed } = useRecordSession(exercise);
  const [result, setResult] = useState<ExerciseResult | null>(null);
  const isForUrge = exercise.caution === 'urge';
  const hasCycleLimit = exercise.player === 'breathing' && exercise.fixedCycleCount !== undefined;
  const restartExercise = () => setResult(null);

  function handleComplete(nextResult: ExerciseResult) {
    recordSession(nextResult);
    setResult(nextResult);
    // A relaxation exercise may end with the user asleep, and an urge exercise with the urge unchanged.
    if (exercise.category !== 'relaxation' && !isForUrge) playHaptic('success');
  }

  if (result === null) return <Player exercise={exercise} onComplete={handleComplete} />;
  if (isForUrge) {
    return (
      <HelplineCompletionView
        exercise={exercise}
        categories={['self_harm']}
        exitAction={{ label: t('actions.done'), onPress: navigateBack }}
        onRestart={restartExercise}
      />
    );
  }
  return (
    <CompletionView
      durationMs={result.durationMs}
      onRetryRecord={hasRecordFailed ? () => recordSession(result) : null}
      onRestart={hasCycleLimit ? null : restartExercise}
    />
  );
}

export function ExerciseScreen() {
  const exercise = findExercise(useLocalSearchParams<{ exerciseId: string }>().exerciseId);
  return exercise === undefined ? <NotFoundScreen /> : <ExerciseFlow key={exercise.id} exercise={exercise} />;
}
