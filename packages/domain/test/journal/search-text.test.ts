import { describe, expect, it } from 'vitest';
import { createSearchExcerpt, normalizeSearchText, parseSearchTerms } from '../../src/index.ts';

describe('normalizeSearchText', () => {
  it.each([
    ['letter case', 'EXAM', 'exam'],
    ['a Latin accent', 'café', 'cafe'],
    ['an apostrophe', 'didn’t', 'didnt'],
    ['Indic digits', '१२', '12'],
    ['a precomposed nukta', '\u095Bरूर', 'जरूर'],
    ['a combining nukta', 'ज\u093Cरूर', 'जरूर'],
    ['chandrabindu for anusvara', 'माँ', 'मां'],
    ['a zero-width non-joiner', 'ಬಸ್\u200Cನಲ್ಲಿ', 'ಬಸ್ನಲ್ಲಿ'],
    ['the encoding of a two-part Tamil vowel', 'க\u0BCAடு', 'க\u0BC6\u0BBEடு'],
    ['an emoji variation selector', '❤\uFE0F', '❤'],
  ])('ignores %s', (_name, text, variant) => {
    expect(normalizeSearchText(text)).toBe(normalizeSearchText(variant));
  });

  it('keeps Indic vowel signs', () => {
    expect(normalizeSearchText('दिल दाल')).toBe('दिल दाल');
  });
});

describe('parseSearchTerms', () => {
  it('ignores quotes, trailing punctuation and extra spaces', () => {
    expect(parseSearchTerms('  "Riya,   optics?" ')).toEqual(['riya', 'optics']);
  });

  it('keeps a term that is only punctuation', () => {
    expect(parseSearchTerms('?!')).toEqual(['?!']);
  });

  it('returns no term for whitespace', () => {
    expect(parseSearchTerms(' \n')).toEqual([]);
  });
});

describe('createSearchExcerpt', () => {
  it('separates lines that end without punctuation', () => {
    expect(createSearchExcerpt('A good day.\nCall Nani\nOne chapter\n', [])[0].text).toBe(
      'A good day. Call Nani · One chapter',
    );
  });

  it('starts four words before the first match', () => {
    expect(createSearchExcerpt('a b c d e f Optics g', ['optics'])).toEqual([
      { text: '…c d e f ', isMatch: false },
      { text: 'Optics', isMatch: true },
      { text: ' g', isMatch: false },
    ]);
  });

  it('marks the whole word when a term ends inside a conjunct', () => {
    expect(createSearchExcerpt('परीक्षा', ['परीक'])).toEqual([{ text: 'परीक्षा', isMatch: true }]);
  });

  it('ends with an ellipsis after 32 words', () => {
    expect(createSearchExcerpt('a '.repeat(40), [])).toEqual([{ text: `${'a '.repeat(31)}a…`, isMatch: false }]);
  });

  it('shortens one word of 100,000 characters', () => {
    expect(createSearchExcerpt('x'.repeat(100_000), [])[0].text).toHaveLength(120);
  });
});
