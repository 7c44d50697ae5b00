import type { RichText, RichTextMarkType, RichTextNode } from '../journal/index.ts';
import { createParagraph, createTextNodes } from './imported-text.ts';

const MARKS_BY_DELIMITER: Record<string, RichTextMarkType[]> = {
  '***': ['bold', 'italic'],
  '**': ['bold'],
  __: ['bold'],
  '*': ['italic'],
  _: ['italic'],
  '==': ['highlight'],
};

// Every repetition is bounded, so that an unclosed delimiter cannot make parsing quadratic.
const ESCAPE_PATTERN = /\\([!-/:-@[-`{-~])/g;
const CODE_PATTERN = /`([^`]{1,1000})`/;
const LINK_PATTERN = /!?\[([^\]]{0,300})\]\(([^)\s]{1,1000})\)/;
const EMPHASIS_PATTERN = /(\*{1,3}|==|\b_{1,2})(?=[^\s*_=])((?:\\.|[^\\]){1,1000}?)\1/;
const INLINE_PATTERN = new RegExp(
  [EMPHASIS_PATTERN, ESCAPE_PATTERN, CODE_PATTERN, LINK_PATTERN].map(({ source }) => source).join('|'),
  'g',
);

const LIST_ITEM_PATTERN = /^\s*(?:([-*+])|\d{1,3}\.) +/;
const HEADING_PATTERN = /^#{1,6} +/;

function formatLink(label: string, url: string): string {
  const parts = [label, url].map((text) => text.replace(ESCAPE_PATTERN, '$1'));
  return [...new Set(parts)].filter(Boolean).join(' ');
}

function convertInlineText(text: string, marks: RichTextMarkType[]): RichTextNode[] {
  const nodes: RichTextNode[] = [];
  let plainText = '';
  let offset = 0;
  for (const match of text.matchAll(INLINE_PATTERN)) {
    const [source, delimiter, innerText = '', escapedCharacter, code, label = '', url = ''] = match;
    plainText += text.slice(offset, match.index);
    offset = match.index + source.length;
    if (delimiter === undefined) {
      plainText += escapedCharacter ?? code ?? formatLink(label, url);
    } else {
      const innerMarks = [...marks, ...(MARKS_BY_DELIMITER[delimiter] ?? [])];
      nodes.push(...createTextNodes(plainText, marks), ...convertInlineText(innerText, innerMarks));
      plainText = '';
    }
  }
  return [...nodes, ...createTextNodes(plainText + text.slice(offset), marks)];
}

function convertLine(line: string): RichTextNode {
  if (HEADING_PATTERN.test(line))
    return createParagraph(convertInlineText(line.replace(HEADING_PATTERN, ''), ['bold']));
  if (line.startsWith('> ')) return createParagraph(convertInlineText(line.slice(2), ['italic']));
  return createParagraph(convertInlineText(line.replace(/^\[ \] /, '☐ ').replace(/^\[x\] /i, '☑ '), []));
}

function appendLine(blocks: RichTextNode[], line: string): void {
  const marker = LIST_ITEM_PATTERN.exec(line);
  if (marker === null) {
    blocks.push(convertLine(line));
    return;
  }
  const type = marker[1] === undefined ? 'orderedList' : 'bulletList';
  const item: RichTextNode = { type: 'listItem', content: [convertLine(line.slice(marker[0].length))] };
  const lastBlock = blocks.at(-1);
  if (lastBlock?.type === type) lastBlock.content?.push(item);
  else blocks.push({ type, content: [item] });
}

/** A heading becomes bold, a quotation italic, a link its label and address, and a nested list a flat one. */
export function convertMarkdown(markdown: string): RichText {
  const blocks: RichTextNode[] = [];
  let isInCodeBlock = false;
  for (const line of markdown.split('\n')) {
    if (/^```\w*\s*$/.test(line)) isInCodeBlock = !isInCodeBlock;
    else if (isInCodeBlock) blocks.push(createParagraph(createTextNodes(line, [])));
    else appendLine(blocks, line);
  }
  return { type: 'doc', content: blocks };
}
