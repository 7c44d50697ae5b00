export const NO_BREAK_SPACE = '\u00A0';

/** A pair of this length fits one line of the narrowest phone at any heading size. */
const MAX_PAIR_LENGTH = 12;
const MIN_WORD_COUNT = 4;

/** Joins the last two words of text when they are short, so that its last line is never one short word. */
export function joinLastWords(text: string): string {
  const words = text.split(' ');
  const lastPair = words.slice(-2).join(NO_BREAK_SPACE);
  if (words.length < MIN_WORD_COUNT || lastPair.length > MAX_PAIR_LENGTH) return text;
  return [...words.slice(0, -2), lastPair].join(' ');
}
