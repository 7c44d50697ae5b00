import type { NativeStackNavigationOptions } from 'expo-router';
import { useReduceMotion } from '../ui/reduce-motion';
import { useTheme } from '../ui/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    headerShown: false,
    // Only an edge swipe goes back, since page turns, drawing and cards use horizontal drags.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: colors.background },
    animation: useReduceMotion() ? 'fade' : 'default',
  };
}
