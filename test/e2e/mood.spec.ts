import { callApi, createAccount } from '../support/dev-api.ts';
import { DEVICE_OPTIONS, openApp } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { expectAccessibleText } from './support/accessibility-tree.ts';
import { selectMood } from './support/check-ins.ts';

async function pullCheckIns(session) {
  const { records } = await callApi(session, 'POST /v1/sync/pull', { cursor: {} });
  return records.filter(({ type }) => type === 'check_in');
}

test(
  'an anxious check-in creates a mood entry and a journal page with the same time',
  { tag: ['@mood', '@acceptance-05'] },
  async ({ page }) => {
    const session = await createAccount();
    await openApp(page, { session });
    await selectMood(page, 'Anxious');
    await page.getByRole('checkbox', { name: 'Exams' }).click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Physics mock on Monday');
    await page.getByRole('button', { name: 'Save check-in' }).click();

    await expect
      .poll(() => pullCheckIns(session))
      .toMatchObject([{ data: { moodEntry: { mood: 'anxious', tags: ['exams'] }, journalEntry: { kind: 'mood' } } }]);
    const [{ createdAt }] = await pullCheckIns(session);
    const time = new Date(createdAt).toLocaleTimeString(DEVICE_OPTIONS.locale, {
      timeStyle: 'short',
      timeZone: DEVICE_OPTIONS.timezoneId,
    });
    await expect(page.getByRole('button', { name: `Checked in at ${time} Anxious` })).toBeVisible();

    await page.getByRole('tab', { name: 'Journal' }).click();
    await page.getByRole('button', { name: /^Open your journal/ }).click();
    await expect(page.getByRole('heading', { name: 'Anxious', exact: true })).toBeVisible();
    await expectAccessibleText(page, time);
  },
);

test('a backdated check-in can be changed and then deleted', { tag: '@mood' }, async ({ page }) => {
  const openWeek = () => page.getByRole('button', { name: /Monday: / }).click();
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(page, { session: await createAccount(), path: '/you' });

  await openWeek();
  await page.getByRole('button', { name: 'Add a check-in for Yesterday' }).click();
  await page.getByRole('button', { name: 'Tired', exact: true }).click();
  await page.getByRole('button', { name: 'Save check-in' }).click();

  await openWeek();
  await page.getByRole('button', { name: /^Tired, .*Yesterday$/ }).click();
  await page.getByRole('button', { name: 'Change to Okay' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await openWeek();
  await page.getByRole('button', { name: /^Okay, .*Yesterday$/ }).click();
  await page.getByRole('button', { name: 'Delete check-in' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete check-in' }).click();
  await expect(page.getByText('Your check-ins will show up here.')).toBeVisible();
});
