import { createCheckIn } from '../../packages/domain/src/index.ts';
import { createAccount, createSecondSession } from '../support/dev-api.ts';
import { DEVICE_OPTIONS, openApp, setAirplaneMode } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { createEntryInput, dragPage } from '../support/journal.ts';
import { saveRecords } from '../support/records.ts';

const TAGS = { tag: '@journal' };
const ENTRIES = [
  createEntryInput('first', '2026-11-03', 'कल परीक्षा है'),
  createEntryInput('second', '2026-11-04', 'Walked home with Riya'),
];

async function openJournal(page, path, records) {
  const session = await createAccount();
  await openApp(page, { session, path });
  await saveRecords(page, records);
  return session;
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

test('the cover opens, and a drag turns the page in both directions', TAGS, async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openJournal(page, '/journal', ENTRIES);
  await pressButton(page, 'Open your journal');
  await expect(page.getByText('Page 2 of 2')).toBeVisible();

  await dragPage(page, [0.15, 0.7], [0.85, 0.7]);
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Tuesday 3' })).toBeVisible();

  await dragPage(page, [0.9, 0.7], [0.2, 0.6]);
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Wednesday 4' })).toBeVisible();
});

test('a search in Devanagari opens the matching page', TAGS, async ({ page }) => {
  await openJournal(page, '/book', ENTRIES);
  await pressButton(page, 'List and search pages');
  await page.getByRole('textbox', { name: 'Search your pages' }).fill('परीक्षा');
  await expect(page.getByText('1 result')).toBeVisible();
  await pressButton(page, 'कल परीक्षा है');
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
});

test('an entry of 100,000 characters scrolls to its last words', TAGS, async ({ page }) => {
  const text = `${'One more line here. '.repeat(4999)}\nThese are the last.`;
  await openJournal(page, '/book', [createEntryInput('long', '2026-11-03', text)]);
  await page.getByRole('heading', { name: 'Tuesday 3' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('These are the last.')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
});

test('a deleted check-in returns from the trash to the page of its day', TAGS, async ({ page }) => {
  const checkIns = Object.entries({ sad: '08:00', calm: '20:00' }).map(([mood, time]) => ({
    type: 'check_in',
    createdAt: `2026-11-03T${time}:00+05:30`,
    data: createCheckIn({ mood, tags: [], note: '' }),
  }));
  await openJournal(page, '/journal', checkIns);
  await pressButton(page, 'Open your journal');
  await pressButton(page, 'More for the check-in from 8:00 am');
  await pressButton(page, 'Move to the trash');
  await pressButton(page, 'Delete check-in');
  await expect(page.getByText('1 check-in')).toBeVisible();

  await pressButton(page, /^Back$/);
  await pressButton(page, /^Trash/);
  await pressButton(page, /^Restore$/);
  await pressButton(page, 'Back to the journal');
  await pressButton(page, 'Open your journal');
  await expect(page.getByText('2 check-ins')).toBeVisible();
});

test('the text that lost a conflict can be read and restored', TAGS, async ({ page, secondPage }) => {
  const session = await openJournal(page, '/book', [createEntryInput('entry', '2026-11-03', 'Original')]);
  await expect(page.getByText('Backed up')).toBeVisible();
  await openApp(secondPage, { session: await createSecondSession(session), path: '/book' });
  await expect(secondPage.getByText('Original')).toBeVisible();

  await setAirplaneMode(page, true);
  await saveRecords(secondPage, [createEntryInput('entry', '2026-11-03', 'From the second phone')]);
  await expect(secondPage.getByText('From the second phone')).toBeVisible();
  await expect(secondPage.getByText('Backed up')).toBeVisible();
  await saveRecords(page, [createEntryInput('entry', '2026-11-03', 'From the first phone')]);
  await setAirplaneMode(page, false);

  await pressButton(page, 'This page has another version');
  await expect(page.getByText('From the second phone')).toBeVisible();
  await pressButton(page, 'Use this version');
  await pressButton(page, 'Done');
  await expect(page.getByText(/^From the/)).toHaveText('From the second phone');
});

test('book and calendar show 3 November in Berlin, Honolulu and Auckland', TAGS, async ({ browser }) => {
  for (const timezoneId of ['Europe/Berlin', 'Pacific/Honolulu', 'Pacific/Auckland']) {
    const page = await browser.newPage({ ...DEVICE_OPTIONS, timezoneId });
    await openJournal(page, '/book', [createEntryInput('entry', '2026-11-20', 'Backdated')]);
    await pressButton(page, 'More for this page');
    await pressButton(page, 'Change the date');
    await page.getByRole('radio', { name: /\b3\sNovember/ }).click();
    await expect(page.getByRole('heading', { name: 'Tuesday 3' })).toBeVisible();
    await pressButton(page, 'Jump to a date');
    await expect(page.getByRole('radio', { name: 'has pages' })).toHaveAccessibleName(/\b3\sNovember/);
    await page.close();
  }
});
