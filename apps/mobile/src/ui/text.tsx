import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Script } from '@wellness/domain';
import { resolveColor, type Color } from './colors';
import { useTheme } from './theme';
import {
  FONT_FAMILIES,
  getMaxFontSizeMultiplier,
  getTypeStyle,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from './typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Color;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** For text in a language other than the active one. */
  script?: Script;
  /** Upper limit of the font scale, for text inside a shape of fixed size. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  script,
  maxScale = TEXT_VARIANTS[variant].maxScale,
  style,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  const textScript = script ?? theme.script;
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontSizeMultiplier(theme.textScale, maxScale)}
      {...textProps}
      style={[
        styles.text,
        getTypeStyle(variant, textScript, Math.min(theme.textScale, maxScale)),
        weight && { fontFamily: FONT_FAMILIES[textScript][weight] },
        { color: resolveColor(color, theme.colors), textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The default digits of Young Serif are old-style.
  text: { fontVariant: ['lining-nums'], maxWidth: '100%' },
});
