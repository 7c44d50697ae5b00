import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time/index.ts';

export const EXERCISE_SESSION_MAX_SECONDS = DAY_MS / SECOND_MS;

/** The completion time is the createdAt of the enclosing sync record. */
export interface ExerciseSession {
  exerciseId: string;
  seconds: number;
}

/** Clamps durationMs to the range that the server accepts, because the device's clock can change during a session. */
export function createExerciseSession(exerciseId: string, durationMs: number): ExerciseSession {
  const seconds = Math.min(EXERCISE_SESSION_MAX_SECONDS, Math.max(0, Math.round(durationMs / SECOND_MS)));
  return { exerciseId, seconds };
}

/** Rounds the sum to the nearest minute. */
export function countSessionMinutes(sessions: readonly ExerciseSession[]): number {
  return Math.round(sessions.reduce((sum, { seconds }) => sum + seconds * SECOND_MS, 0) / MINUTE_MS);
}
