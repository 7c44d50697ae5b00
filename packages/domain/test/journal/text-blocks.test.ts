import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRichText, getTextBlockText, listTextBlocks } from '../../src/index.ts';

const createParagraph = (text) => ({ type: 'paragraph', content: [{ type: 'text', text }] });
const createItem = (...content) => ({ type: 'listItem', content });
const listBlocks = (...content) => listTextBlocks({ type: 'doc', content });
const listBlockTexts = (text) => listTextBlocks(createRichText(text)).map(getTextBlockText);

describe('listTextBlocks', () => {
  it('keeps an empty line as a block', () => {
    expect(listBlockTexts('one\n\ntwo')).toEqual(['one', '', 'two']);
  });

  it('numbers the items of an ordered list', () => {
    const content = [createItem(createParagraph('a')), createItem(createParagraph('b'))];
    expect(listBlocks({ type: 'orderedList', content }).map(({ listMarker }) => listMarker)).toEqual(['1.', '2.']);
  });

  it('marks only the first paragraph of an item', () => {
    const content = [createItem(createParagraph('a'), createParagraph('b'))];
    expect(listBlocks({ type: 'bulletList', content }).map(({ listMarker }) => listMarker)).toEqual(['•', null]);
  });

  it('increases listDepth in a nested list', () => {
    const nestedList = { type: 'bulletList', content: [createItem(createParagraph('b'))] };
    const blocks = listBlocks({ type: 'bulletList', content: [createItem(createParagraph('a'), nestedList)] });
    expect(blocks.map(({ listDepth }) => listDepth)).toEqual([1, 2]);
  });

  it.each(['A short sentence here. ', 'आज का दिन अच्छा था। '])('splits a long paragraph after "%s"', (sentence) => {
    expect(listBlockTexts(sentence.repeat(150)).map((text) => text.endsWith(sentence))).toEqual([true, true]);
  });

  it('splits text without spaces between grapheme clusters', () => {
    expect(listBlockTexts('👨‍👩‍👧‍👦'.repeat(200)).map((text) => text.length)).toEqual([1991, 209]);
  });

  it('keeps marks on both sides of a split', () => {
    const content = [{ type: 'text', text: 'word '.repeat(500), marks: [{ type: 'bold' }] }];
    const blocks = listBlocks({ type: 'paragraph', content });
    expect(blocks.map(({ spans }) => spans[0].marks)).toEqual([['bold'], ['bold']]);
  });

  it('limits the blocks of 100,000 characters to 2,000 each', () => {
    expect(listBlockTexts('x'.repeat(100_000)).map((text) => text.length)).toEqual(Array(50).fill(2000));
  });

  it('loses and repeats no text', () => {
    const spanText = fc
      .tuple(fc.string({ unit: 'grapheme' }), fc.nat(400))
      .map(([text, repeatCount]) => text.repeat(repeatCount));
    const property = fc.property(fc.array(spanText, { maxLength: 5 }), (texts) => {
      const blocks = listBlocks({ type: 'paragraph', content: texts.map((text) => ({ type: 'text', text })) });
      expect(blocks.map(getTextBlockText).join('')).toBe(texts.join(''));
    });
    fc.assert(property, { seed: 5, numRuns: 50 });
  });
});
