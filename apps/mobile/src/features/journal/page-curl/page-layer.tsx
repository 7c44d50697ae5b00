import { use, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming, type DerivedValue } from 'react-native-reanimated';
import type { ViewInstance } from '../../../ports/journal-ports';
import { useReduceMotion } from '../../../ui/reduce-motion';
import { ContentHiddenContext } from '../../../ui/screen-visibility';
import { motion } from '../../../ui/tokens';

const FADE_TIMING = { duration: motion.durationMs.reducedMotionFade, reduceMotion: ReduceMotion.Never };

/** The previous page is lowest: it is only ever seen as a snapshot. */
const Z_INDEX_BY_SLOT = { previous: 0, next: 1, current: 2 };

export type PageSlot = keyof typeof Z_INDEX_BY_SLOT;

interface PageLayerProps {
  slot: PageSlot;
  /** True for the page whose snapshot is on the canvas. */
  hasSnapshot: boolean;
  isSnapshotDrawn: DerivedValue<boolean>;
  ref?: Ref<ViewInstance>;
  children: ReactNode;
}

export function PageLayer({ slot, hasSnapshot, isSnapshotDrawn, ref, children }: PageLayerProps) {
  const isReduceMotionEnabled = useReduceMotion();
  const isCovered = slot !== 'current';
  // Stops a voice clip when its page is turned.
  const isContentHidden = use(ContentHiddenContext) || isCovered;
  const opacityStyle = useAnimatedStyle(() => {
    if (isReduceMotionEnabled) return { opacity: withTiming(isCovered ? 0 : 1, FADE_TIMING) };
    return { opacity: hasSnapshot && isSnapshotDrawn.get() ? 0 : 1 };
  });
  const focusProps = { 'aria-hidden': isCovered, inert: isCovered };

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { zIndex: Z_INDEX_BY_SLOT[slot], pointerEvents: isCovered ? 'none' : 'auto' },
        opacityStyle,
      ]}
    >
      <View ref={ref} testID="book-page" collapsable={false} {...focusProps} style={styles.page}>
        <ContentHiddenContext value={isContentHidden}>{children}</ContentHiddenContext>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, overflow: 'hidden' } });
