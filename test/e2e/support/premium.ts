import type { Page } from '@playwright/test';
import type { DeviceSession } from '../../../packages/domain/src/index.ts';
import { callApi, callInbox } from '../../support/dev-api.ts';

export async function createAccessCode(expiresAt = `${new Date().getFullYear() + 1}-03-31T18:29:00.000Z`) {
  const body = { region: 'in', schoolName: 'Oakridge School', seatCount: 10, expiresAt };
  return (await callInbox<{ code: string }>('POST /api/access-codes', body)).code;
}

/** The school code sheet must be open. */
export async function submitAccessCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'School code' }).fill(code);
  await page.getByRole('button', { name: 'Use code' }).click();
}

export async function buyMonthlyPlan(page: Page) {
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
}

/** changes are those of the fake store, such as `{ willRenew: false }`. */
export async function addSubscription(session: DeviceSession, productId: string, changes = {}) {
  const purchaseToken = `preview/${productId}/${session.account.id}`;
  await callInbox('POST /api/subscriptions/change', { email: session.account.email, ...changes });
  await callApi(session, 'POST /v1/purchases', { store: 'google_play', purchaseToken });
  return purchaseToken;
}
