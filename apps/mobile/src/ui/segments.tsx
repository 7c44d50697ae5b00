import { StyleSheet, View } from 'react-native';
import type { OptionValue, SingleChoiceProps } from './option';
import { PressableScale } from './pressable-scale';
import { Text } from './text';
import { useTheme } from './theme';
import { layout, radii, spacing } from './tokens';

export function Segments<Value extends OptionValue>({ label, options, value, onChange }: SingleChoiceProps<Value>) {
  const { colors, isLargeText } = useTheme();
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
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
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
});
