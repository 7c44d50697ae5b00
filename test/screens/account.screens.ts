import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';
import { saveSampleCheckIn } from '../e2e/support/check-ins.ts';
import type { AccountOptions } from '../support/dev-api.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';

async function openSheet(page: Page, buttonName: RegExp) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('dialog').waitFor();
}

async function waitForHistory(page: Page) {
  await page.getByRole('button', { name: /day: Happy/ }).waitFor();
}

const waitForSettings = (page: Page) => page.getByRole('button', { name: 'Sign out' }).waitFor();

/** Settings shows the account's address, so the state gets one that a person could have. */
function createSettingsState(act: (page: Page) => Promise<void>, account: AccountOptions = {}): ScreenState {
  const email = `${account.displayName ?? 'Meera'}${randomInt(1e6)}@example.test`.toLowerCase();
  return { account: { email, ...account }, path: '/settings', prepare: ({ page }) => act(page) };
}

export const screens: ScreenDefinition[] = [
  {
    name: 'you',
    route: '(youth)/(tabs)/you',
    states: {
      default: { account: { hasHistory: true }, path: '/you', prepare: ({ page }) => waitForHistory(page) },
      empty: { path: '/you', prepare: ({ page }) => page.getByText('Your check-ins will show up here.').waitFor() },
      scrolled: {
        path: '/you',
        prepare: ({ page }) => page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded(),
      },
      week: {
        account: { hasHistory: true },
        path: '/you',
        prepare: ({ page }) => waitForHistory(page).then(() => openSheet(page, /Monday: /)),
      },
    },
  },
  {
    name: 'settings',
    route: '(account)/settings',
    // Each language is listed by its own name.
    allowedFaults: /^untranslated: English$/,
    states: {
      default: createSettingsState(waitForSettings),
      parent: createSettingsState(waitForSettings, { role: 'parent', displayName: 'Anita' }),
      name: createSettingsState((page) => openSheet(page, /^Change your name/)),
      'name-unsaved': createSettingsState(async (page) => {
        await openSheet(page, /^Change your name/);
        await page.getByRole('textbox').fill('Meeru');
        await page.getByRole('button', { name: 'Dismiss' }).click();
        await page.getByRole('heading', { name: 'Close without saving?' }).waitFor();
      }),
      language: createSettingsState((page) => openSheet(page, /^Language/)),
      'sign-out': createSettingsState((page) => openSheet(page, /^Sign out/)),
      'sign-out-unsynced': {
        ...createSettingsState((page) => saveSampleCheckIn(page).then(() => openSheet(page, /^Sign out/))),
        settings: { isAirplaneMode: true },
      },
    },
  },
];
