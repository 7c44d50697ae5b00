import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { extractCodeDigits } from './code-input';
import { Diamond } from './diamond';
import { FieldError, FieldFrame } from './field-frame';
import { Column, Row } from './layout';
import { Text } from './text';
import { TextInput } from './text-input';
import { useTheme } from './theme';
import { spacing } from './tokens';

interface CodeFieldProps {
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  onComplete?: (code: string) => void;
  length?: number;
  error?: string | null;
  autoFocus?: boolean;
  /** Masks the digits and disables autofill, for a PIN. */
  isSecret?: boolean;
}

/** One invisible input covers the cells, so that paste, autofill and screen readers treat the code as one value. */
export function CodeField({
  label,
  value,
  onChangeText,
  onComplete,
  length = 6,
  error,
  autoFocus,
  isSecret = false,
}: CodeFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;

  function handleChangeText(text: string) {
    const code = extractCodeDigits(text, length);
    if (code === value) return;
    onChangeText(code);
    if (code.length === length) onComplete?.(code);
  }

  function renderCellContent(index: number) {
    if (index >= value.length)
      return index === activeIndex && <View style={[styles.caret, { backgroundColor: colors.caret }]} />;
    if (isSecret) return <Diamond size={16} color="textPrimary" />;
    return (
      <Text variant="display" script="latin" maxScale={1.3}>
        {value[index]}
      </Text>
    );
  }

  return (
    <Column>
      <View>
        <Row aria-hidden justify="center">
          {Array.from({ length }, (_, index) => (
            <FieldFrame
              key={index}
              isFocused={index === activeIndex}
              hasError={Boolean(error)}
              style={[styles.cell, length === 6 && index === 3 && styles.groupStart]}
            >
              {renderCellContent(index)}
            </FieldFrame>
          ))}
        </Row>
        <TextInput
          label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          accessibilityHint={error ?? undefined}
          autoFocus={autoFocus}
          inputMode="numeric"
          autoComplete={isSecret ? 'off' : 'one-time-code'}
          secureTextEntry={isSecret}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? <FieldError message={error} align="center" /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, maxWidth: 56, minHeight: 64, alignItems: 'center', justifyContent: 'center' },
  groupStart: { marginLeft: spacing.sm },
  caret: { width: 2, height: 24 },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
