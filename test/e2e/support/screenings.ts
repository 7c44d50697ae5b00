import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { DeviceSession } from '../../../packages/domain/src/index.ts';
import { callApi } from '../../support/dev-api.ts';

export async function addAutoAlertContact(session: DeviceSession): Promise<void> {
  const contact = { name: 'Kabir', phoneNumber: '+919876500827', language: 'en', autoNotify: true };
  await callApi(session, `PUT /v1/contacts/${randomUUID()}`, contact);
}

export async function startScreening(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start', exact: true }).click();
}

/** Selects and confirms one answer for each question in turn. */
export async function answerQuestions(page: Page, answerLabels: string[]): Promise<void> {
  for (const name of answerLabels) {
    await page.getByRole('radio', { name, exact: true }).click();
    await page.getByRole('button', { name: /^(Next|See my result)$/ }).click();
  }
}
