import { createJournalEntry } from '@wellness/domain';
import { describe, expect, it, vi } from 'vitest';
import { createRecordQuery } from '../../../src/data/records/record-query';
import { FakeDeviceClock } from '../../fakes/core-fakes';
import { listEntryTexts, ObservedStorage, openStore, saveCheckIn, saveEntry } from './record-fixtures';

function receiveRemoteEdit(store, record, text) {
  store.replica.applyPushResults([record], [{ status: 'accepted' }]);
  const edited = { ...record, data: createJournalEntry(text), version: { ...record.version, other: 1 } };
  store.replica.applyPulledPage({ records: [edited], removedRecords: [] });
}

function createStoreWithRevision() {
  const store = openStore();
  const loaded = saveEntry(store, 'loaded');
  receiveRemoteEdit(store, loaded, 'remote');
  saveEntry(store, 'local', { id: loaded.id, baseVersion: loaded.version });
  return { store, id: loaded.id };
}

describe('dates', () => {
  it('keeps the date of an entry written at 00:15 in Kolkata when it is edited in Los Angeles', () => {
    const clock = new FakeDeviceClock();
    clock.currentTime = new Date('2027-01-08T00:15:00+05:30');
    const store = openStore(new ObservedStorage(), clock);
    const { id } = saveEntry(store, 'first');
    clock.timeZone = 'America/Los_Angeles';
    expect(saveEntry(store, 'second', { id }).localDate).toBe('2027-01-08');
  });

  it.each(['Europe/Berlin', 'Pacific/Honolulu', 'Pacific/Auckland'])('keeps a picked date in %s', (timeZone) => {
    const store = openStore(new ObservedStorage(), Object.assign(new FakeDeviceClock(), { timeZone }));
    const { id } = saveEntry(store, 'first', { localDate: '2026-11-03' });
    saveEntry(store, 'second', { id });
    expect(store.findKey(id).localDate).toBe('2026-11-03');
  });

  it('orders records by date, then by creation time', () => {
    const store = openStore();
    saveEntry(store, 'evening', { createdAt: '2027-01-02T14:00:00Z' });
    saveEntry(store, 'morning', { createdAt: '2027-01-02T03:00:00Z' });
    saveEntry(store, 'backdated', { localDate: '2027-01-01' });
    expect(listEntryTexts(store)).toEqual(['backdated', 'morning', 'evening']);
  });

  it('refuses a date that does not exist', () => {
    expect(() => saveEntry(openStore(), 'text', { localDate: '2027-02-30' })).toThrow('localDate=2027-02-30');
  });
});

describe('ids', () => {
  it('refuses an id that contains the key separator', () => {
    expect(() => saveEntry(openStore(), 'text', { id: 'a/b' })).toThrow('id=a/b');
  });

  it('refuses the id of a record of another type', () => {
    const store = openStore();
    const { id } = saveCheckIn(store);
    expect(() => saveEntry(store, 'text', { id })).toThrow('type=check_in');
  });
});

describe('trash', () => {
  it('lists a trashed entry only in the trash', () => {
    const store = openStore();
    store.trashRecord(saveEntry(store, 'text').id);
    expect([listEntryTexts(store), listEntryTexts(store, { state: 'trashed' })]).toEqual([[], ['text']]);
  });

  it('restores a trashed entry', () => {
    const store = openStore();
    const { id } = saveEntry(store, 'text');
    store.trashRecord(id);
    store.restoreFromTrash(id);
    expect(listEntryTexts(store)).toEqual(['text']);
  });

  it('leaves no text in storage after deleteForever', () => {
    const storage = new ObservedStorage();
    const store = openStore(storage);
    store.deleteForever(saveEntry(store, 'marker').id);
    expect([...storage.valueByKey.values()].join()).not.toContain('marker');
  });
});

describe('revisions', () => {
  it('keeps a text that arrived while the editor was open', () => {
    expect(listEntryTexts(createStoreWithRevision().store, { state: 'revision' })).toEqual(['remote']);
  });

  it("creates no revision for the same device's earlier save", () => {
    const store = openStore();
    const { id, version } = saveEntry(store, 'first');
    saveEntry(store, 'second', { id, baseVersion: version });
    saveEntry(store, 'third', { id, baseVersion: version });
    expect(store.listRevisions('journal_entry', id)).toEqual([]);
  });

  it('swaps a restored revision with the current text', () => {
    const { store, id } = createStoreWithRevision();
    store.restoreRevision(store.listRevisions('journal_entry', id)[0].id);
    expect([listEntryTexts(store), listEntryTexts(store, { state: 'revision' })]).toEqual([['remote'], ['local']]);
  });

  it('deletes the revisions with their record', () => {
    const { store, id } = createStoreWithRevision();
    store.deleteForever(id);
    expect(store.listRevisions('journal_entry', id)).toEqual([]);
  });
});

describe('preferences', () => {
  const preference = { name: 'paper', defaultValue: 'lined' };

  it('returns the default of an unset preference', () => {
    expect(openStore().getPreference(preference)).toBe('lined');
  });

  it('returns the last value set', () => {
    const store = openStore();
    store.setPreference(preference, 'kraft');
    store.setPreference(preference, 'plain');
    expect(store.getPreference(preference)).toBe('plain');
  });
});

describe('subscriptions', () => {
  it('notifies once for a batch', () => {
    const store = openStore();
    const listener = vi.fn();
    store.subscribe(listener);
    store.saveRecords(['a', 'b'].map((text) => ({ type: 'journal_entry', data: createJournalEntry(text) })));
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('repeats a query after a change of its type', () => {
    const store = openStore();
    const query = createRecordQuery(store, ['journal_entry'], listEntryTexts);
    query.getResult();
    saveEntry(store, 'text');
    expect(query.getResult().data).toEqual(['text']);
  });

  it("keeps a query's result after a change of another type", () => {
    const store = openStore();
    const query = createRecordQuery(store, ['journal_entry'], listEntryTexts);
    const result = query.getResult();
    saveCheckIn(store);
    expect(query.getResult()).toBe(result);
  });
});
