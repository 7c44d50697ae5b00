import type { CDPSession, Page } from '@playwright/test';
import { DEVICE_OPTIONS, setDeviceValues } from '../support/device.ts';

const DEFAULT_FONT_SIZE = 16;

const LIGHT = {
  colorScheme: 'light',
  viewport: DEVICE_OPTIONS.viewport,
  insets: { top: 54, bottom: 34 },
  textScale: 1,
  language: 'en',
} as const;
const SMALL = { ...LIGHT, viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } } as const;

/** In capture order. A state is prepared in English, so the English variants come first. */
export const VARIANTS = {
  light: LIGHT,
  dark: { ...LIGHT, colorScheme: 'dark' },
  small: SMALL,
  'large-text': { ...LIGHT, textScale: 2 },
  hi: { ...LIGHT, language: 'hi' },
  ta: { ...LIGHT, language: 'ta' },
  // Tamil has the longest words.
  'ta-small': { ...SMALL, language: 'ta' },
  te: { ...LIGHT, language: 'te' },
  kn: { ...LIGHT, language: 'kn' },
  bn: { ...LIGHT, language: 'bn' },
  mr: { ...LIGHT, language: 'mr' },
} as const;

export type VariantName = keyof typeof VARIANTS;

export async function applyVariant(page: Page, devTools: CDPSession, name: VariantName): Promise<void> {
  const { colorScheme, viewport, insets, textScale, language } = VARIANTS[name];
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // Web pages and e-mails follow the browser's font size, and the app follows its own setting.
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: DEFAULT_FONT_SIZE * textScale } });
  await setDeviceValues(page, { textScale, language });
}
