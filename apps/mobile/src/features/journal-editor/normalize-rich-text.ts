import { RICH_TEXT_MARK_TYPES, type RichText, type RichTextNode } from '@wellness/domain';
import type { EditorNode } from '../../ports/journal-editor-ports';

/** The server's limit. */
const MAX_LIST_DEPTH = 12;

/** The server refuses text that contains U+0000. */
export function removeNullCharacters(text: string): string {
  return text.replaceAll('\0', '');
}

function isInlineNode({ type }: EditorNode): boolean {
  return type === 'text' || type === 'hardBreak';
}

function listInlineNodes(node: EditorNode): RichTextNode[] {
  if (node.type === 'hardBreak') return [{ type: 'hardBreak' }];
  if (node.type !== 'text') return (node.content ?? []).flatMap(listInlineNodes);

  const text = removeNullCharacters(node.text ?? '');
  if (text === '') return [];
  const markTypes = RICH_TEXT_MARK_TYPES.filter((type) => node.marks?.some((mark) => mark.type === type));
  return [{ type: 'text', text, ...(markTypes.length > 0 && { marks: markTypes.map((type) => ({ type })) }) }];
}

function createParagraph(node: EditorNode): RichTextNode {
  const content: RichTextNode[] = [];
  for (const inlineNode of listInlineNodes(node)) {
    const previousNode = content.at(-1);
    const hasSameMarks = JSON.stringify(previousNode?.marks) === JSON.stringify(inlineNode.marks);
    if (previousNode?.text && inlineNode.text && hasSameMarks) previousNode.text += inlineNode.text;
    else content.push(inlineNode);
  }
  return content.length === 0 ? { type: 'paragraph' } : { type: 'paragraph', content };
}

/** The editor requires an item to start with a paragraph. */
function createListItem(node: EditorNode, listDepth: number): RichTextNode {
  const blocks = listBlocks(node, listDepth);
  return { type: 'listItem', content: blocks[0]?.type === 'paragraph' ? blocks : [{ type: 'paragraph' }, ...blocks] };
}

function listBlocks(node: EditorNode, listDepth: number): RichTextNode[] {
  const { type, content = [] } = node;
  if (type === 'paragraph' || isInlineNode(node) || content.some(isInlineNode)) return [createParagraph(node)];
  if ((type === 'bulletList' || type === 'orderedList') && content.length > 0 && listDepth < MAX_LIST_DEPTH) {
    return [{ type, content: content.map((item) => createListItem(item, listDepth + 1)) }];
  }
  return content.flatMap((child) => listBlocks(child, listDepth));
}

/**
 * Reduces the editor's JSON to the stored schema and keeps all of its text. The result is canonical, so documents
 * that look the same have the same JSON.
 */
export function normalizeRichText(root: EditorNode): RichText {
  const content = listBlocks(root, 0);
  return { type: 'doc', content: content.length > 0 ? content : [{ type: 'paragraph' }] };
}
