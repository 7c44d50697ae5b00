import type { RichTextNode } from '@wellness/domain';

/** One line of a document's plain text. */
export interface RichTextLine {
  /** From the top-level block down to the paragraph. Lines of one block share its node. */
  ancestors: RichTextNode[];
  textNodes: RichTextNode[];
}

export function splitIntoLines(node: RichTextNode, outerNodes: RichTextNode[] = []): RichTextLine[] {
  const ancestors = [...outerNodes, node];
  const children = node.content ?? [];
  if (node.type !== 'paragraph') return children.flatMap((child) => splitIntoLines(child, ancestors));

  const lines: RichTextLine[] = [{ ancestors, textNodes: [] }];
  for (const child of children) {
    if (child.type === 'hardBreak') lines.push({ ancestors, textNodes: [] });
    else lines.at(-1)?.textNodes.push(child);
  }
  return lines;
}

function groupByAncestor(lines: readonly RichTextLine[], depth: number) {
  const groups: { ancestor: RichTextNode; lines: RichTextLine[] }[] = [];
  for (const line of lines) {
    const ancestor = line.ancestors[depth];
    if (ancestor && ancestor !== groups.at(-1)?.ancestor) groups.push({ ancestor, lines: [] });
    groups.at(-1)?.lines.push(line);
  }
  return groups;
}

/** The editor requires an item to start with a paragraph, so the items of a leading list move up one level. */
function createListItems([firstBlock, ...otherBlocks]: RichTextNode[]): RichTextNode[] {
  if (firstBlock === undefined) return [];
  if (firstBlock.type === 'paragraph') return [{ type: 'listItem', content: [firstBlock, ...otherBlocks] }];
  return [...(firstBlock.content ?? []), ...createListItems(otherBlocks)];
}

/** The inverse of splitIntoLines. */
export function joinLines(allLines: readonly RichTextLine[], depth = 0): RichTextNode[] {
  return groupByAncestor(allLines, depth).flatMap(({ ancestor: { type }, lines }): RichTextNode[] => {
    if (type === 'listItem') return createListItems(joinLines(lines, depth + 1));
    if (type !== 'paragraph') return [{ type, content: joinLines(lines, depth + 1) }];
    const hardBreak: RichTextNode = { type: 'hardBreak' };
    return [{ type, content: lines.flatMap(({ textNodes }) => [hardBreak, ...textNodes]).slice(1) }];
  });
}
