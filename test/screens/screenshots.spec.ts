import { test as baseTest, expect, type Page } from '@playwright/test';
import type { DeviceSession } from '../../packages/domain/src/index.ts';
import { createAccount } from '../support/dev-api.ts';
import { DEVICE_OPTIONS, openApp } from '../support/device.ts';
import { listSeriousViolations, listSmallTargets } from './audits/accessibility.ts';
import { listFallbackFonts } from './audits/fonts.ts';
import { listTextFaults } from './audits/text.ts';
import {
  captureFullLength,
  createCaptureDevice,
  scrollBelowHeader,
  waitForLayout,
  type CaptureDevice,
} from './capture-device.ts';
import { revealElement } from './reveal-element.ts';
import { loadScreenDefinitions, type ScreenState } from './screen-definition.ts';
import { applyVariant, VARIANTS, type VariantName } from './variants.ts';

const STATE_VARIANTS: VariantName[] = ['light', 'dark'];
const FIRST_STATE_VARIANTS: VariantName[] = [...STATE_VARIANTS, 'small', 'large-text', 'hi', 'ta'];

// States share a page because it keeps the compiled bundle, which makes each start several times faster.
const test = baseTest.extend<object, { sharedDevice: CaptureDevice }>({
  sharedDevice: [async ({ browser }, runTests) => runTests(await createCaptureDevice(browser)), { scope: 'worker' }],
});

// SCREEN_FEATURES=mood,chat narrows a run. SCREEN_VARIANTS=small,te captures those variants of every state.
const screens = await loadScreenDefinitions(process.env.SCREEN_FEATURES?.split(','));
const requestedVariants = process.env.SCREEN_VARIANTS?.split(',');

function listVariants(stateIndex: number): VariantName[] {
  if (requestedVariants)
    return (Object.keys(VARIANTS) as VariantName[]).filter((name) => requestedVariants.includes(name));
  return stateIndex === 0 ? FIRST_STATE_VARIANTS : STATE_VARIANTS;
}

async function openState(page: Page, state: ScreenState): Promise<DeviceSession> {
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
  return session;
}

async function listFaults({ page, devTools }: CaptureDevice, variant: VariantName): Promise<string[]> {
  // The dark theme changes only colors.
  if (variant === 'dark') return listSeriousViolations(page, ['color-contrast', 'link-in-text-block']);
  return [
    ...(await listTextFaults(page, VARIANTS[variant].language)),
    ...(await listFallbackFonts(devTools)),
    ...(await listSmallTargets(page)),
    ...(variant === 'light' ? await listSeriousViolations(page) : []),
  ];
}

for (const screen of screens) {
  for (const [stateIndex, [stateName, state]] of Object.entries(screen.states).entries()) {
    test(`${screen.name}.${stateName}`, async ({ browser, sharedDevice }) => {
      // Playwright cannot remove a fake clock, so such a state gets a device of its own.
      const device = state.time === undefined ? sharedDevice : await createCaptureDevice(browser);
      const { page, devTools } = device;
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await applyVariant(page, devTools, 'light');
      const session = await openState(page, state);
      const anchor = state.anchorText === undefined ? null : await page.getByText(state.anchorText).elementHandle();
      const subject = state.visibleText === undefined ? null : await page.getByText(state.visibleText).elementHandle();

      const faults = new Set<string>();
      for (const variant of listVariants(stateIndex)) {
        await applyVariant(page, devTools, variant);
        await screen.showVariant?.({ page, session }, VARIANTS[variant].language);
        await waitForLayout(page);
        if (anchor) await scrollBelowHeader(page, anchor);
        if (subject) await revealElement(page, subject);
        const fileName = `${screen.name}.${stateName}.${variant}.png`;
        await page.screenshot({ path: `screenshots/${fileName}` });
        for (const fault of await listFaults(device, variant)) {
          if (!screen.allowedFaults?.test(fault)) faults.add(`${variant}: ${fault}`);
        }
        if (stateIndex === 0 && variant !== 'dark')
          await captureFullLength(page, `screenshots/full-length/${fileName}`);
      }
      if (device !== sharedDevice) await page.context().close();
      expect([...faults, ...device.uncaughtErrors]).toEqual([]);
    });
  }
}
