import type { ExercisesPorts } from '../../ports/exercises-ports';

export function createNativeExercisesPorts(): ExercisesPorts {
  return {};
}
