import { describe, expect, it } from 'vitest';
import { createRecordQuery } from '../../../src/data/records/record-query';
import { listEntryTexts, ObservedStorage, openStore, saveCheckIn, saveEntry } from './record-fixtures';

function crashDuringDateChange(completedWriteCount) {
  const storage = new ObservedStorage();
  const store = openStore(storage);
  const { id } = saveEntry(store, 'before', { localDate: '2027-01-05' });
  storage.remainingWriteCount = completedWriteCount;
  expect(() => saveEntry(store, 'after', { id, localDate: '2027-01-01' })).toThrow('Write failed');
  storage.remainingWriteCount = Infinity;
  return storage;
}

function createStorageWithEntries(entryCount) {
  const storage = new ObservedStorage();
  const store = openStore(storage);
  for (let index = 0; index < entryCount; index += 1) saveEntry(store, 'text', { id: `entry-${index}` });
  return storage;
}

describe('a crash', () => {
  it('keeps the old version when a date change wrote nothing', () => {
    expect(listEntryTexts(openStore(crashDuringDateChange(0)))).toEqual(['before']);
  });

  it('shows only the new version when a date change left both keys', () => {
    expect(listEntryTexts(openStore(crashDuringDateChange(1)))).toEqual(['after']);
  });

  it('leaves a superseded key only until the next write', () => {
    const storage = crashDuringDateChange(1);
    saveCheckIn(openStore(storage));
    expect(storage.listKeys().filter((key) => key.startsWith('journal_entry/'))).toHaveLength(1);
  });
});

describe('a full disk', () => {
  it('shows no part of a check-in that failed to save', () => {
    const storage = createStorageWithEntries(1);
    const store = openStore(storage);
    storage.remainingWriteCount = 0;
    expect(() => saveCheckIn(store)).toThrow('Write failed');
    expect(store.listKeys(['check_in'])).toEqual([]);
  });
});

describe('a failed read', () => {
  it('gives an error in place of an empty list', () => {
    const storage = createStorageWithEntries(200);
    storage.isReadable = false;
    const query = createRecordQuery(openStore(storage), ['journal_entry'], listEntryTexts);
    expect(query.getResult()).toMatchObject({ isError: true, data: undefined });
  });

  it('returns all 200 entries on retry', () => {
    const storage = createStorageWithEntries(200);
    storage.isReadable = false;
    const query = createRecordQuery(openStore(storage), ['journal_entry'], listEntryTexts);
    const { retry } = query.getResult();
    storage.isReadable = true;
    retry();
    expect(query.getResult().data).toHaveLength(200);
  });

  it.each(['{"truncated', 'null', '{"formatVersion":2}'])('does not overwrite the value %s', (value) => {
    const storage = createStorageWithEntries(1);
    storage.setString(storage.writtenKeys.at(-1), value);
    storage.resetCounts();
    expect(() => saveEntry(openStore(storage), 'edited', { id: 'entry-0' })).toThrow('malformed value');
    expect(storage.writtenKeys).toEqual([]);
  });
});
