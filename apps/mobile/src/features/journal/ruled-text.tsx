import { getTextBlockText, type HandwritingFont, type Script, type TextBlock } from '@wellness/domain';
import { memo } from 'react';
import { Platform, StyleSheet, Text, View, type TextStyle } from 'react-native';
import { paperColors } from '../../ui/colors';
import { getHandwritingStyle, HANDWRITING_LINE_HEIGHT, splitScriptRuns } from '../../ui/handwriting';
import { HandwritingText } from '../../ui/handwriting-text';
import { useTheme } from '../../ui/theme';
import { RULE_POSITION } from './paper-ruling';

const LIST_INDENT = 22;
const MAX_INDENT_COUNT = 4;
const RULED_BASELINE = HANDWRITING_LINE_HEIGHT * RULE_POSITION - 1;

/** Where each face has its baseline when it is centered in a line of 32, from its ascent and descent. */
const BASELINE_BY_FACE: Record<HandwritingFont | Exclude<Script, 'latin'>, number> = {
  quick: 24,
  neat: 21,
  pen: 23.5,
  marker: 22,
  devanagari: 21,
  tamil: 21.5,
  telugu: 22.5,
  kannada: 22.5,
  bengali: 21.5,
};

interface RuledTextProps {
  block: TextBlock;
  font: HandwritingFont;
}

/** Is a whole number of lines high, with every baseline just above a rule. */
export const RuledText = memo(function RuledText({ block, font }: RuledTextProps) {
  const { textScale, fontScale } = useTheme();
  const script = splitScriptRuns(getTextBlockText(block))[0]?.script ?? 'latin';
  const getBaselineStyle = (face: keyof typeof BASELINE_BY_FACE) => ({
    top: (RULED_BASELINE - BASELINE_BY_FACE[face]) * fontScale,
  });
  const markerStyle = {
    minWidth: LIST_INDENT * fontScale,
    marginLeft: Math.min(block.listDepth - 1, MAX_INDENT_COUNT) * LIST_INDENT,
  };

  return (
    <View style={[styles.block, { minHeight: HANDWRITING_LINE_HEIGHT * fontScale }]}>
      {block.listDepth > 0 && (
        <HandwritingText font={font} style={[styles.marker, markerStyle, getBaselineStyle(font)]}>
          {block.listMarker ?? ''}
        </HandwritingText>
      )}
      <Text
        testID="ruled-text"
        style={[
          styles.text,
          getHandwritingStyle(script, font, textScale),
          getBaselineStyle(script === 'latin' ? font : script),
        ]}
      >
        {block.spans.map(({ text, marks }, index) => (
          <HandwritingText key={index} font={font} style={marks.map((mark) => markStyles[mark])}>
            {text}
          </HandwritingText>
        ))}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  block: { flexDirection: 'row', alignItems: 'flex-start' },
  marker: { paddingRight: 4 },
  text: { flex: 1 },
});

// Each face has one style. iOS synthesizes no bold or italic, so it gets a doubled stroke and a second ink.
const markStyles = StyleSheet.create({
  bold: Platform.select<TextStyle>({
    ios: { textShadowColor: paperColors.text, textShadowOffset: { width: 0.8, height: 0 }, textShadowRadius: 0 },
    default: { fontWeight: 'bold' },
  }),
  italic: Platform.select<TextStyle>({ ios: { color: '#6B2447' }, default: { fontStyle: 'italic' } }),
  underline: { textDecorationLine: 'underline' },
  highlight: { backgroundColor: '#F8B63080' },
});
