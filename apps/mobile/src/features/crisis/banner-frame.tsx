import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../../ui/theme';
import { motion, shadows, shapes, spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';

/** Lifts a card above the screen. The card scrolls when large text makes it taller than the available height. */
export function BannerFrame({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Animated.View
      entering={FadeIn.duration(motion.durationMs.fast)}
      style={[styles.frame, isNarrowWindow && styles.belowWrappedHeader, { outlineColor: colors.divider }]}
    >
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" style={shapes.card}>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { ...shapes.card, ...shadows.book, outlineWidth: 1, outlineStyle: 'solid', flexShrink: 1 },
  belowWrappedHeader: { marginTop: spacing.lg },
});
