import { createJournalEntry, getLocalDate, getPlainText } from '@wellness/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { listDrafts } from '../../../src/features/journal-editor/entry-draft';
import { openDraft } from '../../../src/features/journal-editor/open-draft';
import { listEntryTexts, saveEntry } from '../records/record-fixtures';
import { createPhone, listEntries, openEditor, restartPhone } from './editor-fixtures';

let phone;
beforeEach(() => {
  phone = createPhone();
});

function startPage(text, request) {
  const editor = openEditor(phone, request);
  editor.typeText(text);
  return editor;
}

const readOpenedText = (request) => getPlainText(openEditor(restartPhone(phone), request).getEntry().body);

describe('a draft', () => {
  it('returns after the process is killed', () => {
    startPage('half a thought');
    expect(readOpenedText({})).toBe('half a thought');
  });

  it('of a saved page returns when that page is edited', () => {
    const entryId = saveEntry(phone.recordStore, 'first').id;
    startPage('first, then more', { entryId });
    expect(readOpenedText({ entryId })).toBe('first, then more');
  });

  it('is not in the journal until it is saved', () => {
    startPage('half a thought');
    expect(listEntries(phone)).toEqual([]);
  });

  it('of a personal page never opens in a shared book', () => {
    startPage('private');
    expect(readOpenedText({ bookId: 'book-1' })).toBe('');
  });

  it('survives a second page that starts from a prompt', () => {
    startPage('first');
    startPage('second', { promptId: '12' });
    expect(listDrafts(phone.accountValues)).toHaveLength(2);
  });

  it('is removed when its text is deleted', () => {
    startPage('never mind').typeText('');
    expect(listDrafts(phone.accountValues)).toEqual([]);
  });

  it('is removed by saving', async () => {
    await startPage('done').saveEntry();
    expect(listDrafts(phone.accountValues)).toEqual([]);
  });
});

describe('saveEntry', () => {
  it('writes nothing for a page that was only opened', async () => {
    const entryId = saveEntry(phone.recordStore, 'as it was').id;
    phone.storage.resetCounts();
    await startPage('as it was', { entryId }).saveEntry();
    expect([...phone.storage.writtenKeys, ...phone.storage.removedKeys]).toEqual([]);
  });

  it('makes no page of blank text', async () => {
    await startPage(' \n ').saveEntry();
    expect(listEntries(phone)).toEqual([]);
  });

  it('moves an emptied page to the trash with its text', async () => {
    await startPage('', { entryId: saveEntry(phone.recordStore, 'precious').id }).saveEntry();
    expect(listEntryTexts(phone.recordStore, { state: 'trashed' })).toEqual(['precious']);
  });

  it('keeps a favourite that was set while the draft waited', async () => {
    const { id } = saveEntry(phone.recordStore, 'first');
    const editor = startPage('second', { entryId: id });
    saveEntry(phone.recordStore, '', { id, data: createJournalEntry('first', { isFavorite: true }) });
    await editor.saveEntry();
    expect(listEntries(phone)[0].data.isFavorite).toBe(true);
  });

  it('accepts 100,000 graphemes of two code units each', async () => {
    await startPage('कि'.repeat(100_000)).saveEntry();
    expect(listEntries(phone)).toHaveLength(1);
  });

  it('keeps 100,001 graphemes whole, as a draft', async () => {
    await startPage('a'.repeat(100_001)).saveEntry();
    expect(readOpenedText({})).toHaveLength(100_001);
  });

  it('saves text that was typed on a full disk once there is space', async () => {
    phone.storage.remainingWriteCount = 0;
    const editor = startPage('still here');
    await editor.saveEntry();
    expect(editor.getState()).toMatchObject({ draftStatus: 'failed', outcome: null });

    phone.storage.remainingWriteCount = Infinity;
    await editor.saveEntry();
    expect(listEntryTexts(phone.recordStore)).toEqual(['still here']);
  });
});

describe('backdating', () => {
  it.each(['Europe/Berlin', 'Pacific/Honolulu', 'Pacific/Auckland'])(
    'keeps 3 November in %s, also after saving again',
    async (timeZone) => {
      phone.clock.timeZone = timeZone;
      await startPage('first', { date: '2026-11-03' }).saveEntry();
      await startPage('second', { entryId: listEntries(phone)[0].id }).saveEntry();
      const { localDate, createdAt } = listEntries(phone)[0];
      expect([localDate, getLocalDate(new Date(createdAt), timeZone)]).toEqual(['2026-11-03', '2026-11-03']);
    },
  );

  it.each(['2027-01-09', '2026-02-30', 'yesterday'])('uses today in place of date=%s', (date) => {
    expect(openDraft(phone, { date }).localDate).toBe('2027-01-08');
  });
});

describe('takeUncheckedText', () => {
  it('returns only the changed sentences of a saved page', () => {
    const entryId = saveEntry(phone.recordStore, 'Old words. A bad day.').id;
    expect(startPage('Old words. A very bad day.', { entryId }).takeUncheckedText()).toBe('A very bad day.');
  });

  it('does not return the sentences of a draft a second time', () => {
    startPage('A bad day.').takeUncheckedText();
    expect(openEditor(restartPhone(phone)).takeUncheckedText()).toBe('');
  });

  it('includes photo captions', async () => {
    const editor = openEditor(phone);
    await editor.addPhotos('a.jpg');
    editor.updateAttachments(([photo]) => [{ ...photo, caption: 'a bad day' }]);
    expect(editor.takeUncheckedText()).toBe('a bad day');
  });
});

it("does not open another author's page", () => {
  const entryId = saveEntry(phone.recordStore, 'theirs').id;
  expect(openDraft({ ...phone, userId: 'user-2' }, { entryId })).toBeNull();
});
