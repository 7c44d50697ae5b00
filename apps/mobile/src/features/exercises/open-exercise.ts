import { router } from 'expo-router';

export function getExercisePath(exerciseId: string): string {
  return `/exercise/${exerciseId}`;
}

export function openExercise(exerciseId: string): void {
  router.push(getExercisePath(exerciseId));
}
