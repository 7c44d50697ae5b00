import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { playHaptic, type Haptic } from './haptics';
import { useReduceMotion } from './reduce-motion';
import { motion } from './tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const REDUCE_MOTION_PRESSED_OPACITY = 0.7;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. It must contain all visible text; null derives it from the text of children. */
  label: string | null;
  onPress: () => void;
  haptic?: Haptic;
  pressedScale?: number;
  /** The press animation overrides transform and opacity; set those on a child. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function PressableScale({
  label,
  haptic,
  pressedScale = motion.pressScale,
  onPress,
  onPressIn,
  onPressOut,
  style,
  ...pressableProps
}: PressableScaleProps) {
  const isReduceMotionEnabled = useReduceMotion();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() =>
    isReduceMotionEnabled
      ? { opacity: interpolate(pressProgress.get(), [0, 1], [1, REDUCE_MOTION_PRESSED_OPACITY]) }
      : { transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }] },
  );

  return (
    <AnimatedPressable
      role="button"
      aria-label={label ?? undefined}
      {...pressableProps}
      style={[style, pressStyle]}
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress();
      }}
      onPressIn={(event) => {
        pressProgress.set(withSpring(1, motion.spring.press));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withSpring(0, motion.spring.press));
        onPressOut?.(event);
      }}
    />
  );
}
