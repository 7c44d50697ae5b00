import type { Page } from '@playwright/test';

interface RecordInput {
  type: string;
  data: unknown;
  id?: string;
  localDate?: string;
  createdAt?: string;
  bookId?: string;
}

/** Writes records through the open app's record store, as the user's own actions would. */
export async function saveRecords(page: Page, records: RecordInput[]): Promise<void> {
  await page.evaluate((inputs) => {
    window.previewServices.sessionManager.store.getState().accountServices.recordStore.saveRecords(inputs);
  }, records);
}
