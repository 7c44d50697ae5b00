import { createJournalEntry } from '@wellness/domain';
import { describe, expect, it } from 'vitest';
import { copyOwnEntries } from '../../../src/features/shared-books/copy-own-entries';
import { listEntryTexts, openStore, saveEntry } from '../records/record-fixtures';

const ids = { bookId: 'book-1', userId: 'user-1' };

function pullEntry(store, authorId, text) {
  const time = '2027-08-10T06:00:00.000Z';
  const metadata = { id: text, authorId, bookId: ids.bookId, state: 'live', revisionOf: null, version: { a1: 1 } };
  const record = { ...metadata, type: 'journal_entry', localDate: '2027-08-10', createdAt: time, updatedAt: time };
  store.replica.applyPulledPage({ records: [{ ...record, data: createJournalEntry(text) }], removedRecords: [] });
}

describe('copyOwnEntries', () => {
  it('copies no entry of another member', () => {
    const store = openStore();
    pullEntry(store, 'user-1', 'mine');
    pullEntry(store, 'user-2', 'theirs');
    copyOwnEntries(store, ids);
    expect(listEntryTexts(store)).toEqual(['mine']);
  });

  it('leaves one copy of an unsynced entry once the book is dropped', () => {
    const store = openStore();
    saveEntry(store, 'unsynced', { bookId: ids.bookId });
    copyOwnEntries(store, ids);
    store.replica.dropBook(ids.bookId);
    expect(listEntryTexts(store)).toEqual(['unsynced']);
  });
});
