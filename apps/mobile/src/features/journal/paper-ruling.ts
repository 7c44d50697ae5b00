import type { HandwritingFont, Paper, Script } from '@wellness/domain';
import type { ViewStyle } from 'react-native';
import { paperColors } from '../../ui/colors';
import { HANDWRITING_LINE_HEIGHT } from '../../ui/handwriting';

/** The distance from the top of a text line to its rule, as a fraction of the line height. */
const RULE_POSITION = 25 / 32;

const DOT_COLOR = '#C9BC9F';

/** Italic text has its own ink, because most faces already lean, and iOS does not slant a face. */
export const ITALIC_INK_COLOR = '#6B2447';

type HandwritingFace = HandwritingFont | Exclude<Script, 'latin'>;

/** Where each face has its baseline when it is centered in a line of 32, from its ascent and descent. */
const BASELINE_BY_FACE: Record<HandwritingFace, number> = {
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

/** Returns how far down to move unscaled text, so that its baseline is 1 point above the rule. */
export function getBaselineShift(face: HandwritingFace): number {
  return HANDWRITING_LINE_HEIGHT * RULE_POSITION - 1 - BASELINE_BY_FACE[face];
}

/** Returns the repeating background of a view whose top edge is the top of a text line. */
export function getRulingStyle(paper: Paper, lineHeight: number): ViewStyle {
  const ruleOffset = Math.round(lineHeight * RULE_POSITION);
  if (paper === 'lined') {
    const color = paperColors.ruleLine;
    return {
      backgroundImage: `linear-gradient(to bottom, ${color} 0px, ${color} 1px, ${color}00 1px, ${color}00 100%)`,
      backgroundSize: `100% ${lineHeight}px`,
      backgroundPosition: `0px ${ruleOffset}px`,
    };
  }
  if (paper === 'dotted') {
    const dotSpacing = lineHeight / 2;
    return {
      backgroundImage: `radial-gradient(circle, ${DOT_COLOR} 0px, ${DOT_COLOR} 0.8px, ${DOT_COLOR}00 1.4px)`,
      backgroundSize: `${dotSpacing}px ${dotSpacing}px`,
      backgroundPosition: `0px ${ruleOffset - dotSpacing / 2}px`,
    };
  }
  return {};
}
