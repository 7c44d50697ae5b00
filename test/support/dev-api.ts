import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { Account, DeviceSession } from '../../packages/domain/src/index.ts';
import { getTestUrls } from './test-urls.ts';

type ProfileField = 'email' | 'displayName' | 'role' | 'state' | 'countryCode' | 'subdivisionCode' | 'language';

export interface AccountOptions extends Partial<Pick<Account, ProfileField | 'timeZone'>> {
  age?: number;
  entitlements?: ('premium' | 'shared_journals')[];
  /** Adds the demo student's 90 days of history. */
  hasHistory?: boolean;
}

interface InboxMessage {
  channel: 'mail' | 'sms';
  to: string;
  subject: string;
  text: string;
  html: string;
}

async function sendJsonRequest<Result>(baseUrl: string, route: string, body: unknown, headers = {}): Promise<Result> {
  const [method, path] = route.split(' ');
  const response = await fetch(`${baseUrl}${path}`, {
    method,
    headers: body === undefined ? headers : { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} failed with status=${response.status}: ${text}`);
  return (text === '' ? undefined : JSON.parse(text)) as Result;
}

/** route is a method and a path, such as `POST /api/accounts`. */
export function callInbox<Result>(route: string, body?: unknown): Promise<Result> {
  return sendJsonRequest(getTestUrls().inboxUrl, route, body);
}

/** Calls the real API as session's user, to prepare data. */
export function callApi<Result>({ account, tokens }: DeviceSession, route: string, body?: unknown): Promise<Result> {
  const apiUrl = getTestUrls().apiUrlByRegion[account.region];
  return sendJsonRequest(apiUrl, route, body, { authorization: `Bearer ${tokens.accessToken}` });
}

export function generateEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.test`;
}

/** The default is Meera: 19, active, free, in India. */
export function createAccount(options: AccountOptions = {}): Promise<DeviceSession> {
  return callInbox('POST /api/accounts', options);
}

/** Creates a session for another device of the same user. */
export function createSecondSession({ account }: DeviceSession): Promise<DeviceSession> {
  return callInbox('POST /api/sessions', { email: account.email, region: account.region });
}

/** Newest first. recipient is an e-mail address or an E.164 phone number. */
export function listMessages(recipient: string): Promise<InboxMessage[]> {
  return callInbox(`GET /api/messages?to=${encodeURIComponent(recipient)}`);
}

/** Waits until recipient has at least minimumCount messages, and returns the newest. */
export async function waitForMessage(recipient: string, minimumCount = 1): Promise<InboxMessage> {
  await expect.poll(async () => (await listMessages(recipient)).length).toBeGreaterThanOrEqual(minimumCount);
  return (await listMessages(recipient))[0] as InboxMessage;
}
