import type { CrisisSeverity } from '../crisis-detection/crisis-match.ts';
import { getScoreBand } from './score-bands.ts';
import { isScreeningItemAsked, SCREENING_FORMATS } from './screening-items.ts';
import {
  isScreeningTool,
  SCREENING_TOOLS,
  type ScoredScreeningTool,
  type ScreeningAnswers,
  type ScreeningResult,
  type ScreeningTool,
} from './screening-result.ts';
import { getCssrsTier, getScreeningSeverity } from './screening-risk.ts';

const PSS10_REVERSED_ITEM_NUMBERS = [4, 5, 7, 8];
const PSS10_MAX_ANSWER = 4;
const WHO5_PERCENTAGE_FACTOR = 4;

export interface ScreeningScore extends Pick<ScreeningResult, 'score' | 'band'> {
  crisisSeverity: CrisisSeverity | null;
}

/** The messages omit answer values, which are health data. */
function assertValidAnswers(tool: ScreeningTool, answers: ScreeningAnswers): void {
  const { itemCount, answerValues } = SCREENING_FORMATS[tool];
  if (answers.length !== itemCount) {
    throw new RangeError(`answers.length must be ${itemCount}, received ${answers.length}`);
  }
  for (const [itemIndex, answer] of answers.entries()) {
    const isAsked = isScreeningItemAsked(tool, answers, itemIndex);
    if (!isAsked && answer !== null) {
      throw new RangeError(`answers[${itemIndex}] must be null because the item is skipped`);
    }
    if (isAsked && (answer === null || !answerValues.includes(answer))) {
      throw new RangeError(`answers[${itemIndex}] must be an integer from 0 to ${Math.max(...answerValues)}`);
    }
  }
}

function scoreItem(tool: ScoredScreeningTool, itemIndex: number, answer: number): number {
  if (tool === 'pss10' && PSS10_REVERSED_ITEM_NUMBERS.includes(itemIndex + 1)) return PSS10_MAX_ANSWER - answer;
  return tool === 'who5' ? answer * WHO5_PERCENTAGE_FACTOR : answer;
}

/** Throws a RangeError when answers is incomplete, out of range or contradicts the C-SSRS skip logic. */
export function scoreScreening(tool: ScreeningTool, answers: ScreeningAnswers): ScreeningScore {
  if (!isScreeningTool(tool)) throw new RangeError(`tool must be one of ${SCREENING_TOOLS.join(', ')}`);
  assertValidAnswers(tool, answers);

  const crisisSeverity = getScreeningSeverity(tool, answers);
  if (tool === 'cssrs') return { score: null, band: getCssrsTier(answers), crisisSeverity };

  const score = answers
    .filter((answer) => answer !== null)
    .reduce((sum, answer, itemIndex) => sum + scoreItem(tool, itemIndex, answer), 0);
  return { score, band: getScoreBand(tool, score).name, crisisSeverity };
}

export function createScreeningResult(tool: ScreeningTool, answers: ScreeningAnswers): ScreeningResult {
  const { score, band } = scoreScreening(tool, answers);
  return { tool, answers, score, band };
}
