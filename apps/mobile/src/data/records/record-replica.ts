import { compareVersions, type PullResponse, type PushResult, type SyncRecord } from '@wellness/domain';
import type { ChangeNotifier } from './change-notifier';
import type { RecordKey } from './record-key';
import type { RecordTable } from './record-table';

/** Marks a personal record that holds writing which a book refused. */
export const MOVED_RECORD_ID_PREFIX = 'moved.';

/** The side of the record store that only the sync engine uses. It skips a record with a malformed value. */
export interface RecordReplica {
  listPendingIds(): string[];
  /** Returns null when the record is no longer pending. */
  readPendingRecord(id: string): SyncRecord | null;
  applyPushResults(pushedRecords: SyncRecord[], results: PushResult[]): void;
  applyPulledPage(page: Pick<PullResponse, 'records' | 'removedRecords'>): void;
  listBookIds(): string[];
  /** Removes a book's records. The user's unsynced writing in it moves to their own journal. */
  dropBook(bookId: string): void;
  /** Queues everything that the user wrote, for a server that was restored from a backup. */
  requeueOwnRecords(): void;
}

interface Dependencies {
  table: RecordTable;
  notifier: ChangeNotifier;
  userId: string;
  getDeviceId: () => string;
}

export function createRecordReplica({ table, notifier, userId, getDeviceId }: Dependencies): RecordReplica {
  function moveToOwnJournal(key: RecordKey): void {
    const record = table.findRow(key)?.record;
    if (record === undefined) return;
    // The id is derived from the version, so repeating the move after a crash creates no second copy.
    const id = `${MOVED_RECORD_ID_PREFIX}${record.id}.${getDeviceId()}.${record.version[getDeviceId()] ?? 0}`;
    if (record.state !== 'deleted' && table.findKey(id) === undefined) {
      const state = record.state === 'trashed' ? 'trashed' : 'live';
      table.writeRow({ ...record, id, bookId: null, state, revisionOf: null }, 'pending');
    }
    table.removeRow(key);
  }

  function applyPushResult(pushed: SyncRecord, result: PushResult | undefined): void {
    const key = table.findKey(pushed.id);
    if (key === undefined || result === undefined) return;
    if (result.status === 'replaced') result.revisions.forEach(applyPulledRecord);
    const isEditedSincePush = compareVersions(table.readRow(key).record.version, pushed.version) !== 'equal';
    if (isEditedSincePush) return;
    switch (result.status) {
      case 'accepted':
        return table.writeRow(pushed, 'synced');
      case 'replaced':
        return table.writeRow(result.record, 'synced');
      case 'rejected':
        return table.writeRow(pushed, 'rejected', result.reason);
      case 'refused_by_book':
        return moveToOwnJournal(key);
    }
  }

  function applyPulledRecord(record: SyncRecord): void {
    const key = table.findKey(record.id);
    // An unsynced record is never overwritten: the server merges the two versions when it is pushed.
    if (key !== undefined && key.syncStatus !== 'synced') return;
    // Ids are unique only within a scope, and another member chooses the ids of their entries.
    if (key !== undefined && key.bookId !== record.bookId && record.authorId !== userId) return;
    table.writeRow(record, 'synced');
  }

  function listBookKeys(): RecordKey[] {
    return table.listKeysOfType('journal_entry').filter((key) => key.bookId !== null);
  }

  return {
    listPendingIds() {
      const malformedIds = new Set(table.listMalformedKeys().map(({ id }) => id));
      return table.listKeysWithStatus('pending').flatMap(({ id }) => (malformedIds.has(id) ? [] : id));
    },
    readPendingRecord(id) {
      const key = table.findKey(id);
      return key?.syncStatus === 'pending' ? (table.findRow(key)?.record ?? null) : null;
    },
    applyPushResults(pushedRecords, results) {
      notifier.runBatch('sync', () =>
        pushedRecords.forEach((pushed, index) => applyPushResult(pushed, results[index])),
      );
    },
    applyPulledPage({ records, removedRecords }) {
      notifier.runBatch('sync', () => {
        records.forEach(applyPulledRecord);
        for (const { id, bookId } of removedRecords) {
          const key = table.findKey(id);
          if (key?.bookId === bookId && key.syncStatus === 'synced') table.removeRow(key);
        }
      });
    },
    listBookIds: () => [...new Set(listBookKeys().flatMap(({ bookId }) => bookId ?? []))],
    dropBook(bookId) {
      notifier.runBatch('sync', () => {
        for (const key of listBookKeys().filter((bookKey) => bookKey.bookId === bookId)) {
          if (key.syncStatus === 'synced') table.removeRow(key);
          else moveToOwnJournal(key);
        }
      });
    },
    requeueOwnRecords() {
      notifier.runBatch('sync', () => {
        for (const key of table.listKeysWithStatus('synced')) {
          const record = table.findRow(key)?.record;
          if (record?.authorId === userId) table.writeRow(record, 'pending');
        }
      });
    },
  };
}
