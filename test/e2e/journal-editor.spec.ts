import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createAccount, createSecondSession } from '../support/dev-api.ts';
import { openApp, openPath, setAirplaneMode } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  addDrawing,
  addPhotos,
  getPageText,
  pickFiles,
  pressButton,
  recordVoiceClip,
  typeWithFormat,
} from '../support/journal-editor.ts';
import { createCameraPhoto, createPhoto, GPS_MARKER } from '../support/sample-photos.ts';
import { expectAccessibleText } from './support/accessibility-tree.ts';

function readEntry(page: Page) {
  return page.evaluate(() => {
    const { recordStore } = window.previewServices.sessionManager.store.getState().accountServices;
    return recordStore.listRecords('journal_entry')[0].data;
  });
}

async function savePage(page: Page) {
  await pressButton(page, 'Done');
  await expectAccessibleText(page, 'Page saved');
}

async function reconnectAndSync(page: Page) {
  await setAirplaneMode(page, false);
  await page.waitForFunction(
    () => window.previewServices.sessionManager.store.getState().accountServices.syncEngine.countUnsynced() === 0,
  );
}

test(
  'a page written in airplane mode reaches a second device',
  { tag: ['@journal', '@acceptance-07'] },
  async ({ page, secondPage }) => {
    const session = await createAccount();
    await openApp(page, { session, path: '/journal', settings: { isAirplaneMode: true } });
    await pressButton(page, 'Write a page');
    await getPageText(page).fill('Written above the clouds');
    await savePage(page);
    await setAirplaneMode(page, false);
    await page.getByRole('tab', { name: 'You' }).click();
    await page.getByRole('button', { name: 'Backup, Backed up' }).waitFor();

    await openApp(secondPage, { session: await createSecondSession(session), path: '/book' });
    await expectAccessibleText(secondPage, 'Written above the clouds');
  },
);

test.describe('the editor', { tag: '@journal' }, () => {
  test('sends a full offline page to a second device with identical attachment hashes', async ({
    page,
    secondPage,
  }) => {
    const session = await createAccount();
    await openApp(page, { session, path: '/write', settings: { isAirplaneMode: true } });
    await getPageText(page).fill('A day with ');
    await typeWithFormat(page, 'Bold', 'everything');
    await addDrawing(page);
    await pickFiles(page, await Promise.all([0, 1, 2, 3].map((index) => createPhoto(page, index))));
    await recordVoiceClip(page);
    await savePage(page);
    await reconnectAndSync(page);
    const expectedHashes = (await readEntry(page)).attachments.map(({ sha256 }) => sha256).sort();

    const downloadedHashes: string[] = [];
    secondPage.on('response', async (response) => {
      if (!response.url().includes('authorId=')) return;
      downloadedHashes.push(
        createHash('sha256')
          .update(await response.body())
          .digest('hex'),
      );
    });
    await openApp(secondPage, { session: await createSecondSession(session), path: '/book' });
    await pressButton(secondPage, 'Play voice clip');

    await expect(secondPage.getByRole('button', { name: 'Pause voice clip' })).toBeVisible();
    await expect(secondPage.getByText('everything', { exact: true })).toHaveCSS('font-weight', '700');
    expect(new Set(expectedHashes).size).toBe(6);
    await expect.poll(() => downloadedHashes.sort()).toEqual(expectedHashes);
  });

  test('says on a second device that only the words are backed up while a photo is not uploaded', async ({
    page,
    secondPage,
  }) => {
    const session = await createAccount();
    await openApp(page, { session, path: '/write' });
    await page.route('**/v1/attachments/*', (route) => route.abort());
    await addPhotos(page, 1);
    await Promise.all([page.waitForRequest((request) => request.method() === 'PUT'), savePage(page)]);

    await openApp(secondPage, { session: await createSecondSession(session), path: '/book' });
    await secondPage.getByText('Still on the phone it was added on.').waitFor();
    await expect(secondPage.getByText('Words backed up')).toBeVisible();
  });

  test('says on a second device that an uploaded voice clip is backed up before it is played', async ({
    page,
    secondPage,
  }) => {
    const session = await createAccount();
    await openApp(page, { session, path: '/write', settings: { isAirplaneMode: true } });
    await recordVoiceClip(page);
    await savePage(page);
    await reconnectAndSync(page);

    await openApp(secondPage, { session: await createSecondSession(session), path: '/book' });
    await expect(secondPage.getByText('Backed up', { exact: true })).toBeVisible();
  });

  test('shows Redo without scrolling at a width of 320', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, { session: await createAccount(), path: '/write' });
    await pressButton(page, 'More formatting');
    await expect(page.getByRole('button', { name: 'Redo' })).toBeInViewport({ ratio: 1 });
  });

  test('uploads a camera photo upright, downscaled and without its location', async ({ page }) => {
    await openApp(page, { session: await createAccount(), path: '/write' });
    await pickFiles(page, [await createCameraPhoto(page)]);
    const [upload] = await Promise.all([page.waitForRequest((request) => request.method() === 'PUT'), savePage(page)]);

    expect((await readEntry(page)).attachments).toMatchObject([{ width: 1536, height: 2048 }]);
    expect(upload.postDataBuffer().toString('latin1')).not.toMatch(new RegExp(`Exif|${GPS_MARKER}`));
  });

  test('keeps the caret visible for 40 lines, and returns them after a kill during a photo pick', async ({ page }) => {
    await openApp(page, { session: await createAccount(), path: '/write' });
    const lines = Array.from({ length: 40 }, (_, index) => String(index + 1));
    await getPageText(page).pressSequentially(lines.join('\n'));
    await expect(getPageText(page).getByText('40')).toBeInViewport({ ratio: 1 });
    await pressButton(page, 'Add photos');
    await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose from your photos')]);

    await openPath(page, '/journal');
    await page.getByRole('button', { name: 'Unfinished page' }).click();
    await expect(getPageText(page).getByRole('paragraph')).toHaveText(lines);
  });

  test('keeps the text of pasted headings, links, quotes and tables', async ({ page }) => {
    await openApp(page, { session: await createAccount(), path: '/write' });
    await getPageText(page).evaluate((element) => {
      const clipboardData = new DataTransfer();
      const html = '<h1>Plan</h1><blockquote>Read <a href="#notes">notes</a></blockquote><table><tr><td>at six</table>';
      clipboardData.setData('text/html', html);
      element.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    });
    await savePage(page);

    const { body } = await readEntry(page);
    expect(body.content.map(({ content }) => content[0].text)).toEqual(['Plan', 'Read notes', 'at six']);
  });

  test('doubles nothing when a transliterating keyboard composes a word', async ({ page }) => {
    await openApp(page, { session: await createAccount(), path: '/write' });
    await getPageText(page).click();
    const devTools = await page.context().newCDPSession(page);
    for (const text of ['n', 'nam', 'नम', 'नमस्ते']) {
      await devTools.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
      await page.getByText('Saved').waitFor();
    }
    await page.keyboard.insertText('नमस्ते');
    await savePage(page);

    expect((await readEntry(page)).body.content).toEqual([
      { type: 'paragraph', content: [{ type: 'text', text: 'नमस्ते' }] },
    ]);
  });
});

test('dragging the handle down closes the paper picker', { tag: '@journal' }, async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/write' });
  await pressButton(page, 'Paper and page options');

  await page.getByTestId('sheet-handle').hover();
  await page.mouse.down();
  await page.mouse.move(195, 700, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('radio', { name: 'Kraft' })).toHaveCount(0);
});
