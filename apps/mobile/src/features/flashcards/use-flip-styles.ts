import { ReduceMotion, useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useReduceMotion } from '../../ui/reduce-motion';
import { motion } from '../../ui/tokens';

/** The card turns edge-on, swaps its faces and turns back. With Reduce Motion the faces crossfade. */
export function useFlipStyles(isFlipped: boolean) {
  const isReduceMotionEnabled = useReduceMotion();
  const duration = isReduceMotionEnabled ? motion.durationMs.reducedMotionFade : motion.durationMs.slow;
  const progress = useDerivedValue(() => withTiming(isFlipped ? 1 : 0, { duration, reduceMotion: ReduceMotion.Never }));
  const backOpacity = useDerivedValue(() => (isReduceMotionEnabled ? progress.get() : Math.round(progress.get())));

  return {
    cardStyle: useAnimatedStyle(() => ({
      transform: [{ perspective: 1200 }, { rotateY: `${180 * (progress.get() - backOpacity.get())}deg` }],
    })),
    frontStyle: useAnimatedStyle(() => ({ opacity: 1 - backOpacity.get() })),
    backStyle: useAnimatedStyle(() => ({ opacity: backOpacity.get() })),
  };
}
