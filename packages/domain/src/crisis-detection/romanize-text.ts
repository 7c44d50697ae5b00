// The Unicode blocks of the Indic scripts share one layout, so one table of block offsets serves all five.
const BLOCK_SIZE = 0x80;
const DEVANAGARI_BLOCK = 0x900;
const BENGALI_BLOCK = 0x980;
const NUKTA_OFFSET = 0x3c;

// prettier-ignore
const LATIN_BY_OFFSET = [
  '', 'n', 'n', '', '', 'a', 'a', 'i', 'i', 'u', 'u', 'ri', 'l', 'e', 'e', 'e',
  'ai', 'o', 'o', 'o', 'au', 'k', 'kh', 'g', 'gh', 'n', 'ch', 'ch', 'j', 'jh', 'n', 't',
  'th', 'd', 'dh', 'n', 't', 'th', 'd', 'dh', 'n', 'n', 'p', 'ph', 'b', 'bh', 'm', 'y',
  'r', 'r', 'l', 'l', 'l', 'v', 'sh', 'sh', 's', 'h', '', '', '', '', 'aa', 'i',
  'i', 'u', 'u', 'ri', 'ri', 'a', 'e', 'e', 'ai', 'o', 'o', 'o', 'au',
];
const DIGIT_ZERO_OFFSET = 0x66;

const isNasalSign = (offset: number): boolean => offset === 0x01 || offset === 0x02;
const isConsonant = (offset: number): boolean => offset >= 0x15 && offset <= 0x39;
const isVowelSignOrVirama = (offset: number): boolean => offset >= 0x3e && offset <= 0x4d;
const isDigit = (offset: number): boolean => offset >= DIGIT_ZERO_OFFSET && offset <= DIGIT_ZERO_OFFSET + 9;

const RESPELLINGS: [pattern: RegExp, replacement: string][] = [
  // Marathi: the nasal sign of "मरायचंय" marks a vowel.
  [/\u0902(?=य)/g, ''],
  // Tamil: a word may end in the first consonant of the next word.
  [/(?<!\u0bcd)[கசதப]\u0bcd$/g, ''],
  // Bengali: these letters sound different from their counterparts in the other scripts.
  [/(?<!\u09cd)য(?!\u09bc)/g, 'জ'],
  [/[ডঢ]\u09bc/g, 'র'],
  [/ক্ষ/g, 'খ'],
  [/অ/g, 'ও'],
  [/ৎ/g, 'ত্'],
  [/\u0981/g, ''],
];

function respellAsPronounced(word: string): string {
  return RESPELLINGS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);
}

function getInherentVowel(block: number, isWordEnd: boolean): string {
  if (block === BENGALI_BLOCK) return isWordEnd ? '' : 'o';
  return block === DEVANAGARI_BLOCK && isWordEnd ? '' : 'a';
}

function romanizeWord(word: string): string {
  const block = word.charCodeAt(0) - (word.charCodeAt(0) % BLOCK_SIZE);
  const offsets = [...word]
    .map((letter) => letter.charCodeAt(0) % BLOCK_SIZE)
    .filter((offset) => offset !== NUKTA_OFFSET);
  const latinLetters = offsets.map((offset, index) => {
    const nextOffset = offsets[index + 1];
    const isWordEnd = nextOffset === undefined;
    if (isDigit(offset)) return String(offset - DIGIT_ZERO_OFFSET);
    if (isNasalSign(offset) && isWordEnd) return block === DEVANAGARI_BLOCK ? '' : 'm';
    const hasInherentVowel = isConsonant(offset) && (isWordEnd || !isVowelSignOrVirama(nextOffset));
    return (LATIN_BY_OFFSET[offset] ?? '') + (hasInherentVowel ? getInherentVowel(block, isWordEnd) : '');
  });
  return latinLetters.join('');
}

/** Rewrites Devanagari, Bengali, Tamil, Telugu and Kannada words roughly as people type them in Latin letters. */
export function romanizeText(text: string): string {
  return text.replace(/[\u0900-\u0cff]+/g, (word) => romanizeWord(respellAsPronounced(word)));
}
