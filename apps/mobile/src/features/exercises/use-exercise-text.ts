import { useTranslation } from 'react-i18next';

/**
 * Returns a function that reads keyPath under exerciseId in exercise-content.json.
 * The paths come from content data, so exercise-content.test.ts checks them instead of the compiler.
 */
export function useExerciseText(exerciseId: string): (keyPath: string, count?: number) => string {
  const { t } = useTranslation('exercise-content');
  return (keyPath, count) => t(`${exerciseId}.${keyPath}`, { count, defaultValue: '' });
}
