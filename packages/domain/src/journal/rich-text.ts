export const RICH_TEXT_MARK_TYPES = ['bold', 'italic', 'underline', 'highlight'] as const;
export type RichTextMarkType = (typeof RICH_TEXT_MARK_TYPES)[number];

export const RICH_TEXT_NODE_TYPES = [
  'paragraph',
  'bulletList',
  'orderedList',
  'listItem',
  'hardBreak',
  'text',
] as const;

/** The subset of the editor's ProseMirror JSON that is stored. */
export interface RichTextNode {
  type: (typeof RICH_TEXT_NODE_TYPES)[number];
  text?: string;
  marks?: { type: RichTextMarkType }[];
  content?: RichTextNode[];
}

export interface RichText {
  type: 'doc';
  content: RichTextNode[];
}

/** Creates one paragraph per line. */
export function createRichText(text: string): RichText {
  const content = text.split(/\r\n?|\n/).map((line): RichTextNode => {
    return line === '' ? { type: 'paragraph' } : { type: 'paragraph', content: [{ type: 'text', text: line }] };
  });
  return { type: 'doc', content };
}

/** Returns one line per paragraph. */
export function getPlainText(node: RichText | RichTextNode): string {
  if (node.type === 'text') return node.text ?? '';
  if (node.type === 'hardBreak') return '\n';
  return (node.content ?? []).map(getPlainText).join(node.type === 'paragraph' ? '' : '\n');
}
