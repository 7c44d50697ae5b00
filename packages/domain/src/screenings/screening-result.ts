export const SCREENING_TOOLS = ['phq9', 'gad7', 'pss10', 'who5', 'cssrs'] as const;
export type ScreeningTool = (typeof SCREENING_TOOLS)[number];

export interface ScreeningResult {
  tool: ScreeningTool;
  /** Null for a skipped item. */
  answers: (number | null)[];
  score: number;
  band: string;
}
