import type { Page } from '@playwright/test';
import { setUpHealthSync, storeHealthSyncMode } from '../e2e/support/health.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import { clickToShow } from './state-helpers.ts';

const account: ScreenState['account'] = { entitlements: ['premium'] };
const NO_VALUES = { sleepMinutes: null, stepCount: null, heartRate: null, mindfulMinutes: null };

function createHomeState(expectedText: string, settings = {}, act?: (page: Page) => Promise<void>): ScreenState {
  return {
    account,
    path: '/',
    time: '18:20',
    settings,
    async prepare({ page }) {
      await act?.(page);
      await page
        .getByText(expectedText)
        .first()
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    },
  };
}

function createAndroidSettings(healthReadAccess: string) {
  return { healthProvider: 'healthConnect', healthReadAccess };
}

export const screens: ScreenDefinition[] = [
  {
    name: 'health',
    route: '(youth)/(tabs)/index',
    states: {
      tiles: { ...createHomeState('7h 20m', {}, storeHealthSyncMode), anchorText: 'Health today' },
      invitation: createHomeState('See your sleep and steps here'),
      'no-data': createHomeState('doesn’t tell us which', { healthValues: NO_VALUES }, storeHealthSyncMode),
      denied: createHomeState('Health access is off', createAndroidSettings('denied'), storeHealthSyncMode),
      'install-required': createHomeState('isn’t ready', createAndroidSettings('install_required'), setUpHealthSync),
      unavailable: createHomeState('This phone doesn’t have', createAndroidSettings('unavailable'), setUpHealthSync),
      error: createHomeState('didn’t answer', { healthReadAccess: 'failed' }, storeHealthSyncMode),
      loading: createHomeState('Health today', { healthReadAccess: 'pending' }, async (page) => {
        await storeHealthSyncMode(page);
        await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
      }),
    },
  },
  {
    name: 'health-sync',
    route: '(youth)/(tabs)/you',
    states: {
      setup: {
        account,
        path: '/you',
        prepare: ({ page }) => clickToShow(page, 'switch', 'Health sync', 'Link Apple Health'),
      },
      on: {
        account,
        path: '/you',
        async prepare({ page }) {
          await storeHealthSyncMode(page, 'read_write');
          await page.getByText('Adds breathing and relaxation time').scrollIntoViewIfNeeded();
        },
      },
      'premium-ended': {
        path: '/you',
        async prepare({ page }) {
          await storeHealthSyncMode(page, 'read_write');
          await page.getByText('Adds breathing and relaxation time').scrollIntoViewIfNeeded();
          await page.getByText('The tiles are paused on Free').waitFor();
        },
      },
      free: { path: '/you', prepare: ({ page }) => clickToShow(page, 'switch', 'Health sync', 'part of Premium') },
    },
  },
];
