import { LEXICON_SOURCES } from './lexicon-sources.ts';
import type { Span } from './lexicon-types.ts';

/** A native script counts as this many marker words. */
const SCRIPT_SCORE = 3;
/** A language with this score is present whatever the others score, as in a sentence that mixes two. */
const CERTAIN_SCORE = 3;

/**
 * Returns the languages whose matches count in a sentence. Folded words collide across languages (English "today"
 * and a Tamil verb), so an Indian language needs its script or words of its marker class. A tie keeps all languages.
 */
export function identifyLanguages(text: string, spans: readonly Span[]): Set<string> {
  const findSpans = (className: string): Span[] => spans.filter(({ symbol }) => symbol.wordClass?.name === className);
  const englishIndexes = new Set(findSpans('notMarker').map(({ start }) => start));
  const markerSpans = findSpans('marker').filter(({ start }) => !englishIndexes.has(start));
  const languages = new Set(['en']);
  const scores = new Map<string, number>();
  for (const { language, script } of LEXICON_SOURCES) {
    if (script === undefined) {
      if (spans.some(({ symbol }) => symbol.rule?.language === language)) languages.add(language);
    } else {
      const markerCount = markerSpans.filter(({ symbol }) => symbol.wordClass?.language === language).length;
      scores.set(language, markerCount + (script.test(text) ? SCRIPT_SCORE : 0));
    }
  }
  const requiredScore = Math.min(CERTAIN_SCORE, Math.max(1, ...scores.values()));
  scores.forEach((score, language) => {
    if (score >= requiredScore) languages.add(language);
  });
  return languages;
}
