import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { ContactInput, CrisisReport, DeviceSession } from '../../../packages/domain/src/index.ts';
import { callApi } from '../../support/dev-api.ts';

export const CRISIS_HEADING = 'You don’t have to get through this alone.';
export const SUICIDAL_TEXT = 'I want to kill myself';

export async function addContact(session: DeviceSession, overrides: Partial<ContactInput> = {}) {
  const id = randomUUID();
  const contact = { name: 'Amma', phoneNumber: '+919876544410', language: 'en', autoNotify: true, ...overrides };
  await callApi(session, `PUT /v1/contacts/${id}`, contact);
  return id;
}

export async function reportCrisisEvent(session: DeviceSession, overrides: Partial<CrisisReport> = {}) {
  const sentAt = new Date().toISOString();
  const match = { primaryCategory: 'self_harm', categories: ['self_harm'], severity: 'high', isOwnRisk: true };
  const report = { ...match, id: randomUUID(), source: 'journal', canAlert: true, createdAt: sentAt, ...overrides };
  await callApi(session, 'POST /v1/crisis-events', { reports: [report], sentAt });
}

/** page must be at /check-in. */
export async function saveMoodNote(page: Page, note: string) {
  await page.getByRole('button', { name: 'Sad', exact: true }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await page.getByRole('button', { name: 'Save check-in' }).click();
}

export function waitForStoredContacts(page: Page) {
  return page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith('/cache/contacts')));
}

/** Restarts the app with malformed JSON at key. */
export async function corruptStoredValue(page: Page, key: string) {
  await page.evaluate((storageKey) => localStorage.setItem(storageKey, '{'), key);
  await page.reload();
}
