import { convertDigitsToAscii, normalizeTextForMatching } from '@wellness/domain';
import bengali from './terms/bn.json' with { type: 'json' };
import englishMessages from './terms/en-messages.json' with { type: 'json' };
import englishReplies from './terms/en-replies.json' with { type: 'json' };
import hindi from './terms/hi.json' with { type: 'json' };
import kannada from './terms/kn.json' with { type: 'json' };
import marathi from './terms/mr.json' with { type: 'json' };
import tamil from './terms/ta.json' with { type: 'json' };
import telugu from './terms/te.json' with { type: 'json' };

// docs/companion.md describes the syntax of a term.

const ENGLISH_TERMS = { ...englishMessages, ...englishReplies };

export type TermListName = keyof typeof ENGLISH_TERMS;
export type TermMatcher = (listName: TermListName) => boolean;
type TermLists = Record<string, string[]>;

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

/** Compiles each list to a pattern for text in which every word is followed by one space. */
function compileTermLists(lists: TermLists, foldSpelling: (text: string) => string): Map<string, RegExp> {
  function compileAlternative(alternative: string): string {
    if (alternative.includes('_')) return alternative.split('_').map(compileAlternative).join('');
    if (!alternative.startsWith('@')) {
      const word = foldSpelling(alternative.normalize('NFC'));
      return `${word.replace(/[$^]/g, '\\$&').replaceAll('*', '[^ ]*').replaceAll('#', '\\d+')} `;
    }
    // People mix English words into every language, so a reference includes the English list.
    const terms = [...new Set<TermLists>([lists, ENGLISH_TERMS])].flatMap(
      (source) => source[alternative.slice(1)] ?? [],
    );
    if (terms.length === 0) throw new ReferenceError(`No term list matches reference=${alternative}`);
    return compileTerms(terms);
  }

  function compileElement(element: string): string {
    if (element.startsWith('~')) return `(?:[^ ]+ ){0,${element.slice(1)}}`;
    if (element.startsWith('!')) return `(?!${compileElement(element.slice(1))})`;
    const alternatives = element.replace(/\?$/, '').split('|');
    return `(?:${alternatives.map(compileAlternative).join('|')})${element.endsWith('?') ? '?' : ''}`;
  }

  function compileTerms(terms: string[]): string {
    return `(?:${terms.map((term) => term.split(' ').map(compileElement).join('')).join('|')})`;
  }

  return new Map(Object.entries(lists).map(([name, terms]) => [name, new RegExp(` ${compileTerms(terms)}`)]));
}

const ENGLISH_PATTERNS = compileTermLists(ENGLISH_TERMS, (text) => text);
const INDIAN_PATTERNS = [hindi, marathi, bengali, tamil, telugu, kannada].map((lists) =>
  compileTermLists(lists, foldIndianSpelling),
);

/**
 * Returns a function that tells whether text holds a term of a list, in any of the seven languages.
 * Punctuation is ignored, so a term also matches across a sentence boundary.
 */
export function createTermMatcher(text: string): TermMatcher {
  const textWithSeparateUnits = convertDigitsToAscii(text).replace(/\b(\d+)(?=\p{L})/gu, '$1 ');
  const words = normalizeTextForMatching(textWithSeparateUnits).match(/[\p{L}\p{M}\d]+/gu) ?? [];
  const wordText = ` ^ ${words.join(' ')} $ `;
  const foldedText = foldIndianSpelling(wordText);
  // Several rules name the same list.
  const resultByList: Partial<Record<TermListName, boolean>> = {};
  return (listName) =>
    (resultByList[listName] ??=
      ENGLISH_PATTERNS.get(listName)?.test(wordText) === true ||
      INDIAN_PATTERNS.some((patterns) => patterns.get(listName)?.test(foldedText)));
}
