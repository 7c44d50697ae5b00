import type { Page } from '@playwright/test';
import { saveSampleCheckIn } from '../e2e/support/check-ins.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';

async function openSheet(page: Page, buttonName: RegExp) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('dialog').waitFor();
}

async function waitForHistory(page: Page) {
  await page.getByRole('button', { name: /day: Happy/ }).waitFor();
}

const waitForSettings: ScreenState['prepare'] = ({ page }) => page.getByRole('button', { name: 'Sign out' }).waitFor();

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
    states: {
      default: { path: '/settings', prepare: waitForSettings },
      parent: { account: { role: 'parent', displayName: 'Lakshmi' }, path: '/settings', prepare: waitForSettings },
      name: { path: '/settings', prepare: ({ page }) => openSheet(page, /^Change your name/) },
      language: { path: '/settings', prepare: ({ page }) => openSheet(page, /^Language/) },
      'sign-out': { path: '/settings', prepare: ({ page }) => openSheet(page, /^Sign out/) },
      'sign-out-unsynced': {
        path: '/settings',
        settings: { isAirplaneMode: true },
        prepare: ({ page }) => saveSampleCheckIn(page).then(() => openSheet(page, /^Sign out/)),
      },
    },
  },
];
