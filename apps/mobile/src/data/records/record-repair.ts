import type { ChangeNotifier } from './change-notifier';
import type { RecordKey } from './record-key';
import type { RecordTable } from './record-table';

/** Decides which malformed records sync may replace with the server's copy. */
export interface RecordRepair {
  /** Malformed records that hold a change which the server lacks. Sync skips them until the user discards them. */
  countUnsynced(): number;
  /** Makes those records replaceable, until the app restarts. */
  discardUnsynced(): void;
  hasReplaceableRecords(): boolean;
  /** The caller must first reset the sync cursor, so that the next pull returns them. */
  removeReplaceableRecords(): void;
}

export function createRecordRepair(table: RecordTable, notifier: ChangeNotifier): RecordRepair {
  const discardedIds = new Set<string>();
  const isReplaceable = ({ id, syncStatus }: RecordKey) => syncStatus === 'synced' || discardedIds.has(id);
  const listUnsyncedKeys = () => table.listMalformedKeys().filter(({ syncStatus }) => syncStatus !== 'synced');

  return {
    countUnsynced: () => listUnsyncedKeys().length,
    discardUnsynced: () => listUnsyncedKeys().forEach(({ id }) => discardedIds.add(id)),
    hasReplaceableRecords: () => table.listMalformedKeys().some(isReplaceable),
    removeReplaceableRecords() {
      notifier.runBatch('sync', () => {
        for (const key of table.listMalformedKeys().filter(isReplaceable)) table.removeRow(key);
      });
      discardedIds.clear();
    },
  };
}
