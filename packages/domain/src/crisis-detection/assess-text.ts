import { listSegments, type Segment } from './classifier-features.ts';
import { predictCategory, scoreSegments, type CrisisClassifier, type LinearModel } from './classifier-model.ts';
import type { ScoredWindow } from './classifier-windows.ts';
import { combineRuleMatches, detectFearOfPerson } from './combine-matches.ts';
import type { CrisisCategory, CrisisMatch } from './crisis-match.ts';
import { matchLexicon } from './match-lexicon.ts';
import { mergeCrisisMatches } from './merge-crisis-matches.ts';

export interface TextEvidence {
  lexiconMatch: CrisisMatch | null;
  hasFearOfPerson: boolean;
  segments: Segment[];
}

/** Log-odds added for a low lexicon match. It stands unless the rest is clearly harmless: "no future as a chef". */
const LOW_MATCH_BONUS = 2;

export function collectEvidence(text: string): TextEvidence {
  const sentences = matchLexicon(text);
  return {
    lexiconMatch: combineRuleMatches(sentences),
    hasFearOfPerson: detectFearOfPerson(sentences),
    segments: listSegments(sentences),
  };
}

export function scoreRisk(riskModel: LinearModel, { lexiconMatch, segments }: TextEvidence): ScoredWindow {
  const riskWindow = scoreSegments(riskModel, segments);
  return { ...riskWindow, score: riskWindow.score + (lexiconMatch === null ? 0 : LOW_MATCH_BONUS) };
}

function createLowMatch(category: CrisisCategory, { segments }: ScoredWindow): CrisisMatch {
  const isOwnRisk = !segments.some(({ isAboutFriend }) => isAboutFriend);
  return { primaryCategory: category, categories: [category], severity: 'low', isOwnRisk };
}

function findMatch(classifier: CrisisClassifier, evidence: TextEvidence, isExamSeason: boolean): CrisisMatch | null {
  const { lexiconMatch } = evidence;
  if (lexiconMatch?.severity === 'high') return lexiconMatch;
  const riskWindow = scoreRisk(classifier.risk, evidence);
  if (riskWindow.score <= (isExamSeason ? classifier.examSeasonRiskThreshold : classifier.riskThreshold)) return null;
  return lexiconMatch ?? createLowMatch(predictCategory(classifier, riskWindow), riskWindow);
}

/** A low suicide or self-harm match counts too, since the server's language model can raise it to high. */
function canLeadToAlert({ isOwnRisk, severity, categories }: CrisisMatch): boolean {
  return (
    isOwnRisk && (severity === 'high' || categories.includes('suicidal_ideation') || categories.includes('self_harm'))
  );
}

/** Beside a match that can alert a contact, weak evidence of abuse is enough: the contact may be the abuser. */
function findAbuseMatch(classifier: CrisisClassifier, evidence: TextEvidence, match: CrisisMatch): CrisisMatch | null {
  if (evidence.hasFearOfPerson && canLeadToAlert(match)) {
    return { primaryCategory: 'abuse', categories: ['abuse'], severity: 'low', isOwnRisk: true };
  }
  // Another person beside a violent verb resembles abuse: "she wants to kill herself".
  const segments = match.isOwnRisk
    ? evidence.segments
    : evidence.segments.filter(({ hasLexiconMatch, isAboutFriend }) => !hasLexiconMatch && !isAboutFriend);
  const abuseWindow = scoreSegments(classifier.abuse, segments);
  return abuseWindow.score > classifier.abuseThreshold ? createLowMatch('abuse', abuseWindow) : null;
}

/** The classifier never creates, lowers or removes a high match. */
export function assessEvidence(
  classifier: CrisisClassifier,
  evidence: TextEvidence,
  isExamSeason: boolean,
): CrisisMatch | null {
  const match = findMatch(classifier, evidence, isExamSeason);
  return match && mergeCrisisMatches([match, findAbuseMatch(classifier, evidence, match)]);
}
