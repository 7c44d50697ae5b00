import { randomUUID } from 'node:crypto';
import { createJournalEntry, getPlainText } from '@wellness/domain';
import { createRecordStore } from '../../../src/data/records/record-store';
import { FakeDeviceClock } from '../../fakes/core-fakes';
import { MemoryStorage } from '../../fakes/memory-storage';

/** Records the calls on the storage port, and fails on demand. */
export class ObservedStorage extends MemoryStorage {
  readKeys = [];
  writtenKeys = [];
  removedKeys = [];
  listCallCount = 0;
  isReadable = true;
  /** When it reaches 0, every write and removal throws, as if the process had been killed. */
  remainingWriteCount = Infinity;

  resetCounts() {
    this.readKeys = [];
    this.writtenKeys = [];
    this.removedKeys = [];
    this.listCallCount = 0;
  }

  getString(key) {
    if (!this.isReadable) throw new Error('Read failed');
    this.readKeys.push(key);
    return super.getString(key);
  }

  setString(key, value) {
    this.consumeWrite();
    this.writtenKeys.push(key);
    super.setString(key, value);
  }

  removeKey(key) {
    this.consumeWrite();
    this.removedKeys.push(key);
    super.removeKey(key);
  }

  listKeys() {
    this.listCallCount += 1;
    return super.listKeys();
  }

  consumeWrite() {
    if (this.remainingWriteCount === 0) throw new Error('Write failed');
    this.remainingWriteCount -= 1;
  }
}

export function openStore(storage = new ObservedStorage(), clock = new FakeDeviceClock(), userId = 'user-1') {
  return createRecordStore({ storage, clock, random: { generateId: randomUUID }, userId });
}

export function saveEntry(store, text, fields = {}) {
  return store.saveRecord({ type: 'journal_entry', data: createJournalEntry(text), ...fields });
}

export function saveCheckIn(store, fields = {}) {
  const data = {
    moodEntry: { mood: 'calm', tags: [], note: '' },
    journalEntry: createJournalEntry('', { kind: 'mood' }),
  };
  return store.saveRecord({ type: 'check_in', data, ...fields });
}

export function listEntryTexts(store, filter = {}) {
  return store.listRecords('journal_entry', filter).map(({ data }) => getPlainText(data.body));
}
