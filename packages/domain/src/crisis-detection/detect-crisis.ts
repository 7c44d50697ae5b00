import { assessEvidence, collectEvidence } from './assess-text.ts';
import { CRISIS_CLASSIFIER } from './classifier.generated.ts';
import type { CrisisMatch } from './crisis-match.ts';

/**
 * Checks text in all supported languages at once, in time linear in its length. Returns null when it finds no risk.
 * The first call compiles the lexicons; a call with '' does that ahead of time.
 */
export function detectCrisis(text: string, { isExamSeason }: { isExamSeason: boolean }): CrisisMatch | null {
  return assessEvidence(CRISIS_CLASSIFIER, collectEvidence(text), isExamSeason);
}
