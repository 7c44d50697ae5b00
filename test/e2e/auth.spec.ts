import { generateEmail } from '../support/dev-api.ts';
import { openApp, openPath } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { getTestUrls } from '../support/test-urls.ts';
import {
  enterCode,
  fillProfile,
  requestCode,
  signIn,
  signUp,
  skipPinOffer,
  submitDataConsent,
  submitProfile,
} from './support/auth.ts';

const GREETING = /^Good \w+, Meera$/;

test('an adult signs up with an e-mailed code and signs in again', { tag: '@auth' }, async ({ page }) => {
  const email = generateEmail();
  await openApp(page);
  await signUp(page, { email, age: 19 });
  await expect(page.getByRole('heading', { name: GREETING })).toBeVisible();

  await page.getByRole('tab', { name: 'You' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await signIn(page, email);
  await expect(page.getByRole('heading', { name: GREETING })).toBeVisible();
});

test(
  'a sign-in without an account continues as a sign-up without a second code',
  { tag: '@auth' },
  async ({ page }) => {
    await openApp(page);
    await signIn(page, generateEmail(), 'Canada');
    await page.getByRole('button', { name: 'Create an account' }).click();
    await fillProfile(page, { age: 22 });
    await page.getByRole('button', { name: 'Continue' }).click();
    await submitDataConsent(page);
    await skipPinOffer(page);
    await expect(page.getByRole('heading', { name: GREETING })).toBeVisible();
  },
);

test('sign-up resumes at the code after a restart', { tag: '@auth' }, async ({ page }) => {
  await openApp(page);
  await submitProfile(page, { age: 19 });
  await submitDataConsent(page);
  const code = await requestCode(page, generateEmail());
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();

  await openPath(page, '/');
  await enterCode(page, code);
  await skipPinOffer(page);
  await expect(page.getByRole('heading', { name: GREETING })).toBeVisible();
});

test('a child under 13 reaches only child helplines and sends no request', { tag: '@auth' }, async ({ page }) => {
  const apiUrls = Object.values(getTestUrls().apiUrlByRegion);
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  const childHelpline = page.getByRole('button', { name: /Child Helpline/ });

  await openApp(page);
  await submitProfile(page, { age: 12 });
  await expect(childHelpline).toBeVisible();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(childHelpline).toBeVisible();
  expect(requestUrls.filter((url) => apiUrls.some((apiUrl) => url.startsWith(apiUrl)))).toEqual([]);
});
