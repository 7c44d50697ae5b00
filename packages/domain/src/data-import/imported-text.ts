import type { RichTextMarkType, RichTextNode } from '../journal/index.ts';

/** Unifies line breaks, and removes other control characters, outer whitespace and a byte order mark. */
export function cleanText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n\t])\p{Cc}/gu, '')
    .trim();
}

/** Returns no node for empty text, which the editor's schema forbids. */
export function createTextNodes(text: string, markTypes: Iterable<RichTextMarkType>): RichTextNode[] {
  if (text === '') return [];
  const marks = [...new Set(markTypes)].map((type) => ({ type }));
  return [marks.length === 0 ? { type: 'text', text } : { type: 'text', text, marks }];
}

export function createParagraph(content: RichTextNode[]): RichTextNode {
  return content.length === 0 ? { type: 'paragraph' } : { type: 'paragraph', content };
}
