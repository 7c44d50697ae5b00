import type { ComponentProps } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { resolveColor, type Color } from './colors';
import { PressableScale } from './pressable-scale';
import { useTheme } from './theme';
import { shapes, spacing } from './tokens';

export function Card({ color = 'surface', style, ...viewProps }: ViewProps & { color?: Color }) {
  const { colors } = useTheme();
  return <View {...viewProps} style={[styles.card, { backgroundColor: resolveColor(color, colors) }, style]} />;
}

type PressableCardProps = ComponentProps<typeof PressableScale> & { color?: Color };

export function PressableCard({ color = 'surface', style, ...pressableProps }: PressableCardProps) {
  const { colors } = useTheme();
  return (
    <PressableScale
      {...pressableProps}
      style={[styles.card, { backgroundColor: resolveColor(color, colors) }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { ...shapes.card, gap: spacing.sm, padding: spacing.lg, overflow: 'hidden' },
});
