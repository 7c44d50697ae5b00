import type { ExercisesPorts } from '../../src/ports/exercises-ports';

export function createFakeExercisesPorts() {
  return {} satisfies ExercisesPorts;
}
