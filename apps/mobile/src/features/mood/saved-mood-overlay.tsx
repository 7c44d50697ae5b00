import type { Mood } from '@wellness/domain';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { MoodCharacter } from '../../ui/mood-character';
import { useReduceMotion } from '../../ui/reduce-motion';
import { layout, motion } from '../../ui/tokens';

const TAB_ICON_SIZE = 24;
/** From the top of the tab bar to the center of an icon. */
const TAB_ICON_OFFSET = 24;
const DURATION_MS = motion.durationMs.standard + motion.durationMs.slow;

const useSavedMood = create<{ mood: Mood | null; size: number }>(() => ({ mood: null, size: 0 }));

export function playSavedMoodAnimation(mood: Mood, size: number): void {
  useSavedMood.setState({ mood, size });
}

/** Lies over the tabs, and shrinks the character of a saved check-in into the middle one, Journal. */
export function SavedMoodOverlay() {
  const { mood, size } = useSavedMood();
  const isReduceMotionEnabled = useReduceMotion();

  useEffect(() => {
    if (mood === null) return;
    const timer = setTimeout(() => useSavedMood.setState({ mood: null }), DURATION_MS + motion.durationMs.fast);
    return () => clearTimeout(timer);
  }, [mood]);

  return mood === null || isReduceMotionEnabled ? null : <ShrinkingCharacter mood={mood} size={size} />;
}

function ShrinkingCharacter({ mood, size }: { mood: Mood; size: number }) {
  const insets = useSafeAreaInsets();
  const startY = insets.top + layout.headerHeight;
  const endY = useWindowDimensions().height - insets.bottom - layout.tabBarHeight + TAB_ICON_OFFSET - size / 2;
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.92, 1], [1, 1, 0]),
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [startY, endY]) },
      { scale: interpolate(progress.get(), [0, 1], [1, TAB_ICON_SIZE / size]) },
    ],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.bezier(...motion.easing.sineInOut) }));
  }, [progress]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={animatedStyle}>
        <MoodCharacter mood={mood} size={size} isAnimated={false} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', pointerEvents: 'none' },
});
