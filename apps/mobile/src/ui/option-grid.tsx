import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Grid } from './layout';
import type { OptionValue, SingleChoiceProps } from './option';
import { PressableScale } from './pressable-scale';
import { Text } from './text';
import { useTheme } from './theme';
import { layout, radii } from './tokens';

/** In a narrower window, six 44-point cells need the smallest gap. */
const MIN_WINDOW_WIDTH_FOR_WIDE_GAP = 344;

/** A labelled radio group for options of one or two characters. */
export function OptionGrid<Value extends OptionValue>({ label, options, value, onChange }: SingleChoiceProps<Value>) {
  const { colors } = useTheme();
  const gap = useWindowDimensions().width < MIN_WINDOW_WIDTH_FOR_WIDE_GAP ? 'xxs' : 'sm';
  return (
    <Column gap="xs" role="radiogroup" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Grid columnCount={6} largeTextColumnCount={4} gap={gap}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <PressableScale
              key={option.value}
              role="radio"
              label={option.label}
              accessibilityHint={label}
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => onChange(option.value)}
              style={[styles.cell, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
            >
              <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {option.label}
              </Text>
            </PressableScale>
          );
        })}
      </Grid>
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: layout.minTouchTarget, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
});
