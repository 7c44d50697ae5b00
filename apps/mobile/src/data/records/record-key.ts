import { RECORD_TYPES, type RecordMetadata } from '@wellness/domain';

/** The outbox is the set of pending records. A rejected record waits for an edit or a retry. */
export type RecordSyncStatus = 'pending' | 'synced' | 'rejected';

/** What is known about a record from its storage key, without reading its value. */
export interface RecordKey extends Omit<RecordMetadata, 'authorId' | 'updatedAt' | 'version'> {
  syncStatus: RecordSyncStatus;
  /** Increases whenever the record moves to another key. Of two keys with one id, the higher is current. */
  generation: number;
}

const LOCAL_DATE_SEGMENT_LENGTH = '/YYYY-MM-DD/'.length;
const TYPE_PREFIXES = RECORD_TYPES.map((type) => `${type}/`);

export function formatRecordKey(key: RecordKey): string {
  const { type, localDate, id, createdAt, bookId, state, revisionOf, syncStatus, generation } = key;
  return [type, localDate, id, createdAt, bookId ?? '', state, revisionOf ?? '', syncStatus, generation].join('/');
}

export function parseRecordKey(storageKey: string): RecordKey {
  const [type, localDate, id, createdAt, bookId, state, revisionOf, syncStatus, generation] = storageKey.split('/');
  return {
    type,
    localDate,
    id,
    createdAt,
    bookId: bookId === '' ? null : bookId,
    state,
    revisionOf: revisionOf === '' ? null : revisionOf,
    syncStatus,
    generation: Number(generation),
  } as RecordKey;
}

export function isRecordKey(storageKey: string): boolean {
  return TYPE_PREFIXES.some((prefix) => storageKey.startsWith(prefix));
}

/** Cheaper than parseRecordKey; start-up calls it for every key. */
export function parseRecordId(storageKey: string): string {
  const startIndex = storageKey.indexOf('/') + LOCAL_DATE_SEGMENT_LENGTH;
  return storageKey.slice(startIndex, storageKey.indexOf('/', startIndex));
}

/** Oldest first. The id breaks ties, so that every device shows the same order. */
export function compareRecordKeys(first: RecordKey, second: RecordKey): number {
  if (first.localDate !== second.localDate) return first.localDate < second.localDate ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}
