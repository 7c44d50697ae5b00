import { SCRIPT_BY_LANGUAGE } from '@wellness/domain';
import { describe, expect, it } from 'vitest';
import { getLatinStyleInKannada, getStyleForMarathiDevice, getTypeStyle } from '../../../src/ui/typography';

const SCRIPTS = [...new Set(Object.values(SCRIPT_BY_LANGUAGE))];

describe('getTypeStyle', () => {
  it('doubles body text at a fontScale of 2', () => {
    expect(getTypeStyle('body', 'latin', 2)).toMatchObject({ fontSize: 32, lineHeight: 46 });
  });

  it('doubles a caption at a fontScale of 2', () => {
    expect(getTypeStyle('caption', 'latin', 2)).toMatchObject({ fontSize: 24, lineHeight: 32 });
  });

  it('adds as many points to a heading as to body text', () => {
    expect([1, 1.5, 2].map((fontScale) => getTypeStyle('display', 'latin', fontScale).fontSize)).toEqual([28, 36, 44]);
  });

  it.each(SCRIPTS)('keeps the smallest %s heading larger than body text at a fontScale of 2', (script) => {
    expect(getTypeStyle('heading', script, 2).fontSize).toBeGreaterThan(32);
  });

  it('limits the font size and the line height to maxScale', () => {
    expect(getTypeStyle('caption', 'latin', 2, 1.5)).toMatchObject({ fontSize: 18, lineHeight: 24 });
  });

  it('uses the Latin display font for numerals in another script', () => {
    expect(getTypeStyle('numeral', 'tamil', 1).fontFamily).toBe('YoungSerif_400Regular');
  });
});

describe('getLatinStyleInKannada', () => {
  it('keeps the size and weight of a Kannada title in Figtree', () => {
    expect(getLatinStyleInKannada(getTypeStyle('title', 'kannada', 1))).toEqual({
      fontFamily: 'Figtree_700Bold',
      fontSize: 19,
      lineHeight: 29,
    });
  });
});

describe('getStyleForMarathiDevice', () => {
  it('sets a Devanagari title in Noto Sans', () => {
    expect(getStyleForMarathiDevice(getTypeStyle('title', 'devanagari', 1)).fontFamily).toBe(
      'NotoSansDevanagari_700Bold',
    );
  });
});
