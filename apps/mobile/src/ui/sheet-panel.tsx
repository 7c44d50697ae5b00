import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useReduceMotion } from './reduce-motion';
import { useTheme } from './theme';
import { layout, motion, radii, shadows, spacing } from './tokens';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const SPRING = { ...motion.spring.sheet, overshootClamping: true };

/** The scrim, and a panel that slides in above the keyboard and below the help button. */
export function SheetPanel({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const translateY = useSharedValue(useReduceMotion() ? 0 : windowHeight / 2);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: motion.durationMs.fast, reduceMotion: ReduceMotion.Never }));
    translateY.set(withSpring(0, SPRING));
  }, [opacity, translateY]);

  const dragGesture = usePanGesture({
    onUpdate: (event) => {
      translateY.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      // onClose may keep the sheet open, for example to confirm that typed text is discarded.
      translateY.set(withSpring(0, SPRING));
    },
  });

  return (
    <Animated.View style={[styles.fill, { backgroundColor: colors.scrim }, fadeStyle]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <Pressable
          role="button"
          aria-label={t('dismiss')}
          onPress={() => onClose()}
          style={[styles.scrim, { minHeight: insets.top + layout.headerHeight + spacing.sm }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { backgroundColor: colors.surfaceRaised, paddingBottom: insets.bottom }, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.handleArea}>
              <View style={[styles.handle, { backgroundColor: colors.borderStrong }]} />
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  scrim: { flexGrow: 1, outlineWidth: 0, outlineStyle: 'solid' },
  panel: {
    ...shadows.overlay,
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.maxContentWidth + 2 * layout.screenPadding,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handleArea: { height: 30, alignItems: 'center', paddingTop: 10 },
  handle: { width: 36, height: 4, borderRadius: radii.full },
});
