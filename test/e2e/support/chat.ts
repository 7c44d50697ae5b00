import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { DeviceSession } from '../../../packages/domain/src/index.ts';
import { getTestUrls } from '../../support/test-urls.ts';

export const CHAT_API_PATTERN = '**/v1/chat/messages';

export const getComposer = (page: Page) => page.getByRole('textbox', { name: 'Message' });

export async function sendChatMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Sends each text through the real API, as from another device, and waits for its reply. */
export async function seedChatMessages({ account, tokens }: DeviceSession, texts: string[]) {
  for (const text of texts) {
    const response = await fetch(`${getTestUrls().apiUrlByRegion[account.region]}/v1/chat/messages`, {
      method: 'POST',
      headers: { authorization: `Bearer ${tokens.accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ id: randomUUID(), text }),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`Sending a chat message failed with status=${response.status}: ${body}`);
  }
}

export function seedNumberedMessages(session: DeviceSession, count: number) {
  return seedChatMessages(
    session,
    Array.from({ length: count }, (_, index) => `Thought number ${index + 1}`),
  );
}
