import { callApi, createAccount } from '../support/dev-api.ts';
import { listPreviewEvents, openApp, setAirplaneMode, setDeviceValues } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { addSubscription, buyMonthlyPlan, createAccessCode, submitAccessCode } from './support/premium.ts';

test.describe('Premium', { tag: '@premium' }, () => {
  test(
    'an expired school code is refused and leaves Premium unchanged',
    { tag: '@acceptance-10' },
    async ({ page }) => {
      const session = await createAccount();
      await openApp(page, { session, path: '/you' });
      await page.getByRole('button', { name: 'Premium and school code' }).click();
      await page.getByRole('button', { name: 'I have a school code' }).click();
      await submitAccessCode(page, await createAccessCode('2020-01-01T00:00:00.000Z'));

      await expect(page.getByRole('alert')).toHaveText('Code expired. Ask your school for a new one.');
      expect(await callApi(session, 'GET /v1/entitlements')).toMatchObject({ grants: [] });
    },
  );

  test('a valid school code turns Premium on', async ({ page }) => {
    await openApp(page, { session: await createAccount(), path: '/premium?sheet=school-code' });
    await submitAccessCode(page, (await createAccessCode()).toLowerCase().replaceAll('-', ' '));

    await expect(page.getByRole('heading', { name: 'Premium is on' })).toBeVisible();
    await expect(page.getByText('Oakridge School')).toBeVisible();
  });

  test('the trial still applies after an offline restart', async ({ page }) => {
    await openApp(page, { session: await createAccount(), path: '/premium' });
    await page.getByRole('button', { name: 'Start 7-day free trial' }).click();
    await page.getByRole('heading', { name: 'Your trial is on' }).waitFor();
    await setAirplaneMode(page, true);
    await page.reload();

    await expect(page.getByRole('heading', { name: 'Your trial is on' })).toBeVisible();
  });

  test('a purchase that could not be verified is delivered after reconnecting', async ({ page }) => {
    await openApp(page, { session: await createAccount(), path: '/premium' });
    await page.getByRole('radio', { name: 'Monthly' }).waitFor();
    await setAirplaneMode(page, true);
    await buyMonthlyPlan(page);
    await page.getByText('We couldn’t confirm your purchase yet').waitFor();
    await setAirplaneMode(page, false);

    await expect(page.getByRole('heading', { name: 'Premium is on' })).toBeVisible();
  });

  for (const textScale of [1, 2]) {
    test(`a purchase error is in view on a small phone at text scale ${textScale}`, async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 568 });
      await openApp(page, { session: await createAccount(), path: '/premium', settings: { purchaseResult: 'failed' } });
      await setDeviceValues(page, { textScale });
      await buyMonthlyPlan(page);

      await expect(page.getByText('That didn’t go through')).toBeInViewport({ ratio: 1 });
    });
  }

  test("a subscriber reaches the store's page to cancel", async ({ page }) => {
    await openApp(page, { session: await createAccount(), path: '/premium' });
    await buyMonthlyPlan(page);
    await page.getByRole('button', { name: 'Manage or cancel' }).click();

    expect(await listPreviewEvents(page, 'openSubscriptionSettings')).toEqual(['premium_monthly']);
  });

  test("restoring another account's subscription is refused", async ({ page }) => {
    const purchaseToken = await addSubscription(await createAccount(), 'premium_monthly');
    const settings = { purchaseByToken: { [purchaseToken]: { isFinished: true } } };
    await openApp(page, { session: await createAccount(), path: '/premium', settings });
    await page.getByRole('button', { name: 'Restore' }).click();

    await expect(page.getByText('That subscription belongs to another account')).toBeVisible();
  });
});
