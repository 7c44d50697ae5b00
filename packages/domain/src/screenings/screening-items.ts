import type { ScreeningAnswers, ScreeningTool } from './screening-result.ts';

interface ScreeningFormat {
  itemCount: number;
  /** In the order of the published form. */
  answerValues: readonly number[];
}

export const CSSRS_YES = 1;

export const SCREENING_FORMATS: Record<ScreeningTool, ScreeningFormat> = {
  phq9: { itemCount: 9, answerValues: [0, 1, 2, 3] },
  gad7: { itemCount: 7, answerValues: [0, 1, 2, 3] },
  pss10: { itemCount: 10, answerValues: [0, 1, 2, 3, 4] },
  who5: { itemCount: 5, answerValues: [5, 4, 3, 2, 1, 0] },
  // Items 1 to 6, then the three-month question.
  cssrs: { itemCount: 7, answerValues: [CSSRS_YES, 0] },
};

/** By item index: items 3 to 5 need a yes on item 2, and the three-month question needs a yes on item 6. */
const CSSRS_PREREQUISITE_INDEXES: Partial<Record<number, number>> = { 2: 1, 3: 1, 4: 1, 6: 5 };

export function isScreeningItemAsked(tool: ScreeningTool, answers: ScreeningAnswers, itemIndex: number): boolean {
  const prerequisiteIndex = tool === 'cssrs' ? CSSRS_PREREQUISITE_INDEXES[itemIndex] : undefined;
  return prerequisiteIndex === undefined || answers[prerequisiteIndex] === CSSRS_YES;
}

export function listAskedItemIndexes(tool: ScreeningTool, answers: ScreeningAnswers): number[] {
  return [...answers.keys()].filter((itemIndex) => isScreeningItemAsked(tool, answers, itemIndex));
}

export function createEmptyScreeningAnswers(tool: ScreeningTool): ScreeningAnswers {
  return Array.from({ length: SCREENING_FORMATS[tool].itemCount }, () => null);
}

/** Also clears the answers of items that the new answer skips. */
export function setScreeningAnswer(
  tool: ScreeningTool,
  answers: ScreeningAnswers,
  itemIndex: number,
  answer: number,
): ScreeningAnswers {
  const changedAnswers = answers.map((value, index) => (index === itemIndex ? answer : value));
  return changedAnswers.map((value, index) => (isScreeningItemAsked(tool, changedAnswers, index) ? value : null));
}
