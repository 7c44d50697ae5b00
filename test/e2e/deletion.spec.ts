import type { Page } from '@playwright/test';
import { createAccount } from '../support/dev-api.ts';
import { openApp, openPath } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { backdateAccount, enterPin, setPin } from './support/app-lock.ts';
import { signIn } from './support/auth.ts';

const TAGS = { tag: ['@deletion', '@acceptance-11'] };

const getDeleteButton = (page: Page) => page.getByRole('button', { name: 'Delete my account' }).last();

test('sign-in within 30 days of a deletion offers a restore, with the PIN at each step', TAGS, async ({ page }) => {
  const session = await setPin(await createAccount());
  await openApp(page, { session, path: '/delete-account' });
  await enterPin(page);
  await getDeleteButton(page).click();
  await enterPin(page);
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();

  await backdateAccount(session, 29);
  await openPath(page, '/');
  await signIn(page, session.account.email);
  await enterPin(page);
  await page.getByRole('button', { name: 'Restore my account' }).click();
  await enterPin(page);
  await expect(page.getByRole('heading', { name: /^Good \w+, Meera$/ })).toBeVisible();
});

test('sign-in 30 days after a deletion finds no account', TAGS, async ({ page }) => {
  const session = await createAccount();
  await openApp(page, { session, path: '/delete-account' });
  await getDeleteButton(page).click();
  await page.getByRole('dialog').waitFor();
  await getDeleteButton(page).click();
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();

  await backdateAccount(session, 30);
  await openPath(page, '/');
  await signIn(page, session.account.email);
  await expect(page.getByRole('heading', { name: 'No account here yet' })).toBeVisible();
});
