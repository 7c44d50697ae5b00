import { listLocalDates, suggestImportMoodMapping } from '@wellness/domain';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { undoLastImport } from '../../../src/features/data-import/last-import';
import { readImportFile } from '../../../src/features/data-import/read-import-file';
import { runImport } from '../../../src/features/data-import/run-import';
import { createFakeDataImportPorts, MemoryDocument } from '../../fakes/data-import-fakes';
import { createPhone, listEntries, restartPhone } from '../journal-editor/editor-fixtures';
import { listEntryTexts, saveEntry } from '../records/record-fixtures';

const createImportPhone = () => createPhone(createFakeDataImportPorts());
const createCsv = (rowCount, note = 'Tea') => `full_date,mood,note${`\n2026-11-03,good,${note}`.repeat(rowCount)}`;
const createJournal = (...entries) =>
  JSON.stringify({ entries: entries.map((entry) => ({ creationDate: '2026-11-03T10:00:00Z', ...entry })) });
const readFile = (content) => readImportFile(new MemoryDocument(content), 'UTC');
const countCheckIns = ({ recordStore }) => recordStore.listKeys(['check_in']).length;

function createArchive(photoCount, photoByteCount = 10) {
  const photos = Array.from({ length: photoCount }, (_, index) => ({ md5: `f${index}` }));
  const photoFiles = Object.fromEntries(
    photos.map(({ md5 }) => [`photos/${md5}.jpeg`, new Uint8Array(photoByteCount)]),
  );
  const unrelatedFiles = { '__MACOSX/._Tagebuch.json': Uint8Array.of(0xff), 'settings.json': strToU8('{}') };
  return zipSync(
    { 'Tagebuch.json': strToU8(createJournal({ text: 'Fair', photos })), ...photoFiles, ...unrelatedFiles },
    { level: 0 },
  );
}

async function importFile(phone, content, { stopFraction = Infinity, moodMapping } = {}) {
  const file = await readFile(content);
  const controller = new AbortController();
  const control = {
    signal: controller.signal,
    reportProgress: (fraction) => fraction >= stopFraction && controller.abort(),
  };
  return runImport(phone, { file, moodMapping: moodMapping ?? suggestImportMoodMapping(file.entries) }, control);
}

describe('readImportFile', () => {
  it.each([
    ['another app’s CSV', 'date,amount\n2026-11-03,40', 'unknown_format'],
    ['another app’s archive', zipSync({ 'notes.txt': strToU8('Hello') }), 'unknown_format'],
    ['a Daylio backup', zipSync({ 'backup.daylio': strToU8('e30=') }), 'daylio_backup'],
    ['a truncated archive', createArchive(1).slice(0, -30), 'truncated'],
    ['an archive with an altered byte', createArchive(1).with(80, 0x37), 'truncated'],
    ['a header without rows', createCsv(0), 'empty'],
  ])('refuses %s', async (_, content, reason) => {
    await expect(readFile(content)).rejects.toMatchObject({ reason });
  });

  it('refuses a text file over 64 MB', async () => {
    const document = Object.assign(new MemoryDocument(createCsv(1)), { byteCount: 64 * 1024 ** 2 + 1 });
    await expect(readImportFile(document, 'UTC')).rejects.toMatchObject({ reason: 'too_large' });
  });

  it('reads the tab-separated UTF-16 that Excel saves as Unicode Text', async () => {
    const file = await readFile(Buffer.from('\uFEFFfull_date\tmood\tnote\r\n2026-11-03\tgood\tचाय 🪁\r\n', 'utf16le'));
    expect(file.entries).toMatchObject([{ localDate: '2026-11-03', text: 'चाय 🪁' }]);
  });

  it('reads every journal of a compressed archive', async () => {
    const archive = zipSync({
      'Home.json': strToU8(createJournal({ text: 'Fog' })),
      'Trips/Goa.json': strToU8(createJournal({ text: 'Sea' })),
    });
    expect((await readFile(archive)).entries.map(({ text }) => text)).toEqual(['Fog', 'Sea']);
  });

  it('does not load an archive whole', async () => {
    const { document } = await readFile(createArchive(4, 500_000));
    expect(document.readByteCount).toBeLessThan(70_000);
  });
});

