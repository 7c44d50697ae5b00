import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { createJournalEntry } from '../../packages/domain/src/index.ts';
import { callApi, createAccount } from '../support/dev-api.ts';
import { openApp } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/journal-editor.ts';
import { saveRecords } from '../support/records.ts';
import { enterPin, setPin } from './support/app-lock.ts';
import { chooseImportFile, DAYLIO_CSV, importFile } from './support/portability.ts';

async function readServerSection(session, section) {
  const { exportToken } = await callApi(session, 'POST /v1/exports', { pin: null });
  return (await callApi(session, 'POST /v1/exports/pages', { exportToken, section, cursor: null })).items;
}

async function listSyncedMoods(session) {
  const { records } = await callApi(session, 'POST /v1/sync/pull', { cursor: {} });
  return records.map(({ data }) => data.moodEntry?.mood ?? 'page').sort();
}

test(
  'a Daylio file with custom moods arrives whole, as the user mapped it',
  { tag: '@data-import' },
  async ({ page }) => {
    const session = await createAccount();
    await openApp(page, { session, path: '/import' });
    await chooseImportFile(page, DAYLIO_CSV);
    await expect(page.getByText('Daylio’s file has no photos')).toBeVisible();
    await page.getByRole('button', { name: /a bit foggy.*Choose/ }).click();
    await page.getByRole('button', { name: 'Tired', exact: true }).click();
    await pressButton(page, 'Add 7 entries');
    await expect
      .poll(() => listSyncedMoods(session))
      .toEqual(['anxious', 'calm', 'calm', 'happy', 'page', 'sad', 'tired']);
  },
);

test('imported text creates no crisis event', { tag: '@data-import' }, async ({ page }) => {
  const session = await createAccount();
  await openApp(page, { session, path: '/import' });
  await importFile(page, DAYLIO_CSV);
  await pressButton(page, 'Open my journal');
  await page.waitForURL('**/journal');
  await expect.poll(() => listSyncedMoods(session)).toHaveLength(7);
  expect(await readServerSection(session, 'crisis-events')).toEqual([]);
});

test(
  'a pending account exports its account and unsynced writing after entering the PIN',
  { tag: '@data-export' },
  async ({ page }) => {
    const session = await setPin(await createAccount({ age: 15, state: 'pending_consent' }));
    await openApp(page, { session, path: '/export' });
    await enterPin(page);
    await saveRecords(page, [{ type: 'journal_entry', data: createJournalEntry('Only on this phone') }]);
    await pressButton(page, 'Make my copy');
    await enterPin(page);
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save or share')]);
    const files = unzipSync(await readFile(await download.path()));
    expect(
      ['account.json', 'unsynced-records.json', 'manifest.json'].map((path) => JSON.parse(strFromU8(files[path]))),
    ).toMatchObject([[{ email: session.account.email }], [{ text: 'Only on this phone' }], { missingSections: [] }]);
  },
);
