import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { createAccount } from '../support/dev-api.ts';
import { listPreviewEvents, openApp, openPath } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { sendChatMessage } from './support/chat.ts';
import { selectMood } from './support/check-ins.ts';
import { pressButtons } from './support/exercises.ts';
import { setUpHealthSync, storeHealthSyncMode } from './support/health.ts';

const MARKER_VALUES = { sleepMinutes: 647, stepCount: 98_761, heartRate: 1873, mindfulMinutes: 853 };
/** Each marker as a number, as displayed, and as seconds or milliseconds, unless it is part of an id, token or time. */
const MARKER_PATTERN = /(?<![\w.+-])(647|10h 47m|38820(000)?|98,?761|1,?873|853|51180(000)?)(?![\w+-])/;
/** Shows that the inspected requests, storage and export do contain what the user wrote. */
const CONTROL_TEXT = 'A long walk after class';

test('health values appear in no request, stored item or exported file', { tag: '@health' }, async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push([request.url(), request.postData()].join(' ')));
  // The mindful minutes must fit between midnight and the current time.
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' });
  await page.clock.install({ time: new Date(`${today}T15:00+05:30`) });
  const session = await createAccount({ entitlements: ['premium'] });
  await openApp(page, { session, settings: { healthValues: MARKER_VALUES } });
  await setUpHealthSync(page);
  for (const text of ['10h 47m', '98,761', '1,873 bpm', '853 min']) await expect(page.getByText(text)).toBeVisible();

  await selectMood(page, 'Calm');
  await page.getByRole('textbox', { name: 'Note' }).fill(CONTROL_TEXT);
  await Promise.all([page.waitForResponse('**/v1/sync/push'), pressButtons(page, 'Save check-in')]);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await Promise.all([
    page.waitForRequest((request) => request.postData()?.includes('How did I sleep?') ?? false),
    sendChatMessage(page, 'How did I sleep?'),
  ]);
  await page.getByRole('tab', { name: 'You' }).click();
  await pressButtons(page, 'Trends');
  await page.getByRole('heading', { name: 'What came together' }).waitFor();
  // A reload would empty the query cache, so the export is opened from inside the app.
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Export my data' }).click();
  await pressButtons(page, 'Make my copy');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButtons(page, 'Save or share')]);

  const exportedFiles = Object.values(unzipSync(await readFile(await download.path()))).map((bytes) =>
    strFromU8(bytes),
  );
  const storedItems = await page.evaluate(() =>
    Object.entries(localStorage).flatMap(([key, value]) => (key.startsWith('preview/') ? [] : `${key} ${value}`)),
  );
  for (const texts of [requests, storedItems, exportedFiles]) {
    expect(texts.join('\n')).toContain(CONTROL_TEXT);
    expect(texts.filter((text) => MARKER_PATTERN.test(text))).toEqual([]);
  }
});

test('an exercise is written as mindful minutes only after the user opts in', { tag: '@health' }, async ({ page }) => {
  async function completeExercise() {
    await openPath(page, '/exercise/physiological-sigh');
    await pressButtons(page, 'Start');
    await page.clock.fastForward('00:30');
    await page.getByText('How do you feel now?').waitFor();
    return listPreviewEvents(page, 'saveMindfulSession');
  }

  await page.clock.install();
  await openApp(page, { session: await createAccount({ entitlements: ['premium'] }), path: '/you' });
  await storeHealthSyncMode(page, 'read');
  expect(await completeExercise()).toEqual([]);

  await openPath(page, '/you');
  await page.getByRole('switch', { name: 'Save mindful minutes' }).click();
  await page.getByRole('switch', { name: 'Save mindful minutes', checked: true }).waitFor();
  expect(await completeExercise()).toHaveLength(1);
});
