import { openPath } from '../support/device.ts';
import { corruptRecord, createEntryInput, dragPage } from '../support/journal.ts';
import { addDrawing, addPhotos, recordVoiceClip } from '../support/journal-editor.ts';
import { saveRecords } from '../support/records.ts';
import {
  CHECK_INS,
  ENTRY_BY_PAPER,
  FORMATTED_ENTRY,
  SAMPLE_RECORDS,
  SUPPORTER_NOTE,
  TEXT_BY_SCRIPT,
} from './journal-samples.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';

const OFFLINE = { isAirplaneMode: true };

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function waitForText(page, text) {
  return page.getByText(text).first().waitFor();
}

/** Seeds records, performs steps, and waits for expectedText. */
function defineState(path, records, expectedText, ...steps): ScreenState {
  return {
    path,
    account: { displayName: 'Meera' },
    async prepare({ page }) {
      await saveRecords(page, records);
      for (const step of steps) await (typeof step === 'string' ? pressButton(page, step) : step(page));
      await waitForText(page, expectedText);
    },
  };
}

function defineHistoryState(path, expectedText, ...steps): ScreenState {
  return { ...defineState(path, [], expectedText, ...steps), account: { displayName: 'Meera', hasHistory: true } };
}

function defineReadErrorState(path): ScreenState {
  async function failReads(page) {
    await page.evaluate(() => {
      const { recordStore } = window.previewServices.sessionManager.store.getState().accountServices;
      recordStore.listKeys = recordStore.listRevisions = () => {
        throw new Error('Read failed');
      };
    });
    await saveRecords(page, [FORMATTED_ENTRY]);
  }
  return { ...defineState(path, [], 'That got stuck', failReads), settings: OFFLINE };
}

function defineCorruptRecordState(path, expectedText): ScreenState {
  const steps = [(page) => corruptRecord(page, 'kraft'), (page) => openPath(page, path)];
  return { ...defineState('/book', SAMPLE_RECORDS, expectedText, ...steps), settings: OFFLINE };
}

function defineCurlState(path, from, to): ScreenState {
  const steps = [(page) => waitForText(page, 'Backed up'), (page) => dragPage(page, from, to)];
  return { ...defineState(path, SAMPLE_RECORDS, 'Backed up', ...steps), hasMotion: true };
}

function createSearchStep(query) {
  return (page) => page.getByRole('textbox', { name: 'Search your pages' }).fill(query);
}

function createRadioStep(name) {
  return (page) => page.getByRole('radio', { name }).last().click();
}

async function attachMedia(page) {
  await pressButton(page, 'Edit this page');
  await addPhotos(page, 1);
  await addDrawing(page);
  await recordVoiceClip(page);
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Edit this page' }).waitFor();
  await page.getByText('Page saved').waitFor({ state: 'hidden' });
}

function trashSamples(page) {
  return page.evaluate(() => {
    const { recordStore } = window.previewServices.sessionManager.store.getState().accountServices;
    for (const id of ['dotted', 'plain', 'kraft']) recordStore.trashRecord(id);
  });
}

/** Saves over a version by another device, as an editor does that was open during a sync. */
async function createConflict(page) {
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((storageKey) => storageKey.includes('/walk/'));
    localStorage.setItem(key, localStorage.getItem(key).replace('"version":{', '"version":{"other-device":1,'));
  });
  await saveRecords(page, [{ ...createEntryInput('walk', '2027-01-07', 'Walked home with Riya.'), baseVersion: {} }]);
}

function defineConflictState(path, expectedText, ...steps): ScreenState {
  return { ...defineState(path, [FORMATTED_ENTRY], expectedText, createConflict, ...steps), settings: OFFLINE };
}

const paperStates = Object.entries(ENTRY_BY_PAPER).map(([paper, entry]) => [
  `paper-${paper}`,
  defineState('/book', [entry], 'Backed up'),
]);
const scriptStates = Object.entries(TEXT_BY_SCRIPT).map(([script, text]) => [
  `script-${script}`,
  defineState('/book', [createEntryInput(script, '2027-01-07', text)], 'Backed up'),
]);

