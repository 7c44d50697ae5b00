import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { paperColors } from '../../ui/colors';
import { ThemeOverride } from '../../ui/theme';
import { radii, shadows, spacing } from '../../ui/tokens';

/** The dark panel that takes the keyboard's place while the microphone is on. */
export function CapturePanel({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <ThemeOverride colorScheme="dark">
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xxl }]}>{children}</View>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...shadows.overlay,
    gap: spacing.xl,
    padding: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: paperColors.readerBackground,
  },
});
