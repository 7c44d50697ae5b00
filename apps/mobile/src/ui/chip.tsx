import type { Script } from '@wellness/domain';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Icon } from './icon';
import type { Option, OptionValue, SingleChoiceProps } from './option';
import { PressableScale } from './pressable-scale';
import { Text } from './text';
import { useTheme } from './theme';
import { layout, motion, radii, spacing } from './tokens';

interface ChipProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'suggestion';
  isSelected?: boolean;
  icon?: Icon;
  script?: Script;
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  variant = 'filled',
  isSelected,
  icon,
  script,
  role = isSelected === undefined ? 'button' : 'checkbox',
}: ChipProps) {
  const { colors, iconScale, isLargeText } = useTheme();
  const ChipIcon = isSelected ? CheckIcon : icon;
  const foregroundColor = isSelected ? colors.onPrimary : colors.textPrimary;

  return (
    <PressableScale
      role={role}
      label={label}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.target}
    >
      <Animated.View
        style={[
          styles.chip,
          isLargeText && styles.largeChip,
          { transitionProperty: 'backgroundColor', transitionDuration: motion.durationMs.fast },
          variant === 'filled'
            ? { backgroundColor: colors.surface }
            : { borderWidth: 1, borderColor: colors.borderStrong },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        {ChipIcon && <ChipIcon size={16 * iconScale} weight="bold" color={foregroundColor} style={styles.icon} />}
        <Text variant="label" script={script} color={foregroundColor} style={styles.label}>
          {label}
        </Text>
      </Animated.View>
    </PressableScale>
  );
}

/** One row of chips that scrolls to the screen edges. */
export function ChipScrollView({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChipGroupProps<Value extends OptionValue> extends SingleChoiceProps<Value> {
  /** One row that scrolls to the screen edges. Otherwise the chips wrap. */
  isScrollable?: boolean;
  variant?: ChipProps['variant'];
}

export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
  variant,
}: ChipGroupProps<Value>) {
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isScrollable && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          variant={variant}
          label={option.label}
          script={option.script}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return isScrollable ? <ChipScrollView>{group}</ChipScrollView> : group;
}

interface MultiChipGroupProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChipGroup<Value extends OptionValue>({
  label,
  options,
  values,
  onChange,
}: MultiChipGroupProps<Value>) {
  function toggleValue(toggledValue: Value) {
    onChange(
      values.includes(toggledValue) ? values.filter((value) => value !== toggledValue) : [...values, toggledValue],
    );
  }

  return (
    <View role="group" aria-label={label} style={[styles.group, styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          script={option.script}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: layout.minTouchTarget,
    maxWidth: '100%',
    paddingVertical: (layout.minTouchTarget - layout.chipHeight) / 2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: layout.chipHeight,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  // Scripts differ in line height, so the chips of a row grow to its tallest.
  largeChip: { flexGrow: 1 },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', columnGap: spacing.sm, rowGap: spacing.xs },
  wrap: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.screenPadding },
  scrollContent: { columnGap: spacing.sm, paddingHorizontal: layout.screenPadding },
});
