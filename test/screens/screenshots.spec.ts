import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { createAccount } from '../support/dev-api.ts';
import { DEVICE_OPTIONS, openApp } from '../support/device.ts';
import { createCaptureDevice, type CaptureDevice } from './capture-device.ts';
import { loadScreenDefinitions, type ScreenDefinition, type ScreenState } from './screen-definition.ts';
import { selectVariantLanguage, type VariantName } from './variants.ts';

const THEME_VARIANTS: VariantName[] = ['light', 'dark'];
/** Covers the longest transition, and a layout that measures text before it positions it. */
const LAYOUT_DELAY_MS = 500;

// States share a page because it keeps the compiled bundle, which makes each start several times faster.
const test = baseTest.extend<object, { sharedDevice: CaptureDevice }>({
  sharedDevice: [async ({ browser }, runTests) => runTests(await createCaptureDevice(browser)), { scope: 'worker' }],
});

// Two comma-separated lists narrow a run: SCREEN_FEATURES=mood,chat SCREEN_VARIANTS=dark
const screens = await loadScreenDefinitions(process.env.SCREEN_FEATURES?.split(','));
const requestedVariants = process.env.SCREEN_VARIANTS?.split(',');

function listVariants(screen: ScreenDefinition, stateIndex: number): VariantName[] {
  // A server page takes its language and text size from the request and the browser, not from the app.
  const layoutVariants: VariantName[] = screen.route === null ? ['small'] : ['small', 'large-text', 'hi', 'ta'];
  const variants = stateIndex === 0 ? [...THEME_VARIANTS, ...layoutVariants] : THEME_VARIANTS;
  return variants.filter((variant) => requestedVariants?.includes(variant) ?? true);
}

async function openState(page: Page, state: ScreenState): Promise<void> {
  const session = await createAccount(state.account);
  const path = typeof state.path === 'string' ? state.path : await state.path({ page, session });
  await page.emulateMedia({ reducedMotion: state.hasMotion ? 'no-preference' : 'reduce' });
  if (state.time !== undefined) {
    const today = new Date().toLocaleDateString('en-CA', { timeZone: DEVICE_OPTIONS.timezoneId });
    await page.clock.setSystemTime(`${today}T${state.time}:00+05:30`);
  }
  if (URL.canParse(path)) await page.goto(path);
  else await openApp(page, { session: state.isSignedOut ? undefined : session, path, settings: state.settings });
  await state.prepare({ page, session });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}

for (const screen of screens) {
  for (const [stateIndex, [stateName, state]] of Object.entries(screen.states).entries()) {
    const variants = listVariants(screen, stateIndex);
    if (variants.length === 0) continue;

    test(`${screen.name}.${stateName}`, async ({ browser, sharedDevice }) => {
      // Playwright cannot remove a fake clock, so such a state gets a device of its own.
      const device = state.time === undefined ? sharedDevice : await createCaptureDevice(browser);
      const { page, switchVariant } = device;
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await switchVariant('light');
      await openState(page, state);
      const anchor = state.anchorText === undefined ? null : await page.getByText(state.anchorText).elementHandle();
      for (const variant of variants) {
        await switchVariant(variant);
        if (screen.hasLanguageButton) await selectVariantLanguage(page, variant);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.evaluate(() => document.fonts.ready);
        await anchor?.evaluate((element) => element.scrollIntoView());
        await page.screenshot({ path: `screenshots/${screen.name}.${stateName}.${variant}.png` });
        // The dark theme changes only colors, so one state per screen covers it.
        const shouldAudit = variant === 'light' || (variant === 'dark' && stateIndex === 0);
        if (shouldAudit) expect.soft(await listSeriousViolations(page), variant).toEqual([]);
      }
      expect(device.uncaughtErrors).toEqual([]);
      if (device !== sharedDevice) await page.context().close();
    });
  }
}
