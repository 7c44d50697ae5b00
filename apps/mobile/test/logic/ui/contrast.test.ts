import { MOODS, TIMES_OF_DAY } from '@wellness/domain';
import { describe, expect, it } from 'vitest';
import { colorsByScheme, moodColors, paperColors, sceneColors, TINTS } from '../../../src/ui/colors';

function getRelativeLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the WCAG ratio of 4.54 for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'] as const)('the %s color scheme', (colorScheme) => {
  const colors = colorsByScheme[colorScheme];

  describe.each(['background', 'surface', 'surfaceRaised', 'crisisBackground'] as const)('on %s', (background) => {
    it.each(['textPrimary', 'textSecondary', 'link', 'error', 'success', 'help'] as const)(
      '%s meets AA for text',
      (foreground) => {
        expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
      },
    );

    it.each(['borderStrong', 'focusRing', 'primary'] as const)('%s meets AA for controls', (foreground) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
    });
  });

  it.each([
    ['onPrimary', 'primary'],
    ['onPrimary', 'primaryPressed'],
    ['onAccent', 'accent'],
    ['onCall', 'call'],
    ['onInverseSurface', 'inverseSurface'],
    ['help', 'helpContainer'],
    ['error', 'errorContainer'],
    ['link', 'errorContainer'],
    ['link', 'successContainer'],
    ['textSecondary', 'successContainer'],
    ['textSecondary', 'accentContainer'],
    ['error', 'accentContainer'],
  ] as const)('%s on %s meets AA for text', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TINTS)('textPrimary on the %s tint meets AA for text', (tint) => {
    expect(getContrastRatio(colors.textPrimary, colors[tint])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(MOODS)('textSecondary on the %s container meets AA for text', (mood) => {
    expect(getContrastRatio(colors.textSecondary, moodColors[mood].container[colorScheme])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(['lined', 'dotted', 'plain', 'kraft', 'stickyNote'] as const)(
  'secondary text on %s paper meets AA',
  (paper) => {
    expect(getContrastRatio(paperColors.textSecondary, paperColors[paper])).toBeGreaterThanOrEqual(4.5);
  },
);

it.each(TIMES_OF_DAY)('text meets AA on every gradient stop of the %s sky', (timeOfDay) => {
  const { text, skyGradient } = sceneColors[timeOfDay];
  expect(Math.min(...skyGradient.map((stop) => getContrastRatio(text, stop)))).toBeGreaterThanOrEqual(4.5);
});
