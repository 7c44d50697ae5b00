import type { Exercise } from '@wellness/domain';

export interface ExerciseResult {
  durationMs: number;
  /** Default: now. A timer can end while the app is closed. */
  completedAt?: Date;
}

export interface PlayerProps<PlayerExercise extends Exercise> {
  exercise: PlayerExercise;
  onComplete: (result: ExerciseResult) => void;
}
