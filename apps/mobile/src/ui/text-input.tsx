import type { HandwritingFont } from '@wellness/domain';
import type { ComponentRef, Ref } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps as NativeTextInputProps } from 'react-native';
import { paperColors, resolveColor, type Color } from './colors';
import { detectPrimaryScript, getHandwritingStyle } from './handwriting';
import { useTheme } from './theme';
import { getTypeStyle } from './typography';

const SELECTION_ALPHA_HEX = '99';

export type TextInputRef = ComponentRef<typeof NativeTextInput>;

export interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. */
  label: string;
  value: string;
  handwritingFont?: HandwritingFont;
  color?: Color;
  ref?: Ref<TextInputRef>;
}

/** A themed input without a frame. */
export function TextInput({
  label,
  value,
  handwritingFont,
  color,
  placeholder,
  multiline,
  style,
  ...inputProps
}: TextInputProps) {
  const { colors, colorScheme, script, fontScale } = useTheme();
  const textScript = detectPrimaryScript(value || (placeholder ?? ''));
  const { lineHeight, ...fontStyle } = handwritingFont
    ? getHandwritingStyle(textScript, handwritingFont, fontScale)
    : getTypeStyle('body', textScript === 'latin' ? script : textScript, fontScale);
  const defaultColor = handwritingFont && colorScheme === 'light' ? paperColors.text : 'textPrimary';

  return (
    <NativeTextInput
      aria-label={label}
      value={value}
      placeholder={placeholder}
      multiline={multiline}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.caret}
      selectionColor={colors.caret + SELECTION_ALPHA_HEX}
      keyboardAppearance={colorScheme}
      allowFontScaling={false}
      // Otherwise Android passes the text to the autofill service.
      autoComplete="off"
      {...inputProps}
      style={[
        styles.input,
        fontStyle,
        { color: resolveColor(color ?? defaultColor, colors) },
        // iOS misaligns a single-line input that has a lineHeight.
        multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
