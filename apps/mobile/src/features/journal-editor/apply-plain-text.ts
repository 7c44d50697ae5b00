import { createRichText, getPlainText, type RichText, type RichTextNode } from '@wellness/domain';

function listLines(block: RichTextNode): string[] {
  return getPlainText(block).split('\n');
}

/** Returns body with text as its content. The unchanged blocks before and after an edit keep their formatting. */
export function applyPlainText(body: RichText, text: string): RichText {
  const lines = text.split(/\r\n?|\n/);
  let startIndex = 0;
  let endIndex = lines.length;

  function hasLinesAt(blockLines: string[], lineIndex: number): boolean {
    const isInRange = blockLines.length <= endIndex - startIndex;
    return isInRange && blockLines.every((line, offset) => line === lines[lineIndex + offset]);
  }

  const leadingBlocks: RichTextNode[] = [];
  for (const block of body.content) {
    const blockLines = listLines(block);
    if (!hasLinesAt(blockLines, startIndex)) break;
    leadingBlocks.push(block);
    startIndex += blockLines.length;
  }

  const trailingBlocks: RichTextNode[] = [];
  for (const block of body.content.slice(leadingBlocks.length).reverse()) {
    const blockLines = listLines(block);
    if (!hasLinesAt(blockLines, endIndex - blockLines.length)) break;
    trailingBlocks.push(block);
    endIndex -= blockLines.length;
  }

  const editedBlocks = lines.slice(startIndex, endIndex).flatMap((line) => createRichText(line).content);
  return { type: 'doc', content: [...leadingBlocks, ...editedBlocks, ...trailingBlocks.reverse()] };
}
