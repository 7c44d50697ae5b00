import { createAccount } from '../support/dev-api.ts';
import { openApp } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { saveSampleCheckIn } from './support/check-ins.ts';
import { reportCrisisEvent } from './support/crisis.ts';
import { pressButtons } from './support/exercises.ts';

const tag = ['@trends', '@acceptance-09'];

test('a free user who opens mood trends gets the paywall', { tag }, async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/you' });
  await saveSampleCheckIn(page);
  await pressButtons(page, 'Trends');

  await expect(page.getByRole('button', { name: 'See Premium' })).toBeVisible();
  await expect(page.getByRole('img', { name: /Mood chart/ })).toHaveCount(0);
});

test('a Premium user who opens mood trends gets the 30-day chart', { tag }, async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(page, { session: await createAccount({ entitlements: ['premium'] }), path: '/you' });
  await saveSampleCheckIn(page, { mood: 'calm' });
  await pressButtons(page, 'Trends');

  await expect(page.getByRole('img', { name: /^Mood chart for the last 30 days\. .+: Calm\.$/ })).toBeVisible();
});

test('a crisis window removes every mention of Premium from mood trends', { tag: '@trends' }, async ({ page }) => {
  const session = await createAccount();
  await reportCrisisEvent(session, { severity: 'low' });
  await openApp(page, { session, path: '/trends' });

  await expect(page.getByRole('heading', { name: 'Charts can wait' })).toBeVisible();
  await expect(page.getByText('Premium').filter({ visible: true })).toHaveCount(0);
});

test('the calendar lists its check-ins for editing', { tag: '@trends' }, async ({ page }) => {
  await openApp(page, { session: await createAccount({ entitlements: ['premium'] }), path: '/trends' });
  await saveSampleCheckIn(page, { mood: 'calm', note: 'A slow morning' });
  await pressButtons(page, 'List your check-ins day by day');
  await page.getByRole('button', { name: /^Calm, .+, Today$/ }).click();

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('A slow morning');
});
