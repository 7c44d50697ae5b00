import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { paperColors } from './colors';
import { getSeededRotation } from './seeded-style';
import { Tape, type TapeColor } from './tape';
import { ThemeOverride, useTheme } from './theme';
import { shadows, spacing } from './tokens';

/** A full-width note with a larger angle would overlap its neighbors. */
const MAX_ROTATION_DEGREES = 1.8;

interface StickyNoteProps {
  /** Determines the rotation; pass the id of the note. */
  seed: string;
  /** A paper note keeps its colors in dark mode. */
  variant?: 'themed' | 'paper';
  tapeColor?: TapeColor;
  tapeAlign?: 'center' | 'right';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function StickyNote({
  seed,
  variant = 'themed',
  tapeColor,
  tapeAlign = 'center',
  style,
  children,
}: StickyNoteProps) {
  const { colors, fontScale } = useTheme();
  const isPaper = variant === 'paper';
  // The height grows with the square of fontScale, and a tall note at the full angle would leave the margins.
  const degrees = getSeededRotation(seed, MAX_ROTATION_DEGREES) / Math.max(1, fontScale) ** 2;
  return (
    <View
      style={[
        styles.note,
        {
          backgroundColor: isPaper ? paperColors.stickyNote : colors.accentContainer,
          transform: [{ rotate: `${degrees}deg` }],
        },
        style,
      ]}
    >
      <ThemeOverride colorScheme={isPaper ? 'light' : undefined}>{children}</ThemeOverride>
      <Tape
        color={tapeColor}
        style={[styles.tape, styles[tapeAlign], { transform: [{ rotate: `${-3 * degrees}deg` }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    ...shadows.paper,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: 4,
  },
  tape: { position: 'absolute', top: -10, pointerEvents: 'none' },
  center: { alignSelf: 'center' },
  right: { right: spacing.xxl },
});
