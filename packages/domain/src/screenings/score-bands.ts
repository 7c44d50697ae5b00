import type { ScoreBandName, ScoredScreeningTool } from './screening-result.ts';

/** Both bounds are inclusive. */
export interface ScoreBand {
  name: ScoreBandName;
  minScore: number;
  maxScore: number;
}

export const SCORE_BANDS: Record<ScoredScreeningTool, readonly ScoreBand[]> = {
  phq9: [
    { name: 'minimal', minScore: 0, maxScore: 4 },
    { name: 'mild', minScore: 5, maxScore: 9 },
    { name: 'moderate', minScore: 10, maxScore: 14 },
    { name: 'moderately_severe', minScore: 15, maxScore: 19 },
    { name: 'severe', minScore: 20, maxScore: 27 },
  ],
  gad7: [
    { name: 'minimal', minScore: 0, maxScore: 4 },
    { name: 'mild', minScore: 5, maxScore: 9 },
    { name: 'moderate', minScore: 10, maxScore: 14 },
    { name: 'severe', minScore: 15, maxScore: 21 },
  ],
  pss10: [
    { name: 'low', minScore: 0, maxScore: 13 },
    { name: 'moderate', minScore: 14, maxScore: 26 },
    { name: 'high', minScore: 27, maxScore: 40 },
  ],
  who5: [
    { name: 'low', minScore: 0, maxScore: 50 },
    { name: 'adequate', minScore: 51, maxScore: 100 },
  ],
};

export function getScoreBand(tool: ScoredScreeningTool, score: number): ScoreBand {
  const band = SCORE_BANDS[tool].find(({ minScore, maxScore }) => score >= minScore && score <= maxScore);
  if (band === undefined) throw new RangeError(`score is outside the range of tool=${tool}`);
  return band;
}

export function getMaxScreeningScore(tool: ScoredScreeningTool): number {
  return Math.max(...SCORE_BANDS[tool].map(({ maxScore }) => maxScore));
}
