import { createScreeningResult, EMPTY_SAFETY_PLAN } from '@wellness/domain';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../../../src/data/api/api-client';
import { ApiError } from '../../../src/data/api/api-error';
import { defineValue } from '../../../src/data/values/value-store';
import { exportJournal } from '../../../src/features/data-export/journal-pdf/export-journal';
import { readSummaryRecords, selectSummaryRecords } from '../../../src/features/data-export/summary/read-summary';
import { renderSummaryHtml } from '../../../src/features/data-export/summary/summary-html';
import { readBook } from '../../../src/features/journal/journal-records';
import { JPEG_BYTES } from '../../fakes/attachments-fakes';
import { MemoryExportDirectory } from '../../fakes/memory-export-directory';
import { createPhone, listEntries, openEditor } from '../journal-editor/editor-fixtures';
import { saveCheckIn, saveEntry } from '../records/record-fixtures';
import { createDocumentContext, readExportedFiles, TASK_CONTROL } from './export-fixtures';

const createFailingPhone = (code) =>
  createPhone({ apiClient: createApiClient(() => Promise.reject(new ApiError(code, code))) });
const createOfflinePhone = () => createFailingPhone('network_unavailable');

async function printJournal(phone, range) {
  const directory = new MemoryExportDirectory();
  await exportJournal(phone, { directory, documentContext: await createDocumentContext(), range }, TASK_CONTROL);
  return Buffer.concat([...directory.chunksByFileName.values()].flat()).toString();
}

async function writePage(phone, text, request, photoUris = []) {
  const editor = openEditor(phone, request);
  editor.typeText(text);
  if (photoUris.length > 0) await editor.addPhotos(...photoUris);
  await editor.saveEntry();
  return listEntries(phone)[0];
}

function saveUnreadableEntry({ recordStore, storage }) {
  saveEntry(recordStore, 'Damaged', { id: 'damaged' });
  storage.setString(
    storage.listKeys().find((key) => key.includes('/damaged/')),
    '{',
  );
}

afterEach(() => vi.unstubAllEnvs());

describe('exportArchive', () => {
  it('includes unsynced writing, trash and revisions', async () => {
    const phone = createOfflinePhone();
    const { id } = saveEntry(phone.recordStore, 'First');
    // A revision is kept only of another device's edit, so the stored version is attributed to one.
    const key = phone.storage.listKeys().find((storageKey) => storageKey.includes(id));
    const deviceId = Object.keys(phone.recordStore.getRecord('journal_entry', id).version)[0];
    phone.storage.setString(key, phone.storage.getString(key).replace(deviceId, 'ff'));
    saveEntry(phone.recordStore, 'Second', { id, baseVersion: {} });
    phone.recordStore.trashRecord(saveEntry(phone.recordStore, 'Third').id);
    const records = (await readExportedFiles(phone))['unsynced-records.json'];
    expect(records.map(({ text, state }) => `${text} ${state}`).sort()).toEqual([
      'First revision',
      'Second live',
      'Third trashed',
    ]);
  });

  it('includes every page of records that only the server has', async () => {
    const firstPage = { items: [{ id: 'first' }], nextCursor: 'next' };
    const lastPage = { items: [{ id: 'last' }], nextCursor: null };
    const apiClient = { request: async (_route, { body }) => (body.cursor === null ? firstPage : lastPage) };
    expect((await readExportedFiles(createPhone({ apiClient })))['records.json']).toEqual([
      { id: 'first' },
      { id: 'last' },
    ]);
  });

  it('includes a draft with its photo', async () => {
    const phone = createOfflinePhone();
    await openEditor(phone).addPhotos('photo.jpg');
    const files = await readExportedFiles(phone);
    const [draft] = Object.values(files['phone.json']);
    expect(files[`attachments/${draft.entry.attachments[0].id}.jpg`]).toEqual([...JPEG_BYTES]);
  });

  it.each(['health/summary', 'attachments/key', 'app-lock/pin'])('leaves out the phone value %s', async (key) => {
    const phone = createOfflinePhone();
    phone.accountValues.setValue(defineValue(key, null), [1]);
    expect((await readExportedFiles(phone))['phone.json']).toEqual({});
  });

  it('lists in the manifest what it could not download', async () => {
    const phone = createOfflinePhone();
    const { data } = await writePage(phone, 'Fair', {}, ['photo.jpg']);
    phone.privateFiles.bytesByPath.clear();
    expect((await readExportedFiles(phone))['manifest.json']).toMatchObject({
      formatVersion: 1,
      missingSections: expect.arrayContaining(['records', 'chat-messages']),
      missingAttachmentIds: [data.attachments[0].id],
    });
  });

  it('lists an unreadable record in the manifest and exports the others', async () => {
    const phone = createOfflinePhone();
    saveUnreadableEntry(phone);
    saveEntry(phone.recordStore, 'Intact');
    expect(await readExportedFiles(phone)).toMatchObject({
      'manifest.json': { unreadableRecordIds: ['damaged'] },
      'unsynced-records.json': [{ text: 'Intact' }],
    });
  });

  it('stops when the server refuses the PIN', async () => {
    await expect(readExportedFiles(createFailingPhone('pin_wrong'))).rejects.toMatchObject({ code: 'pin_wrong' });
  });
});

