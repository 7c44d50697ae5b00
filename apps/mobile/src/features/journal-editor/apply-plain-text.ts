import { getPlainText, type RichText, type RichTextNode } from '@wellness/domain';
import { normalizeRichText } from './normalize-rich-text';
import { joinLines, splitIntoLines, type RichTextLine } from './rich-text-lines';

const EMPTY_LINE: RichTextLine = { ancestors: [{ type: 'paragraph' }], textNodes: [] };

function isInsideSurrogatePair(text: string, offset: number): boolean {
  return /[\uDC00-\uDFFF]/.test(text.charAt(offset));
}

/** Returns the shortest range of previousText that must be replaced to give text. */
function findEdit(previousText: string, text: string) {
  let start = 0;
  while (start < text.length && previousText[start] === text[start]) start += 1;
  if (isInsideSurrogatePair(previousText, start)) start -= 1;

  const lengthChange = text.length - previousText.length;
  let end = previousText.length;
  while (Math.min(end, end + lengthChange) > start && previousText[end - 1] === text[end + lengthChange - 1]) end -= 1;
  if (isInsideSurrogatePair(previousText, end)) end += 1;
  return { start, end, insertedText: text.slice(start, end + lengthChange) };
}

/** Returns the line at offset in text, with its text nodes divided there. */
function splitLineAt(lines: readonly RichTextLine[], text: string, offset: number) {
  const precedingLines = text.slice(0, offset).split('\n');
  const lineIndex = precedingLines.length - 1;
  const { ancestors, textNodes } = lines[lineIndex] ?? EMPTY_LINE;
  const nodesBefore: RichTextNode[] = [];
  const nodesAfter: RichTextNode[] = [];
  let column = precedingLines.at(-1)?.length ?? 0;
  for (const node of textNodes) {
    const nodeText = getPlainText(node);
    if (column > 0) nodesBefore.push({ ...node, text: nodeText.slice(0, column) });
    if (column < nodeText.length) nodesAfter.push({ ...node, text: nodeText.slice(Math.max(0, column)) });
    column -= nodeText.length;
  }
  return { lineIndex, ancestors, nodesBefore, nodesAfter };
}

type LinePosition = ReturnType<typeof splitLineAt>;

/** A mark cannot be seen or switched off in a plain input, so it extends to the end of its word and no further. */
function getInsertionMarks({ nodesBefore, nodesAfter }: LinePosition, insertedText: string): RichTextNode['marks'] {
  const marksBefore = nodesBefore.at(-1)?.marks;
  if (!/\s/.test(insertedText)) return marksBefore;
  return marksBefore?.filter(({ type }) => nodesAfter[0]?.marks?.some((mark) => mark.type === type));
}

/** A new line is an item only inside a list. After the last item, it is a paragraph. */
function createNextAncestors({ ancestors, nodesAfter }: LinePosition, nextLine?: RichTextLine): RichTextNode[] {
  const listAncestors = ancestors.slice(0, -2);
  const isInsideList = listAncestors.length > 0 && (nodesAfter.length > 0 || nextLine?.ancestors[0] === ancestors[0]);
  return isInsideList ? [...listAncestors, { type: 'listItem' }, { type: 'paragraph' }] : [{ type: 'paragraph' }];
}

/** Returns body with text as its content. The characters outside the edit keep their marks and their list. */
export function applyPlainText(body: RichText, text: string): RichText {
  const previousText = getPlainText(body);
  const { start, end, insertedText } = findEdit(previousText, text.replace(/\r\n?/g, '\n'));
  const lines = body.content.flatMap((block) => splitIntoLines(block));
  const from = splitLineAt(lines, previousText, start);
  const to = splitLineAt(lines, previousText, end);
  const marks = start < end ? from.nodesAfter[0]?.marks : getInsertionMarks(from, insertedText);
  // When whole lines are deleted, the line that follows them keeps its own list.
  const firstAncestors = from.nodesBefore.length === 0 && to.nodesAfter.length > 0 ? to.ancestors : from.ancestors;
  const followingLines = lines.slice(to.lineIndex + 1);

  const editedLines = insertedText.split('\n').map((lineText, index): RichTextLine => ({
    ancestors: index === 0 ? firstAncestors : createNextAncestors(to, followingLines[0]),
    textNodes: [{ type: 'text', text: lineText, marks }],
  }));
  editedLines[0]?.textNodes.unshift(...from.nodesBefore);
  editedLines.at(-1)?.textNodes.push(...to.nodesAfter);
  const content = joinLines([...lines.slice(0, from.lineIndex), ...editedLines, ...followingLines]);
  return normalizeRichText({ type: 'doc', content });
}
