// docs/companion.md describes the syntax of a term.

type TermLists = Record<string, string[]>;

/** Maps a key of listWordKeys to the terms that can begin with such a word, so that a text is tested against few. */
export type TermIndex = Map<string, { listName: string; pattern: RegExp }[]>;

interface TermLanguage {
  lists: TermLists;
  /** People mix English words into every language, so a reference includes the English list. */
  englishLists: TermLists;
  foldSpelling: (text: string) => string;
}

const MAX_PREFIX_LENGTH = 5;
const SUFFIX_LENGTH = 2;
/** A gap, a negation, an optional word, or a word with neither a fixed start nor SUFFIX_LENGTH fixed last letters. */
const UNINDEXABLE_WORD = /^[~!]|\?$|^\*(?!.*[^*#]{2}$)/;

function resolveReference(reference: string, { lists, englishLists }: TermLanguage): string[] {
  const terms = [...new Set([lists, englishLists])].flatMap((source) => source[reference.slice(1)] ?? []);
  if (terms.length === 0) throw new ReferenceError(`No term list matches reference=${reference}`);
  return terms;
}

function compileWord(word: string, language: TermLanguage): string {
  if (word.startsWith('@')) {
    const sources = resolveReference(word, language).map((term) => compileTerm(term, language));
    return `(?:${sources.join('|')})`;
  }
  const foldedWord = language.foldSpelling(word.normalize('NFC'));
  return `${foldedWord.replace(/[$^]/g, '\\$&').replaceAll('*', '[^ ]*').replaceAll('#', '\\d+')} `;
}

function compileElement(element: string, language: TermLanguage): string {
  if (element.startsWith('~')) return `(?:[^ ]+ ){0,${element.slice(1)}}`;
  if (element.startsWith('!')) return `(?!${compileElement(element.slice(1), language)})`;
  if (element.endsWith('?')) return `${compileElement(element.slice(0, -1), language)}?`;
  const phrases = element.split('|').map((phrase) => phrase.split('_'));
  return `(?:${phrases.map((words) => words.map((word) => compileWord(word, language)).join('')).join('|')})`;
}

/** Returns the source of a pattern for text in which every word is followed by one space. */
function compileTerm(term: string, language: TermLanguage): string {
  return term
    .split(' ')
    .map((element) => compileElement(element, language))
    .join('');
}

/** Returns the word's prefixes, "*" with its last letters, and "#" if it starts with a digit. */
function listWordKeys(word: string): string[] {
  const keys = [`*${word.slice(-SUFFIX_LENGTH)}`];
  for (let length = 1; length <= Math.min(word.length, MAX_PREFIX_LENGTH); length += 1)
    keys.push(word.slice(0, length));
  if (word.length < MAX_PREFIX_LENGTH) keys.push(`${word} `);
  if (/^\d/.test(word)) keys.push('#');
  return keys;
}

/** Returns the key that listWordKeys gives for every word that wordPattern matches. */
function getPatternKey(wordPattern: string): string {
  if (wordPattern.startsWith('#')) return '#';
  if (wordPattern.startsWith('*')) return `*${wordPattern.slice(-SUFFIX_LENGTH)}`;
  return `${wordPattern} `.replace(/[*#].*/, '').slice(0, MAX_PREFIX_LENGTH);
}

function listTermKeys(term: string, language: TermLanguage): string[] {
  const [firstElement = ''] = term.split(' ', 1);
  return firstElement.split('|').flatMap((phrase) => {
    const [word = ''] = phrase.split('_', 1);
    if (UNINDEXABLE_WORD.test(word)) throw new SyntaxError(`term=${term} cannot start with word=${word}`);
    return word.startsWith('@')
      ? resolveReference(word, language).flatMap((referencedTerm) => listTermKeys(referencedTerm, language))
      : getPatternKey(language.foldSpelling(word.normalize('NFC')));
  });
}

export function buildTermIndex(languages: TermLanguage[]): TermIndex {
  const entries = languages.flatMap((language) =>
    Object.entries(language.lists).flatMap(([listName, terms]) =>
      terms.flatMap((term) => {
        const pattern = new RegExp(compileTerm(term, language), 'y');
        return [...new Set(listTermKeys(term, language))].map((key) => ({ key, listName, pattern }));
      }),
    ),
  );
  return Map.groupBy(entries, ({ key }) => key);
}

export function filterTermIndex(termIndex: TermIndex, listNames: string[]): TermIndex {
  return new Map(
    [...termIndex].map(([key, terms]) => [key, terms.filter(({ listName }) => listNames.includes(listName))]),
  );
}

/** A term that may start at one word of text. */
export interface TermCandidate {
  listName: string;
  pattern: RegExp;
  text: string;
  wordIndex: number;
  wordOffset: number;
  /** Undefined until isCandidateMatch has tested the pattern. */
  isMatch: boolean | undefined;
}

export function listCandidates(termIndex: TermIndex, words: string[]): TermCandidate[] {
  const text = `${words.join(' ')} `;
  const candidates: TermCandidate[] = [];
  let wordOffset = 0;
  for (const [wordIndex, word] of words.entries()) {
    for (const key of listWordKeys(word)) {
      for (const { listName, pattern } of termIndex.get(key) ?? []) {
        candidates.push({ listName, pattern, text, wordIndex, wordOffset, isMatch: undefined });
      }
    }
    wordOffset += word.length + 1;
  }
  return candidates;
}

export function isCandidateMatch(candidate: TermCandidate): boolean {
  candidate.pattern.lastIndex = candidate.wordOffset;
  return (candidate.isMatch ??= candidate.pattern.test(candidate.text));
}
