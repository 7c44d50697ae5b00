import type { RichTextMarkType, RichTextNode } from '../journal/index.ts';
import { cleanText, createParagraph, createTextNodes } from './imported-text.ts';

const MARK_BY_TAG_NAME: Record<string, RichTextMarkType> = {
  b: 'bold',
  strong: 'bold',
  i: 'italic',
  em: 'italic',
  u: 'underline',
};

const CHARACTER_BY_ENTITY: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
  '&#39;': "'",
  '&nbsp;': ' ',
};

const INLINE_TAG_PATTERN = /(<\/?(?:b|strong|i|em|u|s|strike)>|<\/?(?:span|font)(?: \w+=[^<>]{1,200})?>)/i;

function decodeEntities(text: string): string {
  return text.replace(/&#?\w{2,4};/g, (entity) => CHARACTER_BY_ENTITY[entity] ?? entity);
}

/** Converts only the tags that Daylio's editor writes, so text such as "<3" stays. */
export function convertDaylioNote(html: string): RichTextNode[] {
  const text = cleanText(
    html
      .replace(/<li>/gi, '\n• ')
      .replace(/<br ?\/?>|<\/(?:p|div|ul|ol)>/gi, '\n')
      .replace(/<(?:p|div|ul|ol|\/li)>/gi, ''),
  );
  if (text === '') return [];
  const openMarks = new Set<RichTextMarkType>();

  function convertToken(token: string): RichTextNode[] {
    if (!INLINE_TAG_PATTERN.test(token)) return createTextNodes(decodeEntities(token), openMarks);
    const mark = MARK_BY_TAG_NAME[token.replace(/[</>]/g, '').toLowerCase()];
    if (mark && token.startsWith('</')) openMarks.delete(mark);
    else if (mark) openMarks.add(mark);
    return [];
  }

  return text.split('\n').map((line) => createParagraph(line.split(INLINE_TAG_PATTERN).flatMap(convertToken)));
}
