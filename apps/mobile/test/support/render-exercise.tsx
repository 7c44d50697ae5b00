import { Stack } from 'expo-router';
import { ExerciseScreen } from '../../src/features/exercises/exercise-screen';
import { ThemeProvider } from '../../src/ui/theme';
import { renderApp, type RenderOptions } from './render-app';

function ThemedStack() {
  return (
    <ThemeProvider colorScheme="light" script="latin">
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}

const routes = {
  _layout: ThemedStack,
  'exercise/[exerciseId]': ExerciseScreen,
  index: () => null,
  help: () => null,
};

/** Renders an exercise without Home, which the real route tree mounts beneath it. */
export function renderExercise(exerciseId: string, options?: RenderOptions) {
  return renderApp(`/exercise/${exerciseId}`, { ...options, routes });
}
