import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { ConsentAnswer, DeviceSession, Language } from '../../../packages/domain/src/index.ts';
import {
  callApi,
  callInbox,
  createAccount,
  generateEmail,
  listMessages,
  waitForMessage,
  type AccountOptions,
} from '../../support/dev-api.ts';
import { getTestUrls } from '../../support/test-urls.ts';

export const PENDING_CHILD: AccountOptions = { age: 15, state: 'pending_consent' };
const PARENT: AccountOptions = { role: 'parent', displayName: 'Amma' };

export interface Family {
  parent: DeviceSession;
  child: DeviceSession;
}

/** Returns the link in the newest message, once recipient has messageCount messages. */
export async function waitForLink(recipient: string, messageCount = 1): Promise<URL> {
  const { text } = await waitForMessage(recipient, messageCount);
  return new URL(/http\S+/.exec(text)![0]);
}

export async function requestConsent(
  child: DeviceSession,
  parentEmail = generateEmail(),
  language: Language = 'en',
): Promise<URL> {
  await callApi(child, 'POST /v1/consent/requests', { parentEmail, language });
  return waitForLink(parentEmail);
}

export async function answerRequest(link: URL, decision: ConsentAnswer['decision']): Promise<void> {
  const body = new URLSearchParams({ decision, adultConfirmation: 'on', parentName: 'Amma', language: 'en' });
  await fetch(link, { method: 'POST', body });
}

/** Links the two with approved consent, and creates whichever is missing. */
export async function createFamily(members: Partial<Family> = {}): Promise<Family> {
  const parent = members.parent ?? (await createAccount(PARENT));
  const child = members.child ?? (await createAccount({ age: 15 }));
  await callInbox('POST /api/families', { parentEmail: parent.account.email, childEmail: child.account.email });
  return { parent, child };
}

export function sendNote({ parent, child }: Family, text: string): Promise<void> {
  return callApi(parent, `POST /v1/children/${child.account.id}/notes`, { id: randomUUID(), text });
}

export function offerContact({ parent, child }: Family): Promise<void> {
  return callApi(parent, `PUT /v1/children/${child.account.id}/contact-offer`, { phoneNumber: '98765 43210' });
}

export function revokeConsent({ parent, child }: Family): Promise<void> {
  return callApi(parent, `PUT /v1/children/${child.account.id}/consent`, { hasConsent: false });
}

export function expireLinks({ account }: DeviceSession): Promise<void> {
  return callInbox('POST /api/families/expire-links', { email: account.email });
}

export async function requestParentPageLink({ account: { email, region } }: DeviceSession): Promise<URL> {
  const messageCount = (await listMessages(email)).length;
  const body = new URLSearchParams({ email, language: 'en' });
  await fetch(`${getTestUrls().apiUrlByRegion[region]}/parent`, { method: 'POST', body });
  return waitForLink(email, messageCount + 1);
}

const APPROVE_LABEL = 'I’m the parent or guardian. Approve';

async function fillApproval(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'What does Meera call you?' }).fill('Amma');
  await page.getByRole('checkbox', { name: /^I’m 18 or older/ }).click();
}

export async function approveInBrowser(page: Page): Promise<void> {
  await fillApproval(page);
  await page.getByRole('button', { name: APPROVE_LABEL }).click();
}

export async function approveInApp(page: Page): Promise<void> {
  await page.getByRole('button', { name: APPROVE_LABEL }).click();
  await fillApproval(page);
  await page.getByRole('button', { name: 'Confirm and approve' }).click();
}
