import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { FadeIn, useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../ui/tokens';

const ACTIVATION_DISTANCE = 12;
const SWIPE_WINDOW_FRACTION = 0.25;
/** A fast, short drag counts as the distance that it would cover in this time. */
const VELOCITY_PROJECTION_SECONDS = 0.12;
const MAX_ROTATION_DEGREES = 8;

interface SwipeableCardProps {
  canSwipeBack: boolean;
  /** indexOffset is 1 after a swipe to the left and -1 after a swipe to the right. */
  onSwipe: (indexOffset: number) => void;
  children: ReactNode;
}

export function SwipeableCard({ canSwipeBack, onSwipe, children }: SwipeableCardProps) {
  const windowWidth = useWindowDimensions().width;
  const translateX = useSharedValue(0);

  const panGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      translateX.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const projectedX = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const indexOffset = projectedX < 0 ? 1 : -1;
      const isPastThreshold = Math.abs(projectedX) > windowWidth * SWIPE_WINDOW_FRACTION;
      if (canceled || !isPastThreshold || (indexOffset === -1 && !canSwipeBack)) {
        translateX.set(withSpring(0, motion.spring.sheet));
        return;
      }
      translateX.set(
        withTiming(-indexOffset * windowWidth, { duration: motion.durationMs.fast }, (isFinished) => {
          if (isFinished) scheduleOnRN(onSwipe, indexOffset);
        }),
      );
    },
  });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { rotate: `${(MAX_ROTATION_DEGREES * translateX.get()) / windowWidth}deg` },
    ],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View entering={FadeIn.duration(motion.durationMs.fast)} style={[styles.card, dragStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
