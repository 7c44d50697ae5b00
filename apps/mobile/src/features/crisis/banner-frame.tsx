import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { motion, shadows, shapes } from '../../ui/tokens';

/** Lifts a card above the screen. The card scrolls when large text makes it taller than the available height. */
export function BannerFrame({ children }: PropsWithChildren) {
  return (
    <Animated.View entering={FadeIn.duration(motion.durationMs.fast)} style={styles.frame}>
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" style={shapes.card}>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { ...shapes.card, ...shadows.overlay, flexShrink: 1 },
});
