import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError, FieldFrame } from './field-frame';
import type { Icon } from './icon';
import { Column } from './layout';
import { PressableScale } from './pressable-scale';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing } from './tokens';

interface FieldButtonProps {
  label: string;
  valueText?: string;
  onPress: () => void;
  icon?: Icon;
  error?: string | null;
}

/** A form field that opens a picker. */
export function FieldButton({ label, valueText, onPress, icon: FieldIcon = CaretDownIcon, error }: FieldButtonProps) {
  const { t } = useTranslation('ui');
  const { colors, iconScale } = useTheme();
  const hasValue = valueText !== undefined;
  return (
    <Column gap="xs">
      <PressableScale
        label={hasValue ? t('field.labelWithValue', { label, value: valueText }) : label}
        accessibilityHint={error ?? undefined}
        onPress={onPress}
      >
        <FieldFrame hasError={Boolean(error)} style={styles.frame}>
          <View style={styles.text}>
            <Text variant={hasValue ? 'caption' : 'body'} color="textSecondary">
              {label}
            </Text>
            {hasValue && <Text>{valueText}</Text>}
          </View>
          <FieldIcon size={18 * iconScale} weight="bold" color={colors.textPrimary} />
        </FieldFrame>
      </PressableScale>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
