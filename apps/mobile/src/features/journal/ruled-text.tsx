import { getTextBlockText, type HandwritingFont, type TextBlock } from '@wellness/domain';
import { memo } from 'react';
import { Platform, StyleSheet, Text, View, type TextStyle } from 'react-native';
import { paperColors } from '../../ui/colors';
import { getHandwritingStyle, HANDWRITING_LINE_HEIGHT, splitScriptRuns } from '../../ui/handwriting';
import { HandwritingText } from '../../ui/handwriting-text';
import { useTheme } from '../../ui/theme';
import { getBaselineShift, ITALIC_INK_COLOR } from './paper-ruling';

const LIST_INDENT = 22;
const MAX_INDENT_COUNT = 4;

interface RuledTextProps {
  block: TextBlock;
  font: HandwritingFont;
}

/** Is a whole number of lines high, with every baseline just above a rule. */
export const RuledText = memo(function RuledText({ block, font }: RuledTextProps) {
  const { fontScale } = useTheme();
  const script = splitScriptRuns(getTextBlockText(block))[0]?.script ?? 'latin';
  const markerStyle = {
    top: getBaselineShift(font) * fontScale,
    minWidth: LIST_INDENT * fontScale,
    marginLeft: Math.min(block.listDepth - 1, MAX_INDENT_COUNT) * LIST_INDENT,
  };

  return (
    <View style={[styles.block, { minHeight: HANDWRITING_LINE_HEIGHT * fontScale }]}>
      {block.listDepth > 0 && (
        <HandwritingText font={font} style={[styles.marker, markerStyle, block.listMarker === '•' && markStyles.bold]}>
          {block.listMarker ?? ''}
        </HandwritingText>
      )}
      <Text
        testID="ruled-text"
        allowFontScaling={false}
        style={[
          styles.text,
          getHandwritingStyle(script, font, fontScale),
          { top: getBaselineShift(script === 'latin' ? font : script) * fontScale },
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

const markStyles = StyleSheet.create({
  // Each face has one weight. iOS synthesizes no other, so it draws each stroke twice.
  bold: Platform.select<TextStyle>({
    ios: { textShadowColor: paperColors.text, textShadowOffset: { width: 0.8, height: 0 }, textShadowRadius: 0 },
    default: { fontWeight: 'bold' },
  }),
  italic: { fontStyle: 'italic', color: ITALIC_INK_COLOR },
  underline: { textDecorationLine: 'underline' },
  highlight: { backgroundColor: '#F8B63080' },
});
