import type { CDPSession, Page } from '@playwright/test';
import { NATIVE_NAME_BY_LANGUAGE } from '../../packages/domain/src/index.ts';
import { DEVICE_OPTIONS } from '../support/device.ts';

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

/** Selects the language of a translated variant with the screen's language button. */
export async function selectVariantLanguage(page: Page, name: VariantName): Promise<void> {
  const { language } = VARIANTS[name];
  if (language === 'en') return;
  await page.getByRole('button', { name: /^(Language|भाषा)$/ }).click();
  const option = page.getByRole('radio', { name: NATIVE_NAME_BY_LANGUAGE[language] });
  await option.click();
  await option.waitFor({ state: 'hidden' });
}

export async function applyVariant(page: Page, devTools: CDPSession, name: VariantName): Promise<void> {
  const { colorScheme, viewport, insets, textScale, language } = VARIANTS[name];
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.evaluate(
    (settings) => {
      for (const [key, value] of Object.entries(settings)) {
        window.previewServices?.deviceValues.setValue({ key }, value);
      }
    },
    { textScale, language },
  );
}
