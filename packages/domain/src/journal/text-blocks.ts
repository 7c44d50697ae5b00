import { getGraphemePrefix } from './grapheme-prefix.ts';
import { getPlainText, type RichText, type RichTextMarkType, type RichTextNode } from './rich-text.ts';

/** In UTF-16 code units. A native text view lays out all of its text at once, which blocks a frame when it is long. */
const TEXT_BLOCK_MAX_LENGTH = 2000;

/** In order of preference: up to the last sentence end or line break, then up to the last whitespace. */
const BLOCK_PATTERNS = [/^[^]*(?:[.!?।॥]\s|\n)/, /^[^]*\s/];

interface TextSpan {
  text: string;
  marks: RichTextMarkType[];
}

export interface TextBlock {
  spans: TextSpan[];
  /** 0 outside a list. */
  listDepth: number;
  /** The bullet or number, on the first block of a list item. */
  listMarker: string | null;
}

function getFirstBlockLength(text: string): number {
  if (text.length <= TEXT_BLOCK_MAX_LENGTH) return text.length;
  const candidate = text.slice(0, TEXT_BLOCK_MAX_LENGTH);
  const match = BLOCK_PATTERNS.map((pattern) => pattern.exec(candidate)?.[0]).find(Boolean);
  return (match ?? getGraphemePrefix(text, TEXT_BLOCK_MAX_LENGTH)).length;
}

function splitSpans(spans: readonly TextSpan[]): TextSpan[][] {
  const paragraphText = spans.map(({ text }) => text).join('');
  let group: TextSpan[] = [];
  const groups = [group];
  let offset = 0;
  let blockEnd = getFirstBlockLength(paragraphText);
  for (const { text, marks } of spans) {
    const spanEnd = offset + text.length;
    while (offset < spanEnd) {
      if (offset === blockEnd) {
        group = [];
        groups.push(group);
        blockEnd += getFirstBlockLength(paragraphText.slice(offset));
      }
      const end = Math.min(spanEnd, blockEnd);
      group.push({ text: paragraphText.slice(offset, end), marks });
      offset = end;
    }
  }
  return groups;
}

function listParagraphBlocks(inlineNodes: readonly RichTextNode[], listDepth: number): TextBlock[] {
  const spans = inlineNodes.map((node) => ({
    text: getPlainText(node),
    marks: (node.marks ?? []).map(({ type }) => type),
  }));
  return splitSpans(spans).map((blockSpans) => ({ spans: blockSpans, listDepth, listMarker: null }));
}

function listItemBlocks(item: RichTextNode, listDepth: number, listMarker: string): TextBlock[] {
  const [firstBlock = { spans: [], listDepth }, ...otherBlocks] = listNodeBlocks(item, listDepth);
  return [{ ...firstBlock, listMarker }, ...otherBlocks];
}

function listNodeBlocks(node: RichTextNode, listDepth: number): TextBlock[] {
  const children = node.content ?? [];
  switch (node.type) {
    case 'paragraph':
      return listParagraphBlocks(children, listDepth);
    case 'text':
    case 'hardBreak':
      return listParagraphBlocks([node], listDepth);
    case 'listItem':
      return children.flatMap((child) => listNodeBlocks(child, listDepth));
    case 'bulletList':
      return children.flatMap((item) => listItemBlocks(item, listDepth + 1, '•'));
    case 'orderedList':
      return children.flatMap((item, index) => listItemBlocks(item, listDepth + 1, `${index + 1}.`));
  }
}

/** Flattens richText into the rows of a virtualized list. A long paragraph becomes several blocks. */
export function listTextBlocks(richText: RichText): TextBlock[] {
  return richText.content.flatMap((node) => listNodeBlocks(node, 0));
}

export function getTextBlockText({ spans }: TextBlock): string {
  return spans.map(({ text }) => text).join('');
}
