import { createAccount } from '../support/dev-api.ts';
import { openApp } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';

test('a reminder that launches the app opens the check-in', { tag: '@reminders' }, async ({ page }) => {
  await openApp(page, { session: await createAccount(), settings: { launchNotificationPath: '/check-in' } });

  await expect(page.getByRole('button', { name: 'Anxious', exact: true })).toBeVisible();
});
