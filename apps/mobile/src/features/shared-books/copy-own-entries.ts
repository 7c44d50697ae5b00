import type { RecordStore } from '../../data/records/record-store';

/** Copies the user's synced entries in a book to their own journal. Sync moves the unsynced ones when it drops the book. */
export function copyOwnEntries(recordStore: RecordStore, { bookId, userId }: { bookId: string; userId: string }): void {
  const copies = recordStore
    .listRecords('journal_entry', { bookId })
    .filter(({ id, authorId }) => authorId === userId && recordStore.findKey(id)?.syncStatus === 'synced')
    .map(({ id, type, data, localDate, createdAt }) => ({ id: `copy.${id}`, type, data, localDate, createdAt }));
  // A copy from an earlier attempt may have been edited since.
  recordStore.saveRecords(copies.filter(({ id }) => recordStore.getRecord('journal_entry', id) === null));
}
