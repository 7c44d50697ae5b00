import type { Mood } from '@wellness/domain';
import LottieView from 'lottie-react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from './illustration';
import { MOOD_ASSETS } from './mood-assets';
import { useReduceMotion } from './reduce-motion';
import { useIsScreenVisible } from './screen-visibility';

const MIN_ANIMATED_SIZE = 40;
/** Each animation has this margin around the character, so that its motion is not clipped. */
const ANIMATION_MARGIN_FRACTION = 0.1;

interface MoodCharacterProps {
  mood: Mood;
  size: number;
  isAnimated?: boolean;
}

/** Decorative; the parent provides the name of the mood. */
export function MoodCharacter({ mood, size, isAnimated = true }: MoodCharacterProps) {
  const isReduceMotionEnabled = useReduceMotion();
  const isScreenVisible = useIsScreenVisible();
  // An animation that is created on a covered screen has no size to draw at.
  const [hasBeenVisible, setHasBeenVisible] = useState(isScreenVisible);
  if (isScreenVisible && !hasBeenVisible) setHasBeenVisible(true);
  const { image, animation } = MOOD_ASSETS[mood];

  if (!isAnimated || !hasBeenVisible || isReduceMotionEnabled || size < MIN_ANIMATED_SIZE) {
    return <Illustration artwork={{ source: image, aspectRatio: 1 }} width={size} height={size} />;
  }
  // A canvas with a fractional size is resampled, which blurs it.
  const frameSize = Math.round(size);
  const margin = Math.round(size * ANIMATION_MARGIN_FRACTION);
  return (
    <View aria-hidden style={[styles.frame, { width: frameSize, height: frameSize }]}>
      <View style={[styles.canvas, { inset: -margin }]}>
        <LottieView
          key={mood}
          source={animation}
          autoPlay
          loop
          speed={isScreenVisible ? 1 : 0}
          style={styles.animation}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  canvas: { position: 'absolute' },
  animation: { flex: 1 },
});
