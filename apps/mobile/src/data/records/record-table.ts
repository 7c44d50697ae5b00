import type { LocalDateRange, RecordRejectionReason, RecordType, SyncRecord } from '@wellness/domain';
import type { KeyValueStorage } from '../../ports/key-value-storage';
import { createKeyIndex, type KeyIndex } from './key-index';
import { formatRecordKey, type RecordKey, type RecordSyncStatus } from './record-key';
import { readStoredValue, writeStoredValue } from './stored-value';

interface RecordRow {
  record: SyncRecord;
  rejectionReason: RecordRejectionReason | null;
}

/** One record per storage key. Every method throws when storage fails. */
export interface RecordTable {
  findKey(id: string): RecordKey | undefined;
  listKeysOfType(type: RecordType, range?: LocalDateRange): RecordKey[];
  listKeysWithStatus(syncStatus: RecordSyncStatus): RecordKey[];
  readRow(key: RecordKey): RecordRow;
  writeRow(record: SyncRecord, syncStatus: RecordSyncStatus, rejectionReason?: RecordRejectionReason): void;
  removeRow(key: RecordKey): void;
}

export function createRecordTable(storage: KeyValueStorage, onChange: (type: RecordType) => void): RecordTable {
  let cachedIndex: KeyIndex | null = null;

  function getIndex(): KeyIndex {
    cachedIndex ??= createKeyIndex(storage.listKeys());
    return cachedIndex;
  }

  function removeStaleKeys(): void {
    const { staleStorageKeys } = getIndex();
    for (const storageKey of staleStorageKeys) {
      storage.removeKey(storageKey);
      staleStorageKeys.delete(storageKey);
    }
  }

  function getStorageKey(record: SyncRecord, syncStatus: RecordSyncStatus): string {
    const currentKey = getIndex().findKey(record.id);
    const key = { ...record, syncStatus, generation: currentKey?.generation ?? 0 };
    const isMoved = currentKey !== undefined && formatRecordKey(currentKey) !== formatRecordKey(key);
    return formatRecordKey(isMoved ? { ...key, generation: key.generation + 1 } : key);
  }

  return {
    findKey: (id) => getIndex().findKey(id),
    listKeysOfType: (type, range) => getIndex().listKeysOfType(type, range),
    listKeysWithStatus: (syncStatus) => getIndex().listKeysWithStatus(syncStatus),
    readRow(key) {
      const row = readStoredValue<RecordRow>(storage, formatRecordKey(key));
      if (row === undefined) throw new Error(`Storage returned no value for the record with id=${key.id}`);
      return row;
    },
    writeRow(record, syncStatus, rejectionReason) {
      const storageKey = getStorageKey(record, syncStatus);
      // This write commits the change. Removing the previous key afterwards only frees its space.
      writeStoredValue(storage, storageKey, { record, rejectionReason: rejectionReason ?? null } satisfies RecordRow);
      getIndex().addKey(storageKey);
      onChange(record.type);
      removeStaleKeys();
    },
    removeRow(key) {
      // A stale key that outlived the current one would become current at the next start-up.
      removeStaleKeys();
      storage.removeKey(formatRecordKey(key));
      getIndex().removeKey(key.id);
      onChange(key.type);
    },
  };
}
