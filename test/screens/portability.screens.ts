import type { Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';
import {
  chooseImportBytes,
  chooseImportFile,
  DAY_ONE_JSON,
  DAYLIO_CSV,
  importFile,
} from '../e2e/support/portability.ts';
import { pressButton } from '../support/journal-editor.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import { clickToShow, waitForText } from './state-helpers.ts';

function createFileState(fileText: string, expectedText: string, encoding?: BufferEncoding): ScreenState {
  return {
    path: '/import',
    prepare: ({ page }) =>
      chooseImportFile(page, fileText, encoding).then(() => page.getByText(expectedText).first().waitFor()),
  };
}

function createArchiveState(expectedText: string, settings = {}): ScreenState {
  return {
    path: '/export',
    settings,
    prepare: ({ page }) => clickToShow(page, 'button', 'Make my copy', expectedText),
  };
}

/** Only the last entry has a photo, so a pending photo write blocks the import in its last batch. */
async function startArchiveImport(page: Page): Promise<void> {
  const entryCount = 250;
  const entries = Array.from({ length: entryCount }, (_, index) => ({
    creationDate: new Date(Date.UTC(2024, 0, index + 1)).toISOString(),
    text: 'A quiet day',
    photos: index === entryCount - 1 ? [{ md5: 'a' }] : [],
  }));
  await chooseImportBytes(
    page,
    zipSync({ 'Journal.json': strToU8(JSON.stringify({ entries })), 'photos/a.jpeg': new Uint8Array(1) }),
  );
  await page.getByRole('button', { name: /^Add \d+ entries/ }).click();
  await page.getByRole('heading', { name: 'Bringing your pages in' }).waitFor();
}

async function fillSummary(page: Page): Promise<void> {
  for (const name of [/^My moods/, /^Self-check results/, /^My safety plan/])
    await page.getByRole('switch', { name }).click();
  await page
    .getByRole('textbox', { name: 'What I want to say' })
    .fill('I haven’t been sleeping since the mocks began, and I don’t know how to tell anyone at home.');
  await page.getByText('Let a page say it first').scrollIntoViewIfNeeded();
}

export const screens: ScreenDefinition[] = [
  {
    name: 'import',
    route: '(youth)/import',
    // A mood label from the imported file.
    allowedFaults: /^untranslated: Anxious$/,
    states: {
      daylio: createFileState(DAYLIO_CSV, 'What did your moods mean?'),
      'mood-sheet': {
        path: '/import',
        prepare: ({ page }) =>
          chooseImportFile(page, DAYLIO_CSV).then(() => clickToShow(page, 'button', 'a bit foggy', 'Which is closest')),
      },
      start: { path: '/import', prepare: waitForText('Bring your old pages') },
      'day-one': createFileState(DAY_ONE_JSON, 'Entry 3'),
      'windows-1252': createFileState('full_date,mood\n2026-11-03,così così', 'look right?', 'latin1'),
      refused: createFileState('date,amount\n2026-11-03,40', 'Nothing was added'),
      progress: {
        path: '/import',
        settings: { importWriteResult: 'pending' },
        prepare: ({ page }) => startArchiveImport(page),
      },
      report: { path: '/import', prepare: ({ page }) => importFile(page, DAY_ONE_JSON) },
      undo: {
        path: '/import',
        prepare: ({ page }) =>
          importFile(page, DAYLIO_CSV).then(() => clickToShow(page, 'button', 'Undo last import', 'Remove them')),
      },
    },
  },
  {
    name: 'export',
    route: '(account)/export',
    states: {
      journal: {
        account: { hasHistory: true },
        path: '/export',
        prepare: ({ page }) => page.getByRole('radio', { name: /^My journal/ }).click(),
        visibleText: 'To read or print',
      },
      'journal-ready': {
        account: { hasHistory: true },
        path: '/export',
        async prepare({ page }) {
          await page.getByRole('radio', { name: /^My journal/ }).click();
          await clickToShow(page, 'button', 'Make my PDF', 'Your copy is ready');
        },
      },
      progress: createArchiveState('Making your copy', { exportWriteResult: 'pending' }),
      ready: createArchiveState('Your copy is ready'),
      'ready-offline': createArchiveState('Missing from this copy', { isAirplaneMode: true }),
      'parent-offline': {
        account: { role: 'parent' },
        path: '/export',
        settings: { isAirplaneMode: true },
        prepare: waitForText('You can still export'),
      },
      'disk-full': createArchiveState('We couldn’t make the file', { exportWriteResult: 'disk_full' }),
    },
  },
  {
    name: 'summary',
    route: '(youth)/summary',
    states: {
      filled: { account: { hasHistory: true }, path: '/summary', prepare: ({ page }) => fillSummary(page) },
      empty: { path: '/summary', prepare: waitForText('Nothing to add yet') },
      preview: {
        account: { hasHistory: true },
        path: '/summary',
        async prepare({ page }) {
          await fillSummary(page);
          await pressButton(page, 'Preview my page');
          await page.frameLocator('iframe').getByRole('heading', { name: 'My safety plan' }).waitFor();
        },
      },
    },
  },
];
