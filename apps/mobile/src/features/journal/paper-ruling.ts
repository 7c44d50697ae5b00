import type { Paper } from '@wellness/domain';
import type { ViewStyle } from 'react-native';
import { paperColors } from '../../ui/colors';

/** The distance from the top of a text line to its rule, as a fraction of the line height. */
export const RULE_POSITION = 25 / 32;

const DOT_COLOR = '#C9BC9F';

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
