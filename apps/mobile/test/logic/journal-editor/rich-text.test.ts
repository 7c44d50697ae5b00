import { getPlainText } from '@wellness/domain';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { richTextSchema } from '../../../../server/src/features/sync/record-schemas/rich-text-schema.ts';
import { applyPlainText } from '../../../src/features/journal-editor/apply-plain-text';
import { normalizeRichText } from '../../../src/features/journal-editor/normalize-rich-text';

const createNode = (type, ...content) => ({ type, content });
const createText = (text, ...types) => ({
  type: 'text',
  text,
  ...(types.length > 0 && { marks: types.map((type) => ({ type })) }),
});
const createParagraph = (text, ...markTypes) => createNode('paragraph', createText(text, ...markTypes));
const joinText = (node) => node.text ?? (node.content ?? []).map(joinText).join('');

const { root: documentArbitrary } = fc.letrec((tie) => ({
  text: fc.record({
    type: fc.constant('text'),
    text: fc.string(),
    marks: fc.array(fc.record({ type: fc.constantFrom('bold', 'link', 'highlight'), attrs: fc.constant({}) })),
  }),
  parent: fc.record({
    type: fc.constantFrom('paragraph', 'heading', 'table', 'bulletList', 'orderedList', 'listItem'),
    attrs: fc.constant({ level: 1 }),
    content: fc.array(fc.oneof({ maxDepth: 4 }, tie('text'), tie('parent')), { maxLength: 4 }),
  }),
  root: fc.array(tie('parent'), { maxLength: 4 }).map((content) => createNode('doc', ...content)),
}));

describe('normalizeRichText', () => {
  it('keeps all text of any document', () => {
    const hasSameText = (root) => joinText(normalizeRichText(root)) === joinText(root);
    fc.assert(fc.property(documentArbitrary, hasSameText), { seed: 1 });
  });

  it('turns any document into one that the server accepts', () => {
    const isAccepted = (root) => richTextSchema.validate(normalizeRichText(root)).error === undefined;
    fc.assert(fc.property(documentArbitrary, isAccepted), { seed: 1 });
  });

  it('flattens lists that are nested deeper than the server accepts', () => {
    let node = createParagraph('deep');
    for (let depth = 0; depth < 30; depth += 1) node = createNode('bulletList', createNode('listItem', node));
    expect(richTextSchema.validate(normalizeRichText(createNode('doc', node))).error).toBeUndefined();
  });

  it('merges a pasted link into the text around it', () => {
    const root = createNode('doc', createNode('heading', createText('see '), createText('this', 'link')));
    expect(normalizeRichText(root)).toEqual(createNode('doc', createParagraph('see this')));
  });
});

describe('applyPlainText', () => {
  const list = createNode('bulletList', ...['a', 'b'].map((text) => createNode('listItem', createParagraph(text))));
  const body = createNode('doc', createParagraph('a', 'bold'), createParagraph('b', 'italic'), list);

  it('keeps the formatting of the blocks around an edit', () => {
    expect(applyPlainText(body, 'a\nbc\na\nb').content).toEqual([
      createParagraph('a', 'bold'),
      createParagraph('bc'),
      list,
    ]);
  });

  it('reads back exactly as typed, so a keyboard composition is never rewritten', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '\n', ' ', 'न', '्') });
    const isUnchanged = (text) => getPlainText(applyPlainText(body, text)) === text;
    fc.assert(fc.property(textArbitrary, isUnchanged), { seed: 1, numRuns: 500 });
  });
});
