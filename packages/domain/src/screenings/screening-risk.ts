import type { CrisisSeverity } from '../crisis-detection/crisis-match.ts';
import { CSSRS_YES } from './screening-items.ts';
import type { CssrsTier, ScreeningAnswers, ScreeningTool } from './screening-result.ts';

const PHQ9_SELF_HARM_ITEM_INDEX = 8;
const CSSRS_METHOD_ITEM_INDEX = 2;

export function hasRiskItems(tool: ScreeningTool): tool is 'phq9' | 'cssrs' {
  return tool === 'phq9' || tool === 'cssrs';
}

/** Needs only one answer, so help can be shown before the questionnaire is complete. */
export function getAnswerSeverity(
  tool: ScreeningTool,
  itemIndex: number,
  answer: number | null,
): CrisisSeverity | null {
  if (!hasRiskItems(tool) || answer === null || answer === 0) return null;
  if (tool === 'phq9') return itemIndex === PHQ9_SELF_HARM_ITEM_INDEX ? 'high' : null;
  return itemIndex < CSSRS_METHOD_ITEM_INDEX ? 'low' : 'high';
}

export function getScreeningSeverity(tool: ScreeningTool, answers: ScreeningAnswers): CrisisSeverity | null {
  const severities = answers.map((answer, itemIndex) => getAnswerSeverity(tool, itemIndex, answer));
  if (severities.includes('high')) return 'high';
  return severities.includes('low') ? 'low' : null;
}

/** The published triage tier. It selects the advice, and its name is never shown to the user. */
export function getCssrsTier(answers: ScreeningAnswers): CssrsTier {
  const [hasWish, hasThoughts, hasMethod, hasIntent, hasPlan, hasBehavior, hasRecentBehavior] = answers.map(
    (answer) => answer === CSSRS_YES,
  );
  if (hasIntent || hasPlan || hasRecentBehavior) return 'high';
  if (hasMethod || hasBehavior) return 'moderate';
  return hasWish || hasThoughts ? 'low' : 'none';
}
