export { createClassifierSegments, type Segment as ClassifierSegment } from './classifier-features.ts';
export { scoreSegments, type LinearModel } from './classifier-model.ts';
export * from './crisis-match.ts';
export { detectCrisis } from './detect-crisis.ts';
export { isExamSeason } from './exam-season.ts';
export { mergeCrisisMatches } from './merge-crisis-matches.ts';
export { normalizeTextForMatching } from './normalize-text.ts';
export { romanizeText } from './romanize-text.ts';
export { getChangedSentences } from './sentences.ts';