describe('exportJournal', () => {
  it('keeps markup in an entry as text', async () => {
    const phone = createOfflinePhone();
    saveEntry(phone.recordStore, '<b>hi</b>');
    expect(await printJournal(phone)).toContain('&#60;b&#62;hi&#60;/b&#62;');
  });

  it('prints the other pages when one is unreadable', async () => {
    const phone = createOfflinePhone();
    saveUnreadableEntry(phone);
    saveEntry(phone.recordStore, 'Intact');
    expect(await printJournal(phone)).toContain('Intact');
  });

  it('prints only the chosen dates', async () => {
    const phone = createOfflinePhone();
    for (const localDate of ['2025-12-31', '2026-01-01'])
      saveEntry(phone.recordStore, `On ${localDate}`, { localDate });
    expect((await printJournal(phone, { from: '2026-01-01', to: '2026-12-31' })).match(/On [\d-]+/g)).toEqual([
      'On 2026-01-01',
    ]);
  });
});

describe('the summary', () => {
  it.each([
    ['moods', 'My mood'],
    ['screenings', 'GAD-7'],
    ['safetyCheck', 'C-SSRS'],
    ['safetyPlan', 'Call Nani'],
  ])('holds only the picked part %s', async (part, expectedText) => {
    const { recordStore } = createOfflinePhone();
    const today = saveCheckIn(recordStore).localDate;
    recordStore.saveRecords([
      { type: 'screening_result', data: createScreeningResult('gad7', [1, 1, 1, 1, 1, 1, 1]) },
      { type: 'screening_result', data: createScreeningResult('cssrs', [1, 0, null, null, null, 0, null]) },
      {
        type: 'safety_plan',
        id: 'safety_plan',
        data: { ...EMPTY_SAFETY_PLAN, supportPeople: [{ text: 'Call Nani' }] },
      },
    ]);
    const records = selectSummaryRecords(readSummaryRecords(recordStore, today), [part]);
    const html = await renderSummaryHtml(await createDocumentContext(), { today, name: null, message: '', ...records });
    expect(html.match(/My mood|GAD-7|C-SSRS|Call Nani|Meera/g)).toEqual([expectedText]);
  });

  it.each(['bn', 'mr'])('writes dates and counts with the digits 0 to 9 in %s', async (language) => {
    const { recordStore } = createOfflinePhone();
    const today = saveCheckIn(recordStore).localDate;
    const content = { today, name: null, message: '', ...readSummaryRecords(recordStore, today) };
    expect(await renderSummaryHtml(await createDocumentContext(language), content)).not.toMatch(/[०-९০-৯]/);
  });
});

describe('a page picked for 3 November and saved again', () => {
  it.each(['Europe/Berlin', 'Pacific/Honolulu', 'Pacific/Auckland'])(
    'has that date everywhere in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      const phone = createOfflinePhone();
      phone.clock.timeZone = timeZone;
      const { id: entryId } = await writePage(phone, 'Fog', { date: '2026-11-03' });
      await writePage(phone, 'Fog again', { entryId });
      expect({
        editor: openEditor(phone, { entryId }).getState().draft.localDate,
        book: readBook(phone.recordStore, null).pages[0].localDate,
        calendar: phone.recordStore.listKeys(['journal_entry'])[0].localDate,
        json: (await readExportedFiles(phone))['unsynced-records.json'][0].localDate,
        pdf: /<h3>(.*)<\/h3>/.exec(await printJournal(phone))[1],
      }).toEqual({
        editor: '2026-11-03',
        book: '2026-11-03',
        calendar: '2026-11-03',
        json: '2026-11-03',
        pdf: expect.stringMatching(/^Tuesday,? 3\sNovember$/),
      });
    },
  );
});
