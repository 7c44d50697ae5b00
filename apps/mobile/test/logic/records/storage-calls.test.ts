import { listLocalDates } from '@wellness/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { ObservedStorage, openStore, saveCheckIn, saveEntry } from './record-fixtures';

describe('calls on the storage port, after a start with 100 days of history', () => {
  let storage;
  let store;

  beforeEach(() => {
    storage = new ObservedStorage();
    const previousStore = openStore(storage);
    for (const localDate of listLocalDates({ from: '2026-10-01', to: '2027-01-08' })) {
      saveCheckIn(previousStore, { localDate });
      saveEntry(previousStore, 'text', { localDate, id: localDate });
    }
    previousStore.trashRecord('2026-10-01');
    previousStore.deleteForever('2026-10-02');
    saveEntry(previousStore, 'shared', { bookId: 'book-1' });
    storage.resetCounts();
    store = openStore(storage);
  });

  function listReadRecords() {
    return storage.readKeys.filter((key) => !key.startsWith('sync/')).map((key) => key.split('/', 2).join('/'));
  }

  it('saves a check-in with one write', () => {
    saveCheckIn(store);
    expect([...storage.writtenKeys, ...storage.removedKeys]).toHaveLength(1);
  });

  it('reads no record to save a check-in', () => {
    saveCheckIn(store);
    expect(listReadRecords()).toEqual([]);
  });

  it('reads only the edited record to save an edit', () => {
    saveEntry(store, 'edited', { id: '2026-12-01' });
    expect(listReadRecords()).toEqual(['journal_entry/2026-12-01']);
  });

  it("reads only the check-ins of Home's seven days", () => {
    store.listRecords('check_in', { range: { from: '2027-01-02', to: '2027-01-08' } });
    expect(listReadRecords()).toEqual([2, 3, 4, 5, 6, 7, 8].map((day) => `check_in/2027-01-0${day}`));
  });

  it.each([
    ['live personal pages', {}, 98],
    ['trashed pages', { state: 'trashed' }, 1],
    ["a shared book's pages", { bookId: 'book-1' }, 1],
  ])('counts %s without reading a value', (_name, filter, expectedCount) => {
    storage.isReadable = false;
    expect(store.listKeys(['journal_entry'], filter)).toHaveLength(expectedCount);
  });

  it('finds the outbox without reading a value', () => {
    storage.isReadable = false;
    expect(store.replica.listPendingIds()).toHaveLength(201);
  });

  it('writes nothing when an entry is opened', () => {
    store.getRecord('journal_entry', '2026-12-01');
    expect([...storage.writtenKeys, ...storage.removedKeys]).toEqual([]);
  });

  it('lists the keys once', () => {
    saveCheckIn(store);
    store.listKeys(['check_in']);
    expect(storage.listCallCount).toBe(1);
  });
});
