import type { Page } from '@playwright/test';
import { createJournalEntry } from '../../packages/domain/src/index.ts';
import { corruptStoredValue } from '../e2e/support/crisis.ts';
import { saveRecords } from '../support/records.ts';
import type { ScreenDefinition } from './screen-definition.ts';

const SENTENCE = 'We talked on the terrace until the streetlights came on. ';

function saveEntry(page: Page, text: string): Promise<void> {
  return saveRecords(page, [{ type: 'journal_entry', data: createJournalEntry(text) }]);
}

export const screens: ScreenDefinition[] = [
  {
    name: 'backup',
    route: '(active)/backup',
    states: {
      'needs-attention': {
        path: '/backup',
        async prepare({ page }) {
          await saveEntry(page, SENTENCE.repeat(1800));
          await saveRecords(page, [
            { type: 'exam_date', data: { name: 'Physics', date: '2027-03-01', isUnknown: true } },
          ]);
          await page.getByText('2 items are only on this phone').waitFor();
        },
      },
      'backed-up': {
        path: '/backup',
        prepare: ({ page }) => page.getByRole('heading', { name: 'Everything is backed up' }).waitFor(),
      },
      offline: {
        path: '/backup',
        settings: { isAirplaneMode: true },
        async prepare({ page }) {
          await saveEntry(page, SENTENCE);
          await page.getByText('Backup carries on by itself').waitFor();
        },
      },
      damaged: {
        path: '/backup',
        async prepare({ page }) {
          await page.route('**/v1/sync/push', (route) => route.abort());
          await saveEntry(page, SENTENCE);
          const storageKeys = await page.evaluate(() => Object.keys(localStorage));
          await corruptStoredValue(page, String(storageKeys.find((key) => key.includes('/journal_entry/'))));
          await page.getByRole('heading', { name: 'Some saved data won’t open' }).waitFor();
        },
      },
      'server-error': {
        path: '/backup',
        async prepare({ page }) {
          await page.route('**/v1/sync/push', (route) =>
            route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
          );
          await saveEntry(page, SENTENCE);
          await page.getByText('Our server isn’t answering').waitFor();
        },
      },
    },
  },
];
