import type { CrisisMatch } from './crisis-match.ts';
import { matchLexicon } from './match-lexicon.ts';
import { mergeCrisisMatches } from './merge-crisis-matches.ts';
import { parseText } from './parse-text.ts';

export function detectCrisis(text: string, _options: { isExamSeason: boolean }): CrisisMatch | null {
  return mergeCrisisMatches(parseText(text).flatMap(matchLexicon));
}
