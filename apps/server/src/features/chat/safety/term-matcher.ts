import { convertDigitsToAscii, normalizeTextForMatching } from '@wellness/domain';
import { buildTermIndex, filterTermIndex, isCandidateMatch, listCandidates, type TermIndex } from './term-index.ts';
import { ENGLISH_LISTS, INDIAN_LANGUAGE_LISTS } from './term-sources.ts';

export type TermListName = keyof typeof ENGLISH_LISTS;
export type TermMatcher = (listName: TermListName) => boolean;

export interface MatchedText {
  text: string;
  /** The normalized words, between "^" and "$". */
  words: string[];
  /** Returns, for each word, the lists with a term that starts at it. */
  getListNamesByWord: () => string[][];
  hasTerm: TermMatcher;
}

/** Maps common spellings of an Indian-language word to one: "theek" and "tik", "ज़हर" and "जहर". */
function foldIndianSpelling(text: string): string {
  return text
    .replace(/\u093c|\u09bc|\u0981/g, '')
    .replace(/\u0901/g, '\u0902')
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/([bdgjkt])h/g, '$1')
    .replace(/([a-z])\1+/g, '$1');
}

type TermIndexes = Record<'english' | 'indian', TermIndex>;

const ALL_INDEXES: TermIndexes = {
  english: buildTermIndex([{ lists: ENGLISH_LISTS, englishLists: ENGLISH_LISTS, foldSpelling: (text) => text }]),
  indian: buildTermIndex(
    INDIAN_LANGUAGE_LISTS.map((lists) => ({ lists, englishLists: ENGLISH_LISTS, foldSpelling: foldIndianSpelling })),
  ),
};

/** Matching with the returned indexes is faster, and finds no list outside listNames. */
export function selectTermIndexes(listNames: TermListName[]): TermIndexes {
  return {
    english: filterTermIndex(ALL_INDEXES.english, listNames),
    indian: filterTermIndex(ALL_INDEXES.indian, listNames),
  };
}

/** Finds the terms of all seven languages. Punctuation is ignored, so a term also matches across sentences. */
export function matchTerms(text: string, indexes: TermIndexes = ALL_INDEXES): MatchedText {
  const textWithSeparateUnits = convertDigitsToAscii(text).replace(/\b(\d+)(?=\p{L})/gu, '$1 ');
  const words = ['^', ...(normalizeTextForMatching(textWithSeparateUnits).match(/[\p{L}\p{M}\d]+/gu) ?? []), '$'];
  const candidates = [
    ...listCandidates(indexes.english, words),
    ...listCandidates(indexes.indian, foldIndianSpelling(words.join(' ')).split(' ')),
  ];
  const candidatesByList = Map.groupBy(candidates, ({ listName }) => listName);
  return {
    text,
    words,
    hasTerm: (listName) => candidatesByList.get(listName)?.some(isCandidateMatch) ?? false,
    getListNamesByWord() {
      const listNamesByWord = words.map((): string[] => []);
      for (const { wordIndex, listName } of candidates.filter(isCandidateMatch)) {
        listNamesByWord[wordIndex]?.push(listName);
      }
      return listNamesByWord;
    },
  };
}

/** Returns a function that tells whether text holds a term of a list. It reads text on its first call. */
export function createTermMatcher(text: string, indexes?: TermIndexes): TermMatcher {
  let matchedText: MatchedText | undefined;
  return (listName) => (matchedText ??= matchTerms(text, indexes)).hasTerm(listName);
}
