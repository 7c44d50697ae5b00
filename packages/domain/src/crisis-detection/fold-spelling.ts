export const SPELLING_SCHEMES = ['european', 'hindiMarathi', 'bengali', 'tamil', 'teluguKannada'] as const;
export type SpellingScheme = (typeof SPELLING_SCHEMES)[number];

type Replacement = readonly [pattern: RegExp, replacement: string];

const REPEATED_LETTERS: Replacement = [/([a-z])\1+/g, '$1'];
const INDIAN_REPLACEMENTS: Replacement[] = [
  [/([eo])\1{2,20}\b/g, '$1'],
  [/ee+/g, 'i'],
  [/oo+/g, 'u'],
  [/w/g, 'v'],
  [/f/g, 'p'],
  [/n(?=[bp])/g, 'm'],
  [/([bcdgjkpstz])h+/g, '$1'],
  REPEATED_LETTERS,
];
// In a lookahead, "*" is the end of a lexicon stem, where a consonant may follow.
const UNSTRESSED_A: Replacement = [/a(?=[b-df-hj-np-tv-z*])(?<=[aeiou][b-df-hj-np-tv-z]{1,3}a)/g, ''];

const REPLACEMENTS_BY_SCHEME: Record<SpellingScheme, Replacement[]> = {
  // Every number above 17 folds to 99: patterns tell only a minor's age from a large count.
  european: [REPEATED_LETTERS, [/\b(?!1[0-7]\b)\d{2,}/g, '99']],
  hindiMarathi: [
    // Keeps "maar" (hit) apart from "mar" (die).
    [/maar(?<![a-z]maar)/g, 'mAr'],
    ...INDIAN_REPLACEMENTS,
    [/z/g, 'j'],
    [/q/g, 'k'],
    [/([ai])y(?=e)/g, '$1'],
    [/ai(?=c)/g, 'ay'],
    [/([b-df-hj-np-tv-z])a(?=[b-df-hj-np-tv-z*])/g, '$1'],
    REPEATED_LETTERS,
  ],
  bengali: [
    ...INDIAN_REPLACEMENTS,
    [/z/g, 'j'],
    [/o?v|oy?(?=a)/g, 'b'],
    [/c/g, 's'],
    [/([b-df-hj-np-tv-z])o/g, '$1'],
    REPEATED_LETTERS,
  ],
  tamil: [
    ...INDIAN_REPLACEMENTS,
    [/z/g, 'l'],
    [/[gh]/g, 'k'],
    [/d/g, 't'],
    [/b/g, 'p'],
    [/[cj]/g, 's'],
    UNSTRESSED_A,
    REPEATED_LETTERS,
  ],
  teluguKannada: [
    ...INDIAN_REPLACEMENTS,
    [/z/g, 'j'],
    [/m(?=s)/g, 'n'],
    [/([drst])[iu](?=k)(?<=[a-z]{4})/g, '$1'],
    UNSTRESSED_A,
    REPEATED_LETTERS,
  ],
};

/**
 * Maps the spellings of a word to one key: "chahta", "chaahata" and the romanized "चाहता" fold alike.
 * Separators are kept, so romanizedText may be a sentence or a lexicon pattern.
 */
export function foldSpelling(romanizedText: string, scheme: SpellingScheme): string {
  return REPLACEMENTS_BY_SCHEME[scheme].reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    romanizedText,
  );
}
