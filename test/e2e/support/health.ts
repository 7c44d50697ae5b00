import type { Page } from '@playwright/test';
import { pressButtons } from './exercises.ts';

/** Starts on Home, with Premium. */
export function setUpHealthSync(page: Page): Promise<void> {
  return pressButtons(page, 'Set up', 'Continue');
}

/** Stores the setting as an earlier set-up would have, whatever the health store answers now. */
export function storeHealthSyncMode(page: Page, mode = 'read'): Promise<void> {
  return page.evaluate((value) => {
    const { accountValues } = window.previewServices.sessionManager.store.getState().accountServices;
    accountValues.setValue({ key: 'health/syncMode' }, value);
  }, mode);
}
