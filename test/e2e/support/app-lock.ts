import { expect, type Page } from '@playwright/test';
import type { Account, DeviceSession } from '../../../packages/domain/src/index.ts';
import { callApi, callInbox, waitForMessage } from '../../support/dev-api.ts';

export const PIN = '482913';

/** Sets the PIN on the server and in session, so that an app opened with session starts locked. */
export async function setPin(session: DeviceSession): Promise<DeviceSession> {
  session.account = await callApi<Account>(session, 'PUT /v1/pin', { pin: null, newPin: PIN });
  return session;
}

export async function enterPin(page: Page, pin = PIN): Promise<void> {
  await expect(page.getByRole('img', { name: '0 of 6 digits entered' })).toBeVisible();
  for (const digit of pin) await page.getByRole('button', { name: digit, exact: true }).click();
}

export async function waitForCode({ account }: DeviceSession, messageCount = 1): Promise<string> {
  return /\b\d{6}\b/.exec((await waitForMessage(account.email, messageCount)).text)?.[0] ?? '';
}

export async function requestPinReset(session: DeviceSession): Promise<void> {
  await callApi(session, 'POST /v1/pin/reset-code');
  await callApi(session, 'POST /v1/pin/reset', { code: await waitForCode(session) });
}

/** Moves the account's deletion or PIN reset request dayCount days into the past. */
export function backdateAccount({ account }: DeviceSession, dayCount: number): Promise<void> {
  return callInbox('POST /api/accounts/backdating', { email: account.email, dayCount });
}

/** Sends the app to the background and brings it back. */
export async function switchAppsAndReturn(page: Page): Promise<void> {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}
