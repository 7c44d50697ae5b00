import type { Page } from '@playwright/test';
import { listMessages, waitForMessage } from '../../support/dev-api.ts';

interface Profile {
  displayName?: string;
  age: number;
}

/** Starts on the profile screen. The last birthday is six months back, so age holds on every date. */
export async function fillProfile(page: Page, { displayName = 'Meera', age }: Profile): Promise<void> {
  const now = new Date();
  const birthDate = new Date(now.getFullYear() - age, now.getMonth() - 6);
  await page.getByRole('textbox', { name: 'What should we call you?' }).fill(displayName);
  await page.getByRole('button', { name: 'Month' }).click();
  await page.getByRole('radio', { name: birthDate.toLocaleString('en', { month: 'long' }) }).click();
  await page.getByRole('textbox', { name: 'Year' }).fill(String(birthDate.getFullYear()));
}

/** Starts on Welcome. */
export async function submitProfile(page: Page, profile: Profile): Promise<void> {
  await page.getByRole('button', { name: 'Get started' }).click();
  await fillProfile(page, profile);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function submitDataConsent(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
}

/** Starts on a screen with an e-mail field. Returns the code from the message that arrives over SMTP. */
export async function requestCode(page: Page, email: string): Promise<string> {
  const messageCount = (await listMessages(email)).length;
  await page.getByRole('textbox', { name: 'Your email' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const { text } = await waitForMessage(email, messageCount + 1);
  const code = /\b\d{6}\b/.exec(text)?.[0];
  if (code === undefined) throw new Error(`The message to email=${email} contains no 6-digit code`);
  return code;
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

export async function skipPinOffer(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Not now' }).click();
}

/** Starts on Welcome and ends by declining a PIN. The caller waits for the screen that it expects. */
export async function signUp(page: Page, { email, ...profile }: Profile & { email: string }): Promise<void> {
  await submitProfile(page, profile);
  await submitDataConsent(page);
  await enterCode(page, await requestCode(page, email));
  await skipPinOffer(page);
}

/** Starts on Welcome and ends once the code is entered. country is the label of its chip. */
export async function signIn(page: Page, email: string, country = 'India'): Promise<void> {
  await page.getByRole('button', { name: 'I already have an account' }).click();
  await page.getByRole('radio', { name: country }).click();
  await enterCode(page, await requestCode(page, email));
}
