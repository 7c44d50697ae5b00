import type { CrisisMatch } from './crisis-match.ts';
import type { MatchedSentence, RuleMatch } from './match-lexicon.ts';
import { mergeCrisisMatches } from './merge-crisis-matches.ts';

/** In a longer text, two warning signs are often about different things. */
const SHORT_TEXT_MAX_WORD_COUNT = 60;

const COMBINED_SIGNS_MATCH: CrisisMatch = {
  primaryCategory: 'suicidal_ideation',
  categories: ['suicidal_ideation'],
  severity: 'high',
  isOwnRisk: true,
};

interface WarningSign extends RuleMatch {
  sentenceIndex: number;
}

function listWarningSigns(sentences: readonly MatchedSentence[]): WarningSign[] {
  return sentences.flatMap(({ ruleMatches, supportingMatches }, sentenceIndex) =>
    [...ruleMatches, ...supportingMatches]
      .filter(({ rule, crisisMatch, isCurrent }) => rule.warningSign && crisisMatch?.isOwnRisk && isCurrent)
      .map((match) => ({ ...match, sentenceIndex })),
  );
}

/** Independent signs are of different kinds and share no word. */
function areSignsIndependent(first: WarningSign, second: WarningSign): boolean {
  const hasOverlap =
    first.sentenceIndex === second.sentenceIndex && first.start < second.end && second.start < first.end;
  return first.rule.warningSign !== second.rule.warningSign && !hasOverlap;
}

/** A move or a graduation explains both the goodbyes and the things given away. */
function hasReasonToPrepare({ spansByStart }: MatchedSentence): boolean {
  return spansByStart.flat().some(({ symbol }) => symbol.wordClass?.name === 'reasonToPrepare');
}

function hasTwoWarningSigns(sentences: readonly MatchedSentence[]): boolean {
  const wordCount = sentences.reduce((sum, { words }) => sum + words.length, 0);
  if (wordCount > SHORT_TEXT_MAX_WORD_COUNT) return false;
  const signs = listWarningSigns(sentences);
  const hasPair = signs.some(
    (first) => !first.rule.needsOtherMatch && signs.some((second) => areSignsIndependent(first, second)),
  );
  return hasPair && !sentences.some(hasReasonToPrepare);
}

export function combineRuleMatches(sentences: readonly MatchedSentence[]): CrisisMatch | null {
  const matches = sentences.flatMap(({ ruleMatches }) => ruleMatches.map(({ crisisMatch }) => crisisMatch));
  return mergeCrisisMatches(hasTwoWarningSigns(sentences) ? [...matches, COMBINED_SIGNS_MATCH] : matches);
}

/** True when the writer fears a person or their home, or does not feel safe with them. */
export function detectFearOfPerson(sentences: readonly MatchedSentence[]): boolean {
  return sentences.some(({ supportingMatches }) =>
    supportingMatches.some(({ crisisMatch }) => crisisMatch?.primaryCategory === 'abuse'),
  );
}
