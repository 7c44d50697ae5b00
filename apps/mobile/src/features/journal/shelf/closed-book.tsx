import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { artworkColors } from '../../../ui/colors';
import { PressableScale } from '../../../ui/pressable-scale';
import { useReduceMotion } from '../../../ui/reduce-motion';
import { motion, shadows } from '../../../ui/tokens';
import { pageShape } from '../page-layout';
import { PaperBackground } from '../paper-background';

const COVER_TIMING = { duration: motion.durationMs.pageTurn, easing: Easing.inOut(Easing.quad) };
const OPEN_DEGREES = 105;
/** The reader starts to appear while the cover is still moving. */
const NAVIGATION_PROGRESS = 0.8;

interface ClosedBookProps {
  label: string;
  /** The background color of children, which the back cover shares. */
  coverColor?: string;
  onOpen: () => void;
  /** The front cover, which determines the size. */
  children: ReactNode;
}

/** The cover rotates on its spine when pressed, and closes when its screen regains focus. */
export function ClosedBook({ label, coverColor = artworkColors.darkGreen, onOpen, children }: ClosedBookProps) {
  const isReduceMotionEnabled = useReduceMotion();
  const openProgress = useSharedValue(0);
  const coverStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1100 }, { rotateY: `${-OPEN_DEGREES * openProgress.get()}deg` }],
  }));

  useAnimatedReaction(
    () => openProgress.get() > NAVIGATION_PROGRESS,
    (isOpen, wasOpen) => {
      if (isOpen && wasOpen === false) scheduleOnRN(onOpen);
    },
  );
  useFocusEffect(
    useCallback(() => {
      openProgress.set(withTiming(0, COVER_TIMING));
      // If help opens during the rotation, the reader must not open above it.
      return () => cancelAnimation(openProgress);
    }, [openProgress]),
  );

  function openCover() {
    if (isReduceMotionEnabled) onOpen();
    else openProgress.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, COVER_TIMING)));
  }

  return (
    <PressableScale label={label} haptic="soft" onPress={openCover} style={styles.book}>
      <View collapsable={false} style={[styles.backCover, { backgroundColor: coverColor }]}>
        <View style={styles.pages}>
          <PaperBackground paper="lined" scale={0.55} />
        </View>
      </View>
      <Animated.View style={[styles.frontCover, { backgroundColor: coverColor }, coverStyle]}>{children}</Animated.View>
    </PressableScale>
  );
}

const coverShape = { borderRadius: 4, borderTopRightRadius: 16, borderBottomRightRadius: 16 };

const styles = StyleSheet.create({
  book: { paddingRight: 7 },
  backCover: {
    ...coverShape,
    ...shadows.book,
    position: 'absolute',
    inset: 0,
  },
  pages: { ...pageShape, flex: 1, marginVertical: 5, marginLeft: 4, marginRight: 2, overflow: 'hidden' },
  frontCover: { ...coverShape, overflow: 'hidden', transformOrigin: 'left' },
});
