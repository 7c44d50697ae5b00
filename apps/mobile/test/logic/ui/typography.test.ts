import { describe, expect, it } from 'vitest';
import { getMaxFontSizeMultiplier, getTypeStyle } from '../../../src/ui/typography';

describe('getTypeStyle', () => {
  it('doubles body text at a textScale of 2', () => {
    expect(getTypeStyle('body', 'latin', 2)).toMatchObject({ fontSize: 32, lineHeight: 46 });
  });

  it('limits display text to 150%', () => {
    expect(getTypeStyle('display', 'latin', 2).fontSize).toBe(42);
  });

  it('uses the Latin display font for numerals in another script', () => {
    expect(getTypeStyle('numeral', 'tamil', 1).fontFamily).toBe('YoungSerif_400Regular');
  });
});

describe('getMaxFontSizeMultiplier', () => {
  it('limits the product of the app and system scales to 2', () => {
    expect(getMaxFontSizeMultiplier(1.25)).toBe(1.6);
  });

  it('returns at least 1, the minimum that React Native accepts', () => {
    expect(getMaxFontSizeMultiplier(2, 1.2)).toBe(1);
  });
});
