import { convertDigitsToAscii } from '../text/index.ts';
import { getGraphemePrefix } from './grapheme-prefix.ts';

/** Latin accents, the nukta of four Indic scripts, and the emoji variation selector. */
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036f]|\u093c|\u09bc|\u0c3c|\u0cbc|\ufe0f/g;
const JOINER_AND_QUOTE_PATTERN = /[\p{Cf}'‘’"“”]/gu;
const TRAILING_PUNCTUATION_PATTERN = /[.,!?;:।]+$/;
const CHANDRABINDU = '\u0901';
const ANUSVARA = '\u0902';

const EXCERPT_WORD_COUNT = 32;
const EXCERPT_LEADING_WORD_COUNT = 4;
const EXCERPT_WORD_MAX_LENGTH = 120;

export interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

/** Removes the differences that depend on the keyboard. Indic vowel signs stay, because they distinguish words. */
export function normalizeSearchText(text: string): string {
  return convertDigitsToAscii(text.normalize('NFKD').toLowerCase())
    .replace(OPTIONAL_MARK_PATTERN, '')
    .replace(JOINER_AND_QUOTE_PATTERN, '')
    .replaceAll(CHANDRABINDU, ANUSVARA);
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/\s+/)
    .map((word) => word.replace(TRAILING_PUNCTUATION_PATTERN, '') || word)
    .filter((term) => term !== '');
}

const UNPUNCTUATED_LINE_END_PATTERN = /([^\s.!?।…,:;]) *\n/g;

/** Starts shortly before the first match. Whole words are marked, so that a highlight never splits a conjunct. */
export function createSearchExcerpt(text: string, terms: readonly string[]): ExcerptSegment[] {
  const singleLineText = text.trim().replace(UNPUNCTUATED_LINE_END_PATTERN, '$1 · ');
  const words = singleLineText.split(/\s+/).filter((word) => word !== '');
  const normalizedWords = terms.length === 0 ? [] : normalizeSearchText(words.join('\n')).split('\n');
  const matchFlags = normalizedWords.map((word) => terms.some((term) => word.includes(term)));
  const startIndex = Math.max(0, matchFlags.indexOf(true) - EXCERPT_LEADING_WORD_COUNT);
  const segments: ExcerptSegment[] = [];

  function appendText(segmentText: string, isMatch = false): void {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += segmentText;
    else segments.push({ text: segmentText, isMatch });
  }

  if (startIndex > 0) appendText('…');
  words.slice(startIndex, startIndex + EXCERPT_WORD_COUNT).forEach((word, index) => {
    if (index > 0) appendText(' ');
    appendText(getGraphemePrefix(word, EXCERPT_WORD_MAX_LENGTH), matchFlags[startIndex + index]);
  });
  if (startIndex + EXCERPT_WORD_COUNT < words.length) appendText('…');
  return segments;
}
