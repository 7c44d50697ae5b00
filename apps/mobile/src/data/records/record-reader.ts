import {
  getPreferenceRecordId,
  type LocalDateRange,
  type Preference,
  type RecordDataByType,
  type RecordMetadata,
  type RecordRejectionReason,
  type RecordType,
  type SyncRecord,
} from '@wellness/domain';
import { compareRecordKeys, type RecordKey, type RecordSyncStatus } from './record-key';
import type { RecordTable } from './record-table';

/** A record that has content: anything but a tombstone. */
export interface LocalRecord<Type extends RecordType = RecordType> extends RecordMetadata<Type> {
  data: RecordDataByType[Type];
}

export interface RecordFilter {
  /** Default: every date. */
  range?: LocalDateRange;
  /** Default: null, the user's personal records. */
  bookId?: string | null;
  /** Default: 'live'. */
  state?: 'live' | 'trashed' | 'revision';
}

export interface RejectedRecord {
  record: SyncRecord;
  reason: RecordRejectionReason;
}

/** Lists are ordered oldest first. Every method throws when storage cannot be read, and none writes. */
export interface RecordReader {
  /** Reads no value. It also finds a tombstone. */
  findKey(id: string): RecordKey | undefined;
  /** Reads no value. */
  listKeys(types: readonly RecordType[], filter?: RecordFilter): RecordKey[];
  /** Reads no value. */
  countRecords(syncStatus: RecordSyncStatus): number;
  /** Also returns a trashed record or a revision; null for an unknown id or a tombstone. */
  getRecord<Type extends RecordType>(type: Type, id: string): LocalRecord<Type> | null;
  listRecords<Type extends RecordType>(type: Type, filter?: RecordFilter): LocalRecord<Type>[];
  listRevisions<Type extends RecordType>(type: Type, id: string): LocalRecord<Type>[];
  listRejectedRecords(maxCount: number): RejectedRecord[];
  getPreference<Value>(preference: Preference<Value>): Value;
}

export function listRevisionKeys(table: RecordTable, type: RecordType, id: string): RecordKey[] {
  return table.listKeysOfType(type).filter((key) => key.state === 'revision' && key.revisionOf === id);
}

export function createRecordReader(table: RecordTable): RecordReader {
  function readRecord<Type extends RecordType>(key: RecordKey): LocalRecord<Type> {
    return table.readRow(key).record as LocalRecord<Type>;
  }

  function listKeys(types: readonly RecordType[], filter: RecordFilter = {}): RecordKey[] {
    const { range, bookId = null, state = 'live' } = filter;
    return types
      .flatMap((type) => table.listKeysOfType(type, range))
      .filter((key) => key.bookId === bookId && key.state === state)
      .sort(compareRecordKeys);
  }

  function getRecord<Type extends RecordType>(type: Type, id: string): LocalRecord<Type> | null {
    const key = table.findKey(id);
    return key?.type === type && key.state !== 'deleted' ? readRecord(key) : null;
  }

  return {
    listKeys,
    getRecord,
    findKey: (id) => table.findKey(id),
    countRecords: (syncStatus) => table.listKeysWithStatus(syncStatus).length,
    listRecords: (type, filter) => listKeys([type], filter).map((key) => readRecord(key)),
    listRevisions<Type extends RecordType>(type: Type, id: string) {
      return listRevisionKeys(table, type, id)
        .map((key) => readRecord<Type>(key))
        .sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt));
    },
    listRejectedRecords(maxCount) {
      const rows = table
        .listKeysWithStatus('rejected')
        .sort(compareRecordKeys)
        .slice(0, maxCount)
        .flatMap((key) => table.findRow(key) ?? []);
      return rows.map(({ record, rejectionReason }) => ({ record, reason: rejectionReason ?? 'invalid' }));
    },
    getPreference<Value>({ name, defaultValue }: Preference<Value>) {
      const record = getRecord('preference', getPreferenceRecordId(name));
      return record === null ? defaultValue : (record.data.value as Value);
    },
  };
}