export const screens: ScreenDefinition[] = [
  {
    name: 'shelf',
    route: '(youth)/(tabs)/journal/index',
    states: {
      default: defineState('/journal', SAMPLE_RECORDS, 'Today’s prompt'),
      empty: defineState('/journal', [], 'Page one is yours'),
      error: defineReadErrorState('/journal'),
    },
  },
  {
    name: 'book',
    route: '(active)/book',
    states: {
      'paper-lined': defineState('/book?entryId=walk', SAMPLE_RECORDS, 'Backed up'),
      ...Object.fromEntries([...paperStates, ...scriptStates]),
      'curl-forward': defineCurlState('/book?entryId=walk', [0.96, 0.9], [0.38, 0.75]),
      'curl-back': defineCurlState('/book', [0.1, 0.85], [0.75, 0.8]),
      attachments: defineState('/book', [ENTRY_BY_PAPER.kraft], 'Backed up', attachMedia),
      'check-ins': defineState('/book', CHECK_INS, 'Backed up'),
      'supporter-note': defineState('/book', [SUPPORTER_NOTE], 'Backed up'),
      'offline-conflict': defineConflictState('/book', 'This page has another version'),
      actions: defineState('/book', [FORMATTED_ENTRY], 'Change the date', 'More for this page'),
      'change-date': defineState('/book', [FORMATTED_ENTRY], 'January 2027', 'More for this page', 'Change the date'),
      delete: defineState('/book', [FORMATTED_ENTRY], 'Delete this page?', 'More for this page', 'Move to the trash'),
      'jump-to-date': defineHistoryState('/book', 'Jump to a date', 'Jump to a date', 'Previous month'),
      empty: defineState('/book', [], 'Page one is yours'),
      missing: defineState('/book?entryId=unknown', SAMPLE_RECORDS, 'That page isn’t here'),
      'page-error': defineCorruptRecordState('/book', 'This page won’t open'),
      error: defineReadErrorState('/book'),
    },
  },
  {
    name: 'pages',
    route: '(youth)/pages',
    states: {
      default: defineState('/pages', SAMPLE_RECORDS, 'January 2027'),
      results: defineState('/pages', SAMPLE_RECORDS, '2 results', createSearchStep('optics')),
      'mood-filter': defineState(
        '/pages',
        SAMPLE_RECORDS,
        '1 result',
        createRadioStep('Check-ins'),
        createRadioStep('Grateful'),
      ),
      'no-results': defineState('/pages', SAMPLE_RECORDS, 'No pages like that', createSearchStep('giraffe')),
      'no-favorites': defineState('/pages?filter=favorite', CHECK_INS, 'No favourites yet'),
      'unreadable-page': defineCorruptRecordState('/pages?filter=favorite', 'wasn’t searched'),
      empty: defineState('/pages', [], 'Page one is yours'),
      error: defineReadErrorState('/pages'),
    },
  },
  {
    name: 'calendar',
    route: '(youth)/calendar',
    states: {
      default: defineHistoryState('/calendar', 'Add a page', 'Previous month', createRadioStep('has pages')),
      empty: defineState('/calendar', [], 'Nothing on this day'),
      error: defineReadErrorState('/calendar'),
    },
  },
  {
    name: 'trash',
    route: '(active)/trash',
    states: {
      default: defineState('/trash', SAMPLE_RECORDS, '30 days left', trashSamples),
      confirm: defineState('/trash', SAMPLE_RECORDS, 'Delete 3 pages for good?', trashSamples, 'Empty the trash'),
      empty: defineState('/trash', [], 'Nothing in the trash'),
      error: defineReadErrorState('/trash'),
    },
  },
  {
    name: 'revisions',
    route: '(active)/revisions',
    states: {
      default: defineConflictState('/revisions?entryId=walk', 'Use this version'),
      confirm: defineConflictState('/revisions?entryId=walk', 'Delete this version?', 'Delete this version'),
      empty: defineState('/revisions?entryId=walk', [FORMATTED_ENTRY], 'Just one version'),
      error: defineReadErrorState('/revisions?entryId=walk'),
    },
  },
];