describe('runImport', () => {
  it('reports added, present and skipped counts that sum to the source count', async () => {
    const phone = createImportPhone();
    await importFile(phone, createCsv(2));
    expect(await importFile(phone, `${createCsv(5)}\nsoon,good,`)).toMatchObject({
      addedCount: 3,
      presentCount: 2,
      skippedCount: 1,
    });
  });

  it('adds nothing when repeated with another mood mapping', async () => {
    const phone = createImportPhone();
    await importFile(phone, createCsv(2));
    expect(await importFile(phone, createCsv(2), { moodMapping: new Map() })).toMatchObject({ addedCount: 0 });
  });

  it('adds exactly the rest after being stopped at 15%', async () => {
    const phone = createImportPhone();
    await importFile(phone, createCsv(1300), { stopFraction: 0.15 });
    expect(await importFile(phone, createCsv(1300))).toMatchObject({ presentCount: 200, addedCount: 1100 });
  });

  it.each([3, 4, 5, 6])(
    'completes two-record entries after the process dies at write %i',
    async (remainingWriteCount) => {
      const phone = createImportPhone();
      const csv = createCsv(4, 'a'.repeat(300));
      Object.assign(phone.storage, { remainingWriteCount });
      await expect(importFile(phone, csv)).rejects.toThrow('Write failed');
      phone.storage.remainingWriteCount = Infinity;
      const restartedPhone = restartPhone(phone);
      await importFile(restartedPhone, csv);
      expect([countCheckIns(restartedPhone), listEntries(restartedPhone).length]).toEqual([4, 4]);
    },
  );

  it('puts each of 6,246 entries from before 1970 on its day', async () => {
    const phone = createImportPhone();
    const dates = listLocalDates({ from: '1936-01-01', to: '1954-01-01' }).slice(0, 6246);
    await importFile(phone, ['full_date,time,mood', ...dates.map((date) => `${date},00:15,meh`)].join('\n'));
    expect(phone.recordStore.listKeys(['check_in']).map(({ localDate }) => localDate)).toEqual(dates);
  });

  it('keeps a note over 280 characters whole, as a page', async () => {
    const phone = createImportPhone();
    await importFile(phone, createCsv(1, 'क'.repeat(300)));
    expect(listEntryTexts(phone.recordStore)).toEqual([`${'क'.repeat(300)}\ngood`]);
  });

  it('puts a fifth photo on a continuation page', async () => {
    const phone = createImportPhone();
    await importFile(phone, createArchive(5));
    expect(listEntries(phone).map(({ data }) => data.attachments.length)).toEqual([4, 1]);
  });

  it('writes as much to storage for the 41st photo as for the second', async () => {
    const phone = createImportPhone();
    const writeSpy = vi.spyOn(phone.storage, 'setString');
    await importFile(phone, createArchive(41));
    const draftFileWrites = writeSpy.mock.calls.filter(([, value]) => value.includes('"status":"draft"'));
    expect(draftFileWrites[40][1]).toHaveLength(draftFileWrites[1][1].length);
  });

  it('notifies subscribers once for ten entries with a photo each', async () => {
    const phone = createImportPhone();
    const listener = vi.fn();
    phone.recordStore.subscribe(listener);
    const journal = createJournal(...Array(10).fill({ photos: [{ md5: 'f0' }] }));
    await importFile(phone, zipSync({ 'Home.json': strToU8(journal), 'photos/f0.jpeg': new Uint8Array(10) }));
    expect(listener).toHaveBeenCalledOnce();
  });

  it('adds an entry whose photo is missing', async () => {
    const report = await importFile(createImportPhone(), createJournal({ text: 'Fair', photos: [{ md5: 'f0' }] }));
    expect(report).toMatchObject({ addedCount: 1, missingPhotoCount: 1 });
  });
});

describe('undoLastImport', () => {
  it('removes only what the last import added', async () => {
    const phone = createImportPhone();
    await importFile(phone, createCsv(2));
    await importFile(phone, createCsv(5));
    await undoLastImport(phone);
    expect(countCheckIns(phone)).toBe(2);
  });

  it('keeps an entry that was edited after the import', async () => {
    const phone = createImportPhone();
    await importFile(phone, createJournal({ text: 'First' }, { text: 'Second' }));
    phone.clock.advanceTime(1000);
    saveEntry(phone.recordStore, 'Edited', { id: listEntries(phone)[0].id });
    await undoLastImport(phone);
    expect(listEntryTexts(phone.recordStore)).toEqual(['Edited']);
  });

  it('lets the file be imported again with another mood mapping', async () => {
    const phone = createImportPhone();
    await importFile(phone, createCsv(2));
    await undoLastImport(phone);
    expect(await importFile(phone, createCsv(2), { moodMapping: new Map() })).toMatchObject({ addedCount: 2 });
  });
});
