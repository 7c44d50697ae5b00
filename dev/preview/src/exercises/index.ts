import type { ExercisesPorts } from '@wellness/mobile/src/ports/exercises-ports';

export function createPreviewExercisesPorts(): ExercisesPorts {
  return {};
}
