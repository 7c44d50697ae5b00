import type { Script } from '@wellness/domain';
import { Children, use, type ReactNode, type Ref } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type HostInstance,
  type TextProps as NativeTextProps,
} from 'react-native';
import { ChangeAnnouncer } from './announce';
import { resolveColor, type Color } from './colors';
import { useAreAllFontsLoaded } from './fonts';
import { listScripts, splitScriptRuns } from './handwriting';
import { HeadingRefContext } from './heading-focus';
import { ContentHiddenContext } from './screen-visibility';
import { useTheme } from './theme';
import {
  FONT_FAMILIES,
  getLatinStyleInKannada,
  getStyleForMarathiDevice,
  getTypeStyle,
  type FontWeight,
  type TextVariant,
  type TypeStyle,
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
  ref?: Ref<HostInstance>;
}

function ScriptRuns({ text, getStyle }: { text: string; getStyle: (script: Script) => TypeStyle }) {
  // Native text keeps a fallback font until it is remounted.
  const areAllFontsLoaded = useAreAllFontsLoaded();
  return splitScriptRuns(text).map((run, index) => (
    <NativeText key={`${areAllFontsLoaded}/${index}`} style={getStyle(run.script)}>
      {run.text}
    </NativeText>
  ));
}

/** Text in an Indic script other than the active one, such as a name or a message, gets that script's font. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  script,
  maxScale,
  style,
  children,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  const textScript = script ?? theme.script;
  const isHeading = textProps.role === 'heading';
  const headingRef = isHeading && !use(ContentHiddenContext) ? use(HeadingRefContext) : undefined;
  const liveRegion = textProps['aria-live'];

  function getScriptStyle(runScript: Script): TypeStyle {
    if (runScript === 'latin' && textScript === 'kannada') return getLatinStyleInKannada(getScriptStyle('kannada'));
    const typeStyle = getTypeStyle(variant, runScript, theme.fontScale, maxScale);
    if (weight) return { ...typeStyle, fontFamily: FONT_FAMILIES[runScript][weight] };
    return theme.isMarathiDevice ? getStyleForMarathiDevice(typeStyle) : typeStyle;
  }

  function renderChild(child: ReactNode): ReactNode {
    if (typeof child !== 'string') return child;
    const coveredScripts: Script[] = textScript === 'kannada' ? [textScript] : [textScript, 'latin'];
    const isCovered = listScripts(child).every((childScript) => coveredScripts.includes(childScript));
    return isCovered ? child : <ScriptRuns text={child} getStyle={getScriptStyle} />;
  }

  return (
    <NativeText
      ref={headingRef}
      allowFontScaling={false}
      // Both strategies avoid a last line of one word.
      lineBreakStrategyIOS="standard"
      textBreakStrategy={isHeading || align === 'center' ? 'balanced' : 'highQuality'}
      // React Native maps aria-live on View, but not on Text.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      {...textProps}
      style={[
        styles.text,
        getScriptStyle(textScript),
        { color: resolveColor(color, theme.colors), textAlign: align },
        style,
      ]}
    >
      {Children.map(children, renderChild)}
      {liveRegion && Platform.OS === 'ios' && typeof children === 'string' && (
        <ChangeAnnouncer message={liveRegion === 'off' ? null : children} />
      )}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // The default digits of Young Serif are old-style.
  text: { fontVariant: ['lining-nums'], minWidth: 0, maxWidth: '100%' },
});
