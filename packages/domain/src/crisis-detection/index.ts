export * from './crisis-match.ts';
export { detectCrisis } from './detect-crisis.ts';
export { isExamSeason } from './exam-season.ts';
export { mergeCrisisMatches } from './merge-crisis-matches.ts';
export { normalizeTextForMatching } from './normalize-text.ts';
export { getChangedSentences } from './sentences.ts';
