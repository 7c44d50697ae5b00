import type { Page } from '@playwright/test';
import { createCheckIn, DAY_MS, getLocalDate } from '../../packages/domain/src/index.ts';
import { saveSampleCheckIn } from '../e2e/support/check-ins.ts';
import { reportCrisisEvent } from '../e2e/support/crisis.ts';
import { storeHealthSyncMode } from '../e2e/support/health.ts';
import { DEVICE_OPTIONS } from '../support/device.ts';
import { saveRecords } from '../support/records.ts';
import { failStorage } from '../support/storage-failure.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import { clickToShow, createRequestStates, seedBeforePath, waitForText } from './state-helpers.ts';

const path = '/trends';
const requestStates = createRequestStates({ path }, '**/v1/entitlements');

function saveAnxiousWeek(page: Page) {
  const data = createCheckIn({ mood: 'anxious', tags: ['future'], note: '' });
  const records = [0, 1, 4].map((daysAgo) => {
    const time = new Date(Date.now() - daysAgo * DAY_MS);
    return {
      type: 'check_in',
      data,
      localDate: getLocalDate(time, DEVICE_OPTIONS.timezoneId),
      createdAt: time.toISOString(),
    };
  });
  return saveRecords(page, records);
}

interface RangeData {
  expectedText: string;
  hasHistory?: boolean;
  saveData?: (page: Page) => Promise<void>;
}

const NO_DATA: RangeData = { expectedText: 'Room to grow' };
const ONE_ENTRY: RangeData = { expectedText: 'Your chart has begun', saveData: saveSampleCheckIn };
const RICH_DATA: RangeData = { expectedText: 'came up more with', hasHistory: true };

function createRangeState(dayCount: number, { expectedText, hasHistory, saveData }: RangeData): ScreenState {
  return {
    account: { entitlements: ['premium'], hasHistory },
    path,
    async prepare({ page }) {
      await saveData?.(page);
      await page.getByRole('radio', { name: `${dayCount} days` }).click();
      await page.getByText(expectedText).first().waitFor();
    },
  };
}

export const screens: ScreenDefinition[] = [
  {
    name: 'trends',
    route: '(youth)/trends',
    states: {
      '30-days-rich': createRangeState(30, { ...RICH_DATA, saveData: saveSampleCheckIn }),
      '7-days-rich': createRangeState(7, { ...RICH_DATA, saveData: saveAnxiousWeek }),
      '90-days-rich': createRangeState(90, RICH_DATA),
      'day-list': {
        account: { entitlements: ['premium'], hasHistory: true },
        path,
        async prepare({ page }) {
          await page.getByRole('radio', { name: '90 days' }).click();
          await clickToShow(page, 'button', 'List your check-ins day by day', 'Your last 90 days');
        },
      },
      '7-days-one-entry': createRangeState(7, ONE_ENTRY),
      '30-days-one-entry': createRangeState(30, ONE_ENTRY),
      '90-days-one-entry': createRangeState(90, ONE_ENTRY),
      '7-days-empty': createRangeState(7, NO_DATA),
      '30-days-empty': createRangeState(30, NO_DATA),
      '90-days-empty': createRangeState(90, NO_DATA),
      free: { path, prepare: waitForText('See your patterns') },
      'free-in-crisis-window': {
        path: seedBeforePath(path, (session) => reportCrisisEvent(session, { severity: 'low' })),
        prepare: waitForText('Charts can wait'),
      },
      ...requestStates,
      error: { ...requestStates.error, prepare: waitForText('We couldn’t load your trends') },
      'read-error': {
        account: { entitlements: ['premium'] },
        path,
        async prepare({ page }) {
          await failStorage(page, 'getItem', '/check_in/');
          await saveSampleCheckIn(page);
          await page.getByText('We couldn’t load your trends').waitFor();
        },
      },
    },
  },
  {
    name: 'trends-insights',
    route: '(youth)/trends',
    states: {
      rich: {
        account: { entitlements: ['premium'], hasHistory: true },
        path,
        async prepare({ page }) {
          await storeHealthSyncMode(page);
          await page.getByText('on days with less sleep').waitFor();
        },
        anchorText: 'Most often, by time of day',
      },
    },
  },
];
