import { createExerciseSession, getLocalDate, type Exercise } from '@wellness/domain';
import { useState } from 'react';
import { useServices, useSessionState } from '../../data/services-context';
import { getAudience } from '../../data/session/audience';
import { useSaveMindfulMinutes } from '../health/use-save-mindful-minutes';
import type { ExerciseResult } from './player/player-props';

/** The only place where a completed exercise is recorded. Without an active youth account it records nothing. */
export function useRecordSession(exercise: Exercise) {
  const { clock } = useServices();
  const sessionState = useSessionState();
  const saveMindfulMinutes = useSaveMindfulMinutes();
  const [hasRecordFailed, setHasRecordFailed] = useState(false);

  function recordSession({ durationMs, completedAt = clock.getCurrentTime() }: ExerciseResult): void {
    if (sessionState.status !== 'signed_in' || getAudience(sessionState) !== 'youth') return;
    const session = createExerciseSession(exercise.id, durationMs);
    try {
      sessionState.accountServices.recordStore.saveRecord({
        type: 'exercise_session',
        data: session,
        createdAt: completedAt.toISOString(),
        localDate: getLocalDate(completedAt, clock.getTimeZone()),
      });
      setHasRecordFailed(false);
      saveMindfulMinutes({ category: exercise.category, seconds: session.seconds, completedAt });
    } catch {
      setHasRecordFailed(true);
    }
  }

  return { recordSession, hasRecordFailed };
}
