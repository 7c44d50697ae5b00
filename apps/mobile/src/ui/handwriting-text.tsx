import type { HandwritingFont } from '@wellness/domain';
import { useMemo } from 'react';
import { Text, type TextProps } from 'react-native';
import { paperColors, resolveColor, type Color } from './colors';
import { useAreAllFontsLoaded } from './fonts';
import { getHandwritingStyle, splitScriptRuns } from './handwriting';
import { useTheme } from './theme';

interface HandwritingTextProps extends Omit<TextProps, 'children'> {
  children: string;
  font?: HandwritingFont;
  color?: Color;
  scale?: number;
  /** Upper limit of the font scale, for text inside a shape of fixed size. */
  maxScale?: number;
}

export function HandwritingText({
  children,
  font = 'quick',
  color = paperColors.text,
  scale = 1,
  maxScale = Infinity,
  style,
  ...textProps
}: HandwritingTextProps) {
  const { colors, fontScale } = useTheme();
  const multiplier = scale * Math.min(fontScale, maxScale);
  const areAllFontsLoaded = useAreAllFontsLoaded();
  const [firstRun, ...otherRuns] = useMemo(() => splitScriptRuns(children), [children]);

  return (
    <Text
      // Native text keeps a fallback font until it is remounted.
      key={String(areAllFontsLoaded)}
      allowFontScaling={false}
      {...textProps}
      style={[
        getHandwritingStyle(firstRun?.script ?? 'latin', font, multiplier),
        { color: resolveColor(color, colors) },
        style,
      ]}
    >
      {firstRun?.text}
      {otherRuns.map((run, index) => (
        <Text key={index} style={getHandwritingStyle(run.script, font, multiplier)}>
          {run.text}
        </Text>
      ))}
    </Text>
  );
}
