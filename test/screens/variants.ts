import type { Page } from '@playwright/test';
import { DEVICE_OPTIONS } from '../support/device.ts';

/** Covers the longest transition, and a layout that measures text before it positions it. */
const LAYOUT_DELAY_MS = 500;

const LIGHT = {
  colorScheme: 'light',
  viewport: DEVICE_OPTIONS.viewport,
  insets: { top: 54, bottom: 34 },
  textScale: 1,
  language: 'en',
} as const;

const VARIANTS = {
  light: LIGHT,
  dark: { ...LIGHT, colorScheme: 'dark' },
  small: { ...LIGHT, viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  'large-text': { ...LIGHT, textScale: 2 },
  hi: { ...LIGHT, language: 'hi' },
  ta: { ...LIGHT, language: 'ta' },
} as const;

export type VariantName = keyof typeof VARIANTS;

/** Returns a function that switches page to a variant without a reload, so the screen keeps its state. */
export async function createVariantSwitch(page: Page): Promise<(name: VariantName) => Promise<void>> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: LIGHT.insets });

  return async (name) => {
    const { colorScheme, viewport, insets, textScale, language } = VARIANTS[name];
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.evaluate(
      (settings) => {
        for (const [key, value] of Object.entries(settings))
          window.previewServices?.deviceValues.setValue({ key }, value);
      },
      { textScale, language },
    );
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.evaluate(() => document.fonts.ready);
  };
}
