import type { AgeGroup } from '../account/index.ts';
import type { TimeOfDay } from '../time/index.ts';
import { BREATHING_EXERCISES } from './content/breathing.ts';
import { CBT_EXERCISES } from './content/cbt.ts';
import { GROUNDING_EXERCISES } from './content/grounding.ts';
import { RELAXATION_EXERCISES } from './content/relaxation.ts';
import { STUDY_EXERCISES } from './content/study.ts';
import type { Exercise, ExerciseCategory } from './exercise.ts';

export const EXERCISES: readonly Exercise[] = [
  ...BREATHING_EXERCISES,
  ...GROUNDING_EXERCISES,
  ...CBT_EXERCISES,
  ...STUDY_EXERCISES,
  ...RELAXATION_EXERCISES,
];

export interface ExerciseFilter {
  ageGroup: AgeGroup;
  timeOfDay?: TimeOfDay;
  category?: ExerciseCategory;
  maxMinutes?: number;
}

export function findExercise(exerciseId: string): Exercise | undefined {
  return EXERCISES.find(({ id }) => id === exerciseId);
}

export function listExercises({ ageGroup, timeOfDay, category, maxMinutes = Infinity }: ExerciseFilter): Exercise[] {
  return EXERCISES.filter(
    (exercise) =>
      exercise.ageGroups.includes(ageGroup) &&
      exercise.minutes <= maxMinutes &&
      (timeOfDay === undefined || exercise.timesOfDay.includes(timeOfDay)) &&
      (category === undefined || exercise.category === category),
  );
}
