import { countGraphemes as countGraphemeClusters } from 'unicode-segmenter/grapheme';

/** The length that every text limit uses, on the phone and on the server. Hermes has no Intl.Segmenter. */
export function countGraphemes(text: string): number {
  return countGraphemeClusters(text);
}
