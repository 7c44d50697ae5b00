export const SCREENING_TOOLS = ['phq9', 'gad7', 'pss10', 'who5', 'cssrs'] as const;
export type ScreeningTool = (typeof SCREENING_TOOLS)[number];

/** The C-SSRS has tiers and no total. */
export type ScoredScreeningTool = Exclude<ScreeningTool, 'cssrs'>;

export type ScoreBandName =
  'minimal' | 'mild' | 'moderate' | 'moderately_severe' | 'severe' | 'low' | 'high' | 'adequate';

export type CssrsTier = 'none' | 'low' | 'moderate' | 'high';

/** Raw answers in item order, without reversal. Null is an item that was skipped or is not answered yet. */
export type ScreeningAnswers = readonly (number | null)[];

export interface ScreeningResult {
  tool: ScreeningTool;
  answers: ScreeningAnswers;
  /** Null for the C-SSRS. */
  score: number | null;
  band: ScoreBandName | CssrsTier;
}

export function isScreeningTool(value: unknown): value is ScreeningTool {
  return SCREENING_TOOLS.some((tool) => tool === value);
}
