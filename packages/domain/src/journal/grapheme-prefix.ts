import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Returns the whole grapheme clusters that fit in maxLength code units. Only a longer first cluster is cut. */
export function getGraphemePrefix(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const graphemes = [...splitGraphemes(text.slice(0, maxLength + 2))];
  let prefix = '';
  for (const grapheme of graphemes) {
    if (prefix.length + grapheme.length > maxLength) break;
    prefix += grapheme;
  }
  return prefix === '' ? text.slice(0, maxLength) : prefix;
}
