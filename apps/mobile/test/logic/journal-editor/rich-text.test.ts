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
  const createList = (...texts) =>
    createNode('bulletList', ...texts.map((text) => createNode('listItem', createParagraph(text))));
  const createSentence = (before, bold, after) =>
    createNode('paragraph', createText(before), createText(bold, 'bold'), createText(after));
  const editBlocks = (blocks, text) => applyPlainText(createNode('doc', ...blocks), text).content;

  it('keeps the marks of an edited paragraph', () => {
    expect(editBlocks([createSentence('a ', 'good', ' day')], 'a good long day')).toEqual([
      createSentence('a ', 'good', ' long day'),
    ]);
  });

  it('gives a corrected word the marks of the word that it replaces', () => {
    expect(editBlocks([createSentence('a ', 'good', ' day')], 'a fine day')).toEqual([
      createSentence('a ', 'fine', ' day'),
    ]);
  });

  it('gives a vowel sign the marks of its consonant', () => {
    expect(editBlocks([createParagraph('क', 'bold')], 'कि')).toEqual([createParagraph('कि', 'bold')]);
  });

  it('ends a mark at a space typed after it', () => {
    expect(editBlocks([createParagraph('good', 'bold')], 'good ')).toEqual([
      createNode('paragraph', createText('good', 'bold'), createText(' ')),
    ]);
  });

  it('keeps the marks on both sides of a new line', () => {
    expect(editBlocks([createParagraph('ab', 'bold')], 'a\nb')).toEqual([
      createParagraph('a', 'bold'),
      createParagraph('b', 'bold'),
    ]);
  });

  it('keeps an emoji whole when a similar one before it is deleted', () => {
    const paragraph = createNode('paragraph', createText('😀'), createText('😁', 'bold'));
    expect(editBlocks([paragraph], '😁')).toEqual([createParagraph('😁', 'bold')]);
  });

  it('keeps a list when an item is edited', () => {
    expect(editBlocks([createList('a', 'b')], 'ax\nb')).toEqual([createList('ax', 'b')]);
  });

  it('makes a line between two items an item', () => {
    expect(editBlocks([createList('a', 'c')], 'a\nb\nc')).toEqual([createList('a', 'b', 'c')]);
  });

  it('makes a line after the last item a paragraph', () => {
    expect(editBlocks([createList('a')], 'a\nb')).toEqual([createList('a'), createParagraph('b')]);
  });

  it('keeps a list when the line before it is deleted', () => {
    expect(editBlocks([createParagraph('x'), createList('a')], 'a')).toEqual([createList('a')]);
  });

  it('reads back exactly as typed, so a keyboard composition is never rewritten', () => {
    const insertedTextArbitrary = fc.string({ unit: fc.constantFrom('a', '\n', ' ', 'न', '्', '😀') });
    function isUnchanged(root, start, removedLength, insertedText) {
      const body = normalizeRichText(root);
      const previousText = getPlainText(body);
      const text = previousText.slice(0, start) + insertedText + previousText.slice(start + removedLength);
      return getPlainText(applyPlainText(body, text)) === text;
    }
    fc.assert(fc.property(documentArbitrary, fc.nat(30), fc.nat(20), insertedTextArbitrary, isUnchanged), {
      seed: 1,
      numRuns: 500,
    });
  });
});
