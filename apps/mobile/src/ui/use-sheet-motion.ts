import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useReduceMotion } from './reduce-motion';
import { motion } from './tokens';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const SPRING = { ...motion.spring.sheet, overshootClamping: true };
const FADE_IN = { duration: motion.durationMs.fast, reduceMotion: ReduceMotion.Never };
const EXIT = { duration: motion.durationMs.fast, easing: Easing.bezier(...motion.easing.exit) };

/**
 * A dismissal animates first and calls onClose afterwards. A sheet that its owner closes unmounts at once, because
 * iOS cannot present the next sheet while one is still on screen, and the crisis screen must not wait behind it.
 */
export function useSheetMotion(onClose: () => void) {
  const isReduceMotionEnabled = useReduceMotion();
  const hiddenOffset = useWindowDimensions().height / 2;
  const [isExiting, setIsExiting] = useState(false);
  const translateY = useSharedValue(isReduceMotionEnabled ? 0 : hiddenOffset);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  // onClose may keep the sheet open, for example to confirm that typed text is discarded. It then enters again.
  const finishExit = useEffectEvent(() => {
    onClose();
    setIsExiting(false);
  });

  useEffect(() => {
    opacity.set(isExiting ? withTiming(0, EXIT) : withTiming(1, FADE_IN));
    translateY.set(isExiting ? withTiming(translateY.get() + hiddenOffset, EXIT) : withSpring(0, SPRING));
    if (!isExiting) return;
    const timer = setTimeout(() => finishExit(), EXIT.duration);
    return () => clearTimeout(timer);
  }, [isExiting, hiddenOffset, opacity, translateY]);

  function dismissSheet(): void {
    if (!isReduceMotionEnabled) return setIsExiting(true);
    translateY.set(0);
    onClose();
  }

  const dragGesture = usePanGesture({
    onUpdate: (event) => {
      translateY.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(dismissSheet);
      else translateY.set(withSpring(0, SPRING));
    },
  });

  return { fadeStyle, slideStyle, dragGesture, dismissSheet };
}
