import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StyleSheet, View } from 'react-native';
import { createAccessibleName } from './accessible-name';
import { Diamond } from './diamond';
import { Column } from './layout';
import type { OptionValue, SingleChoiceProps } from './option';
import { PressableScale } from './pressable-scale';
import { SelectionDiamond } from './selection-diamond';
import { Text } from './text';
import { useTheme } from './theme';
import { layout, shapes, spacing } from './tokens';

const MAX_FULL_GAP_OPTION_COUNT = 4;

export function ChoiceMark({ isSelected, isOnPrimary = false }: { isSelected: boolean; isOnPrimary?: boolean }) {
  const { colors } = useTheme();
  const isInverted = isOnPrimary && colors.accent === colors.primary;
  return (
    <SelectionDiamond size={32} isSelected={isSelected} color={isInverted ? 'onAccent' : 'accent'}>
      {isSelected ? (
        <CheckIcon size={16} weight="bold" color={isInverted ? colors.accent : colors.onAccent} />
      ) : (
        <Diamond size={24} borderColor="borderStrong" />
      )}
    </SelectionDiamond>
  );
}

interface RadioGroupProps<Value extends OptionValue> extends SingleChoiceProps<Value> {
  isCompact?: boolean;
  /** The smallest rows, for a list that must fit without scrolling. A long list also gets smaller gaps. */
  isDense?: boolean;
}

export function RadioGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  isDense = false,
}: RadioGroupProps<Value>) {
  const { colors } = useTheme();
  return (
    <Column
      role="radiogroup"
      aria-label={label}
      gap={isDense && options.length > MAX_FULL_GAP_OPTION_COUNT ? 'xs' : 'sm'}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            label={createAccessibleName(option.label, option.description)}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[
              styles.row,
              styles.radio,
              isCompact && styles.compactRadio,
              isDense && styles.denseRadio,
              { backgroundColor: isSelected ? colors.primary : colors.surface },
            ]}
          >
            <ChoiceMark isSelected={isSelected} isOnPrimary />
            <View style={styles.text}>
              <Text variant="bodyStrong" script={option.script} color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {option.label}
              </Text>
              {option.description !== undefined && (
                <Text variant="bodySmall" color={isSelected ? 'onPrimary' : 'textSecondary'}>
                  {option.description}
                </Text>
              )}
            </View>
          </PressableScale>
        );
      })}
    </Column>
  );
}

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, description, isChecked, onChange }: CheckboxProps) {
  const { colors } = useTheme();
  return (
    <PressableScale
      role="checkbox"
      label={createAccessibleName(label, description)}
      aria-checked={isChecked}
      haptic="selection"
      onPress={() => onChange(!isChecked)}
      style={[styles.row, styles.checkbox]}
    >
      <View
        style={[
          styles.box,
          isChecked ? { backgroundColor: colors.accent } : { borderWidth: 1.5, borderColor: colors.borderStrong },
        ]}
      >
        {isChecked && <CheckIcon size={16} weight="bold" color={colors.onAccent} />}
      </View>
      <View style={styles.text}>
        <Text weight="medium">{label}</Text>
        {description !== undefined && (
          <Text variant="bodySmall" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  radio: { ...shapes.card, minHeight: 64, paddingHorizontal: 14, paddingVertical: spacing.md },
  compactRadio: { minHeight: 48, paddingVertical: spacing.sm },
  denseRadio: { minHeight: layout.minTouchTarget, paddingVertical: spacing.xs },
  checkbox: { minHeight: layout.minTouchTarget, paddingVertical: spacing.xs },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderBottomLeftRadius: 3,
  },
  text: { flex: 1 },
});
