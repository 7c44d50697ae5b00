import type { Page } from '@playwright/test';
import { corruptStoredValue } from '../e2e/support/crisis.ts';
import { setDeviceValues } from '../support/device.ts';
import { expectCallButtonInView } from './call-button.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';

const CRASH_STATE: ScreenState = { path: '/', prepare: ({ page }) => page.getByRole('tablist').waitFor() };

/** Restarts the app with the variant's settings, then makes the root layout throw. */
async function crashApp(page: Page) {
  await setDeviceValues(page, { theme: 'system' });
  await page.reload();
  await page.getByRole('tablist').waitFor();
  await setDeviceValues(page, { theme: 'unknown' });
  await page.getByRole('tablist').waitFor({ state: 'detached' });
  await page.getByRole('heading').first().waitFor();
}

async function retryFailedStorage(page: Page) {
  await corruptStoredValue(page, 'secret/storageKeys');
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('That still didn’t open').waitFor();
}

export const screens: ScreenDefinition[] = [
  {
    name: 'not-found',
    route: '[...unmatched]',
    states: {
      default: {
        path: '/unknown-path',
        prepare: ({ page }) => page.getByRole('heading', { name: 'That link leads nowhere' }).waitFor(),
      },
    },
  },
  {
    name: 'storage-failure',
    route: 'storage-failure',
    showVariant: expectCallButtonInView,
    states: {
      default: {
        path: '/',
        async prepare({ page }) {
          await corruptStoredValue(page, 'secret/storageKeys');
          await page.getByText('We couldn’t load your saved data').waitFor();
        },
      },
      'retry-failed': { path: '/', prepare: ({ page }) => retryFailedStorage(page) },
      'sign-out': {
        path: '/',
        async prepare({ page }) {
          await retryFailedStorage(page);
          await page.getByRole('button', { name: 'Start again from my backup' }).click();
          await page.getByRole('dialog').waitFor();
        },
      },
    },
  },
  {
    name: 'crash',
    route: null,
    states: { default: CRASH_STATE },
    showVariant: (context) => crashApp(context.page).then(() => expectCallButtonInView(context)),
  },
  {
    name: 'crash-help',
    route: null,
    states: { default: CRASH_STATE },
    async showVariant(context) {
      await crashApp(context.page);
      await context.page.getByRole('button').last().click();
      await expectCallButtonInView(context);
    },
  },
];
