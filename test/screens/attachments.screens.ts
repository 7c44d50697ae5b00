import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createJournalEntry } from '../../packages/domain/src/index.ts';
import { openPath } from '../support/device.ts';
import { addDrawing, addPhotos, getPageText, pressButton, recordVoiceClip } from '../support/journal-editor.ts';
import { saveRecords } from '../support/records.ts';
import type { ScreenDefinition } from './screen-definition.ts';

const TEXT = 'The whole sky went orange on the way back from tuition.';

async function startPageWithPhotos(page: Page, photoCount: number) {
  await getPageText(page).fill(TEXT);
  await addPhotos(page, photoCount);
  await pressButton(page, 'Photo 1');
  await page.getByRole('textbox', { name: 'Caption' }).fill('the walk home');
  await pressButton(page, 'Keep it');
}

async function saveAndRead(page: Page) {
  await pressButton(page, 'Done');
  await pressButton(page, 'Read it');
  await page.getByRole('button', { name: 'Open photo 1' }).waitFor();
}

async function openPhotoViewer(page: Page) {
  await startPageWithPhotos(page, 3);
  await saveAndRead(page);
  await page.getByRole('button', { name: 'Open photo 1' }).click();
  await page.getByRole('heading', { name: '1 of 3' }).waitFor();
}

/** Opens a page whose files are on neither this phone nor the server. */
async function openPageWithoutFiles(page: Page, expectedText: string) {
  const createFile = () => ({ id: randomUUID(), byteCount: 1, sha256: '0'.repeat(64) });
  const attachments = [
    { kind: 'photo', ...createFile(), width: 3, height: 3, caption: 'the walk home' },
    { kind: 'drawing', ...createFile() },
  ];
  await saveRecords(page, [{ type: 'journal_entry', id: 'page', data: createJournalEntry(TEXT, { attachments }) }]);
  await openPath(page, '/book?entryId=page');
  await page.getByText(expectedText).first().waitFor();
}

export const screens: ScreenDefinition[] = [
  {
    name: 'attachments',
    route: '(active)/book',
    states: {
      page: {
        path: '/write',
        async prepare({ page }) {
          await startPageWithPhotos(page, 1);
          await addDrawing(page);
          await recordVoiceClip(page);
          await saveAndRead(page);
        },
      },
      offline: {
        path: '/journal',
        settings: { isAirplaneMode: true },
        prepare: ({ page }) => openPageWithoutFiles(page, 'Connect to load this.'),
      },
      'not-uploaded': { path: '/journal', prepare: ({ page }) => openPageWithoutFiles(page, 'Still on the phone') },
      corrupt: {
        path: '/journal',
        async prepare({ page }) {
          await page.route(/attachments\/.*authorId/, (route) => route.fulfill({ body: 'damaged' }));
          await openPageWithoutFiles(page, 'This file is damaged');
        },
      },
      'over-quota': {
        path: '/write',
        async prepare({ page }) {
          const json = { code: 'attachment_quota_exceeded', message: '' };
          await page.route('**/v1/attachments/*', (route) => route.fulfill({ status: 413, json }));
          await startPageWithPhotos(page, 2);
          await saveAndRead(page);
          await page.getByText('backup is full').waitFor();
        },
      },
    },
  },
  {
    name: 'photo-viewer',
    route: '(active)/book',
    states: {
      default: { path: '/write', prepare: ({ page }) => openPhotoViewer(page) },
      zoomed: {
        path: '/write',
        async prepare({ page }) {
          await openPhotoViewer(page);
          for (const name of ['Zoom in', 'See more to the left', 'See more to the left']) await pressButton(page, name);
        },
      },
    },
  },
];
