import { createAccount, createSecondSession } from '../support/dev-api.ts';
import { openApp, openPath, setAirplaneMode } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { getPageText } from '../support/journal-editor.ts';
import {
  backdateAccount,
  enterPin,
  requestPinReset,
  setPin,
  switchAppsAndReturn,
  waitForCode,
} from './support/app-lock.ts';
import { enterCode, signIn } from './support/auth.ts';

test(
  'a PIN set on one phone locks it offline, and locks the other phone',
  { tag: '@app-lock' },
  async ({ page, secondPage }) => {
    const session = await createAccount();
    await openApp(secondPage, { session: await createSecondSession(session), path: '/settings' });
    await openApp(page, { session, path: '/app-lock' });
    await page.getByRole('button', { name: 'Choose a PIN' }).click();
    await enterPin(page);
    await enterPin(page);
    await page.getByRole('button', { name: 'Done' }).click();

    await setAirplaneMode(page, true);
    await openPath(page, '/you');
    await enterPin(page);
    await expect(page.getByRole('button', { name: /^App lock/ })).toBeVisible();

    await switchAppsAndReturn(secondPage);
    await expect(secondPage.getByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
  },
);

test(
  'the owner cancels a reset that someone with their e-mail started',
  { tag: '@app-lock' },
  async ({ page, secondPage }) => {
    const session = await setPin(await createAccount());
    await openApp(secondPage);
    await signIn(secondPage, session.account.email);
    await secondPage.getByRole('button', { name: 'Forgot your PIN?' }).click();
    await secondPage.getByRole('button', { name: 'Start the reset' }).click();
    await expect(secondPage.getByRole('heading', { name: 'The wait has started' })).toBeVisible();

    await openApp(page, { session, path: '/settings' });
    await enterPin(page);
    await page.getByRole('button', { name: 'Cancel the reset' }).click();
    await expect(page.getByText('Reset cancelled.')).toBeVisible();
  },
);

test('an e-mail code opens a locked phone 72 hours after the request', { tag: '@app-lock' }, async ({ page }) => {
  const session = await setPin(await createAccount());
  await requestPinReset(session);
  await backdateAccount(session, 3);
  await openApp(page, { session });
  await page.getByRole('button', { name: 'Forgot your PIN?' }).click();
  await page.getByRole('button', { name: 'Reset my PIN' }).click();
  await enterCode(page, await waitForCode(session, 2));
  await expect(page.getByRole('button', { name: 'Choose a PIN' })).toBeVisible();
});

test('a page being written survives the lock', { tag: '@app-lock' }, async ({ page }) => {
  await openApp(page, { session: await setPin(await createAccount()), path: '/write' });
  await enterPin(page);
  await getPageText(page).fill('Half a thought');
  await switchAppsAndReturn(page);
  await enterPin(page);
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await expect(getPageText(page)).toHaveText('Half a thought');
});
