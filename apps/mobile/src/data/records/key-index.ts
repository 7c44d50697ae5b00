import type { LocalDateRange, RecordType } from '@wellness/domain';
import { isRecordKey, parseRecordId, parseRecordKey, type RecordKey, type RecordSyncStatus } from './record-key';

interface IndexEntry {
  storageKey: string;
  /** Parsed on first use: most keys of a long history are never needed. */
  key: RecordKey | null;
}

export interface KeyIndex {
  /** Superseded keys that are still in storage. A crash between the two steps of a key move leaves one. */
  staleStorageKeys: Set<string>;
  findKey(id: string): RecordKey | undefined;
  listKeysOfType(type: RecordType, range?: LocalDateRange): RecordKey[];
  listKeysWithStatus(syncStatus: RecordSyncStatus): RecordKey[];
  addKey(storageKey: string): void;
  removeKey(id: string): void;
}

const ALL_DATES: LocalDateRange = { from: '0000-01-01', to: '9999-12-31' };

function getKey(entry: IndexEntry): RecordKey {
  entry.key ??= parseRecordKey(entry.storageKey);
  return entry.key;
}

/** The in-memory index of each record's current key. It is never stored. */
export function createKeyIndex(storageKeys: string[]): KeyIndex {
  const entryById = new Map<string, IndexEntry>();
  const staleStorageKeys = new Set<string>();

  function addKey(storageKey: string): void {
    const id = parseRecordId(storageKey);
    const added: IndexEntry = { storageKey, key: null };
    const existing = entryById.get(id);
    if (existing === undefined) {
      entryById.set(id, added);
    } else if (existing.storageKey !== storageKey) {
      const isAddedCurrent = getKey(added).generation > getKey(existing).generation;
      entryById.set(id, isAddedCurrent ? added : existing);
      staleStorageKeys.add(isAddedCurrent ? existing.storageKey : storageKey);
    }
  }

  function filterKeys(isMatch: (storageKey: string) => boolean): RecordKey[] {
    const keys: RecordKey[] = [];
    entryById.forEach((entry) => {
      if (isMatch(entry.storageKey)) keys.push(getKey(entry));
    });
    return keys;
  }

  storageKeys.filter(isRecordKey).forEach(addKey);

  return {
    staleStorageKeys,
    addKey,
    removeKey: (id) => void entryById.delete(id),
    findKey(id) {
      const entry = entryById.get(id);
      return entry && getKey(entry);
    },
    listKeysOfType(type, { from, to } = ALL_DATES) {
      // '~' sorts after the '/' that follows the date, which makes the upper bound inclusive.
      const [lowerBound, upperBound] = [`${type}/${from}`, `${type}/${to}~`];
      return filterKeys((storageKey) => storageKey > lowerBound && storageKey < upperBound);
    },
    listKeysWithStatus(syncStatus) {
      const segment = `/${syncStatus}/`;
      return filterKeys((storageKey) => storageKey.endsWith(segment, storageKey.lastIndexOf('/') + 1));
    },
  };
}
