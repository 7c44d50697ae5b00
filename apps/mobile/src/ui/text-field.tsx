import { countGraphemes } from '@wellness/domain';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { use, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type HostInstance } from 'react-native';
import { FieldError, FieldFrame } from './field-frame';
import { GraphemeCounter } from './grapheme-counter';
import type { Icon } from './icon';
import { Column } from './layout';
import { SetFocusedFieldContext } from './sheet-scroll-view';
import { Text } from './text';
import { TextInput, type TextInputProps, type TextInputRef } from './text-input';
import { useTheme } from './theme';
import { spacing } from './tokens';
import { getTypeStyle } from './typography';

interface TextFieldProps extends TextInputProps {
  onChangeText: (text: string) => void;
  error?: string | null;
  hint?: string;
  /** Shows a counter. Longer text is flagged and never truncated. */
  maxGraphemeCount?: number;
  isLabelHidden?: boolean;
  icon?: Icon;
}

export function TextField({
  label,
  value,
  placeholder,
  multiline,
  error,
  hint,
  maxGraphemeCount,
  isLabelHidden = false,
  icon: FieldIcon,
  onFocus,
  onBlur,
  style,
  ref,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation('ui');
  const { colors, iconScale, script, fontScale } = useTheme();
  const inputRef = useRef<TextInputRef>(null);
  const frameRef = useRef<HostInstance>(null);
  const setFocusedField = use(SetFocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInputRef | null, TextInputRef | null>(ref, () => inputRef.current, []);

  // An empty single-line field shows label at body size, with the input over it.
  const isLabelExpanded = !isLabelHidden && !multiline && !isFocused && value === '';
  const hasError = Boolean(error) || (maxGraphemeCount !== undefined && countGraphemes(value) > maxGraphemeCount);
  const isHighlighted = isFocused && !hasError;

  return (
    <Column gap="xs">
      <Pressable ref={frameRef} accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <FieldFrame isFocused={isFocused} hasError={hasError} style={styles.frame}>
          {FieldIcon && <FieldIcon size={20 * iconScale} color={colors.textSecondary} />}
          <View style={[styles.content, multiline && styles.multilineContent]}>
            {!isLabelHidden && (
              <Text
                aria-hidden
                variant={isLabelExpanded ? 'body' : 'caption'}
                weight={isHighlighted ? 'bold' : undefined}
                color={isHighlighted ? 'focusRing' : 'textSecondary'}
              >
                {label}
              </Text>
            )}
            <TextInput
              enterKeyHint={multiline ? undefined : 'done'}
              // The number pads of iOS have no return key.
              inputAccessoryViewButtonLabel={t('done')}
              {...inputProps}
              ref={inputRef}
              label={label}
              accessibilityHint={error ?? hint}
              value={value}
              multiline={multiline}
              placeholder={isLabelExpanded ? undefined : placeholder}
              onFocus={(event) => {
                setIsFocused(true);
                setFocusedField?.(frameRef.current);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                setFocusedField?.(null);
                onBlur?.(event);
              }}
              style={[
                multiline ? styles.multilineInput : { minHeight: getTypeStyle('body', script, fontScale).lineHeight },
                isLabelExpanded && StyleSheet.absoluteFill,
                style,
              ]}
            />
            {maxGraphemeCount !== undefined && multiline && <GraphemeCounter text={value} limit={maxGraphemeCount} />}
          </View>
          {error ? <WarningCircleIcon size={22 * iconScale} weight="fill" color={colors.error} /> : null}
        </FieldFrame>
      </Pressable>
      {maxGraphemeCount !== undefined && !multiline && <GraphemeCounter text={value} limit={maxGraphemeCount} />}
      {error ? <FieldError message={error} /> : null}
      {!error && hint !== undefined && (
        <Text variant="bodySmall" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  content: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingVertical: 6 },
  multilineContent: { gap: spacing.xxs, paddingVertical: 10 },
  multilineInput: { minHeight: 96 },
});
