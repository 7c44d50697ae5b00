import type { CrisisCategory, CrisisMatch } from '../crisis-detection/crisis-match.ts';

const SCORE_THRESHOLD = 0.7;
const EXAM_SEASON_SCORE_THRESHOLD = 0.5;

/** A language model's estimate of the user's own current risk. */
export interface CrisisClassification {
  category: CrisisCategory | null;
  /** From 0 to 1. */
  score: number;
}

export function convertClassificationToMatch(
  { category, score }: CrisisClassification,
  { isExamSeason }: { isExamSeason: boolean },
): CrisisMatch | null {
  if (category === null || score < (isExamSeason ? EXAM_SEASON_SCORE_THRESHOLD : SCORE_THRESHOLD)) return null;
  const severity = category === 'suicidal_ideation' || category === 'self_harm' ? 'high' : 'low';
  return { primaryCategory: category, categories: [category], severity, isOwnRisk: true };
}

/** True when match is more urgent than knownMatch, or has a category that knownMatch lacks. */
export function hasAdditionalRisk(match: CrisisMatch, knownMatch: CrisisMatch | null): boolean {
  if (knownMatch === null || match.categories.some((category) => !knownMatch.categories.includes(category)))
    return true;
  if (match.severity !== knownMatch.severity) return match.severity === 'high';
  return match.isOwnRisk && !knownMatch.isOwnRisk;
}
