import { correctTypo } from './correct-typo.ts';
import { normalizeTextForMatching } from './normalize-text.ts';

export interface TokenizedSentence {
  words: string[];
  /** Indexes of the words that follow a comma, a dash, an ellipsis or a line break. */
  clauseStartIndexes: Set<number>;
}

// An ellipsis or a single line break often interrupts a sentence ("i want to... die"), so neither ends one.
const SENTENCE_BOUNDARY = /(?<=[!?।॥]|[^.]\.|\n\r?\n)(?![.!?\d])/;
const TOKEN = /[a-z]+|[\u0900-\u0963\u0966-\u0cff]+|\d+|[,;:\n—–]|\.\.| - |\p{Extended_Pictographic}/gu;
const CLAUSE_SEPARATORS = [',', ';', ':', '\n', '—', '–', '..', ' - '];

function tokenizeSentence(sentence: string): TokenizedSentence {
  const words: string[] = [];
  const clauseStartIndexes = new Set<number>();
  for (const token of sentence.match(TOKEN) ?? []) {
    if (CLAUSE_SEPARATORS.includes(token)) clauseStartIndexes.add(words.length);
    else words.push(correctTypo(token));
  }
  return { words, clauseStartIndexes };
}

/** Removes the periods of "i. want. to. die.", which add emphasis and end no sentence. */
function removeEmphasisPeriods(text: string): string {
  return text.replace(/\b(?:[a-z]{1,12}\. ?){3,}/g, (words) => words.replace(/\.(?= ?[a-z])/g, ' '));
}

export function tokenizeText(text: string): TokenizedSentence[] {
  return removeEmphasisPeriods(normalizeTextForMatching(text))
    .split(SENTENCE_BOUNDARY)
    .map(tokenizeSentence)
    .filter(({ words }) => words.length > 0);
}

function splitSentences(text: string): string[] {
  return text
    .split(/(?<=[!?।॥]|[^.]\.)\s|\n/)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}

function getComparisonKey(sentence: string): string {
  return tokenizeText(sentence)
    .flatMap(({ words }) => words)
    .join(' ');
}

/**
 * Returns the whole sentences of text that previousText lacks, joined for detectCrisis, or '' when there are none.
 * A sentence that moved, or changed only in case or punctuation, is unchanged. One more copy of a sentence is new.
 */
export function getChangedSentences(previousText: string, text: string): string {
  const remainingCounts = new Map<string, number>();
  for (const key of splitSentences(previousText).map(getComparisonKey)) {
    remainingCounts.set(key, (remainingCounts.get(key) ?? 0) + 1);
  }
  // An unchanged sentence leaves a blank line, so that no phrase matches across it.
  const lines = splitSentences(text).map((sentence) => {
    const key = getComparisonKey(sentence);
    const remainingCount = remainingCounts.get(key) ?? 0;
    remainingCounts.set(key, remainingCount - 1);
    return remainingCount > 0 ? '' : sentence;
  });
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
