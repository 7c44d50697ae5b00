import type { Page } from '@playwright/test';
import { createCheckIn, type MoodEntry } from '../../../packages/domain/src/mood/check-in.ts';
import { saveRecords } from '../../support/records.ts';

export const CHECK_IN_ID = 'sample-check-in';

/** Saves a check-in at the current time. */
export function saveSampleCheckIn(page: Page, overrides: Partial<MoodEntry> = {}): Promise<void> {
  const data = createCheckIn({ mood: 'tired', tags: ['exams', 'sleep'], note: '', ...overrides });
  return saveRecords(page, [{ type: 'check_in', id: CHECK_IN_ID, data }]);
}

/** Starts on Home. */
export async function selectMood(page: Page, moodName: string): Promise<void> {
  await page.getByRole('button', { name: /Check in/ }).click();
  await page.getByRole('button', { name: moodName, exact: true }).click();
}
