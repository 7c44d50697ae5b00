import type { Page } from '@playwright/test';
import { createCheckIn, type MoodEntry } from '../../../packages/domain/src/mood/check-in.ts';
import { saveRecords } from '../../support/records.ts';

export const CHECK_IN_ID = 'sample-check-in';

/** Saves a check-in at the current time. */
export function saveSampleCheckIn(page: Page, overrides: Partial<MoodEntry> = {}): Promise<void> {
  const data = createCheckIn({ mood: 'tired', tags: ['exams', 'sleep'], note: '', ...overrides });
  return saveRecords(page, [{ type: 'check_in', id: CHECK_IN_ID, data }]);
}

/** Until the next restart, the preview's storage throws when methodName is called for a check-in. */
export async function failCheckInStorage(page: Page, methodName: 'getItem' | 'setItem'): Promise<void> {
  await page.evaluate((name) => {
    const originalMethod = Storage.prototype[name];
    Storage.prototype[name] = function (key, value) {
      if (key.includes('/check_in/')) throw new Error(`${name} failed`);
      return originalMethod.call(this, key, value);
    };
  }, methodName);
}

/** Starts on Home. */
export async function selectMood(page: Page, moodName: string): Promise<void> {
  await page.getByRole('button', { name: /Check in/ }).click();
  await page.getByRole('button', { name: moodName, exact: true }).click();
}
