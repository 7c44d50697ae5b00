import { StyleSheet, View } from 'react-native';
import type { OptionValue, SingleChoiceProps } from './option';
import { PressableScale } from './pressable-scale';
import { Text } from './text';
import { useTheme } from './theme';
import { layout, radii, spacing } from './tokens';

export type SegmentsProps<Value extends OptionValue> = SingleChoiceProps<Value> & {
  /** Aligns the columns of stacked controls with short labels. Ignored above fontScale 1, where a label may not fit. */
  hasEqualWidths?: boolean;
};

export function Segments<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  hasEqualWidths = false,
}: SegmentsProps<Value>) {
  const { colors, fontScale, isLargeText } = useTheme();
  const usesEqualWidths = hasEqualWidths && fontScale <= 1;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isLargeText && styles.row, { backgroundColor: colors.surface }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.target, usesEqualWidths && styles.equalWidthTarget]}
          >
            <View
              style={[
                styles.segment,
                usesEqualWidths && styles.equalWidthSegment,
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <Text
                variant="label"
                align="center"
                script={option.script}
                color={isSelected ? 'onPrimary' : 'textPrimary'}
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: layout.minTouchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg - spacing.xs,
  },
  equalWidthTarget: { flexBasis: 0 },
  equalWidthSegment: { paddingHorizontal: spacing.xs },
});
