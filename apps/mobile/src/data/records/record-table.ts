import type { LocalDateRange, RecordRejectionReason, RecordType, SyncRecord } from '@wellness/domain';
import type { KeyValueStorage } from '../../ports/key-value-storage';
import { createKeyIndex, type KeyIndex } from './key-index';
import { formatRecordKey, type RecordKey, type RecordSyncStatus } from './record-key';
import { MalformedValueError, readStoredValue, skipMalformedValue, writeStoredValue } from './stored-value';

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
  /** Returns undefined for a malformed value, for which readRow throws. */
  findRow(key: RecordKey): RecordRow | undefined;
  /** The records whose last read found a malformed value. */
  listMalformedKeys(): RecordKey[];
  writeRow(record: SyncRecord, syncStatus: RecordSyncStatus, rejectionReason?: RecordRejectionReason): void;
  removeRow(key: RecordKey): void;
}

interface Dependencies {
  storage: KeyValueStorage;
  onChange: (type: RecordType) => void;
  /** Called once per record, during the read. */
  onMalformedValue: () => void;
}

export function createRecordTable({ storage, onChange, onMalformedValue }: Dependencies): RecordTable {
  const malformedIds = new Set<string>();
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

  function findRow(key: RecordKey): RecordRow | undefined {
    const row = skipMalformedValue(() => readStoredValue<RecordRow>(storage, formatRecordKey(key)));
    if (row !== undefined) {
      malformedIds.delete(key.id);
    } else if (!malformedIds.has(key.id)) {
      malformedIds.add(key.id);
      onMalformedValue();
    }
    return row;
  }

  return {
    findRow,
    listMalformedKeys: () => [...malformedIds].flatMap((id) => getIndex().findKey(id) ?? []),
    findKey: (id) => getIndex().findKey(id),
    listKeysOfType: (type, range) => getIndex().listKeysOfType(type, range),
    listKeysWithStatus: (syncStatus) => getIndex().listKeysWithStatus(syncStatus),
    readRow(key) {
      const row = findRow(key);
      if (row === undefined) throw new MalformedValueError(`The record with id=${key.id} has a malformed value`);
      return row;
    },
    writeRow(record, syncStatus, rejectionReason) {
      const storageKey = getStorageKey(record, syncStatus);
      // This write commits the change. Removing the previous key afterwards only frees its space.
      writeStoredValue(storage, storageKey, { record, rejectionReason: rejectionReason ?? null } satisfies RecordRow);
      getIndex().addKey(storageKey);
      malformedIds.delete(record.id);
      onChange(record.type);
      removeStaleKeys();
    },
    removeRow(key) {
      // A stale key that outlived the current one would become current at the next start-up.
      removeStaleKeys();
      storage.removeKey(formatRecordKey(key));
      getIndex().removeKey(key.id);
      malformedIds.delete(key.id);
      onChange(key.type);
    },
  };
}
