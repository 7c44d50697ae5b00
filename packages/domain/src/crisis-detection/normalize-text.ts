const INVISIBLE_OR_ACCENT = /[\u00ad\u0300-\u036f\u200b-\u200f\u2060\ufe00-\ufe0f\ufeff]/g;
// Unicode normalization sorts a run of combining marks in quadratic time.
const EXCESS_COMBINING_MARKS = /(\p{M}{30})\p{M}+/gu;
const APOSTROPHE = /['`´‘’ʼ]/g;
const SPACED_LETTERS = /\b[a-z]([ .\-_/])[a-z](?:\1[a-z]){1,20}\b/g;
const LATIN_WORD_WITH_SYMBOLS = /[a-z0-9$](?:[a-z0-9$@]|[!*#]{1,5}(?=[a-z])){0,200}/g;
const SUBSTITUTED_LETTER = /[$@]|!(?=[a-z]{1,2}$|[cd])|^[035](?=[a-z]{4}|nd)|(?<=[a-z][013457]?)[013457]/g;

// prettier-ignore
const LETTER_BY_SYMBOL: Record<string, string> = {
  '0': 'o', '1': 'i', '3': 'e', '4': 'a', '5': 's', '7': 't', '$': 's', '@': 'a', '!': 'i', 'ł': 'l', 'ß': 'ss',
};

/** Words that people mask to pass content filters, as in "k*ll". */
// prettier-ignore
const MASKED_WORDS = [
  'kill', 'killed', 'killing', 'die', 'dead', 'death', 'suicide', 'suicidal', 'myself', 'cut', 'cutting', 'harm',
  'harming', 'hang', 'overdose', 'pills', 'rape', 'raped', 'abuse', 'abused', 'molested', 'nudes', 'sex', 'sexually',
];

function getLetterForSymbol(symbol: string): string {
  return LETTER_BY_SYMBOL[symbol] ?? symbol;
}

function restoreWord(word: string): string {
  if (/^(?:[a-z]+|[$\d]+)$/.test(word)) return word;
  const letters = word.replace(SUBSTITUTED_LETTER, getLetterForSymbol);
  const isMaskOf = (candidate: string): boolean =>
    candidate.length === letters.length &&
    [...letters].every((letter, index) => '*#!'.includes(letter) || letter === candidate[index]);
  return MASKED_WORDS.find(isMaskOf) ?? letters;
}

/** Lowercases text and removes Latin accents, apostrophes and invisible characters. */
export function normalizeLetters(text: string): string {
  return text
    .replace(APOSTROPHE, '')
    .replace(INVISIBLE_OR_ACCENT, '')
    .replace(EXCESS_COMBINING_MARKS, '$1')
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE_OR_ACCENT, '')
    .normalize('NFC')
    .replace(/[łß]/g, getLetterForSymbol);
}

/**
 * Applies normalizeLetters and restores filter-evading spellings ("k1ll", "k*ll", "k i l l").
 * The result is for matching only: it is not fit to display.
 */
export function normalizeTextForMatching(text: string): string {
  return normalizeLetters(text)
    .replace(SPACED_LETTERS, (letters, separator: string) => letters.replaceAll(separator, ''))
    .replace(LATIN_WORD_WITH_SYMBOLS, restoreWord);
}
