import { createJournalEntry, DAY_MS, MINUTE_MS } from '@wellness/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { saveCheckIn } from '../../apps/mobile/test/logic/records/record-fixtures.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import { createDevices, createServerBackup, failOffline, PUSH_ROUTE, syncInOrder } from './test-device.ts';

const REVISIONS = { state: 'revision' };
const TRASH = { state: 'trashed' };

const server = await createTestServer();
afterAll(server.close);

let phone, tablet, id;

beforeEach(async () => {
  [phone, tablet] = await createDevices(server, 2);
  id = phone.saveEntry('original');
  await syncInOrder(phone, tablet);
  server.clock.advanceTime(MINUTE_MS);
  phone.exchanges = [];
  tablet.exchanges = [];
});

async function createConflict() {
  phone.saveEntry('earlier', { id });
  server.clock.advanceTime(MINUTE_MS);
  tablet.saveEntry('later', { id });
  await syncInOrder(tablet, phone, tablet);
}

async function expireTrashAfter(dayCount) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await server.runCronJob('expire-trash');
}

describe('transfer', () => {
  it('delivers a check-in unchanged', async () => {
    const checkIn = saveCheckIn(phone.store);
    await syncInOrder(phone, tablet);
    expect(tablet.store.listRecords('check_in')).toEqual([checkIn]);
  });

  it('makes one request when idle', async () => {
    await phone.runSync();
    expect(phone.exchanges).toHaveLength(1);
  });

  it('writes nothing when idle', async () => {
    phone.storage.resetCounts();
    await phone.runSync();
    expect(phone.storage.writtenKeys).toEqual([]);
  });

  it('does not download what it has just pushed', async () => {
    phone.saveEntry('new');
    await phone.runSync();
    expect(phone.exchanges.at(-1).response.records).toEqual([]);
  });

  it('pushes 1,000 offline entries in 10 requests', async () => {
    for (let index = 0; index < 1000; index += 1) phone.saveEntry('offline');
    await phone.runSync();
    expect(phone.exchanges.filter(({ route }) => route === PUSH_ROUTE)).toHaveLength(10);
  });

  it.each([
    ['count', 501, 1, [500, 1]],
    ['size', 5, 100_000, [4, 1]],
  ])('limits a pulled page by %s', async (_limit, entryCount, textLength, expectedPageSizes) => {
    for (let index = 0; index < entryCount; index += 1) phone.saveEntry('a'.repeat(textLength));
    await syncInOrder(phone, tablet);
    expect(tablet.exchanges.map(({ response }) => response.records.length)).toEqual(expectedPageSizes);
  });
});

describe('conflicts', () => {
  it('shows the later edit, whichever arrives last', async () => {
    await createConflict();
    expect(phone.listTexts()).toEqual(['later']);
  });

  it('keeps the earlier edit as a revision', async () => {
    await createConflict();
    expect(tablet.listTexts(REVISIONS)).toEqual(['earlier']);
  });

  it('does not let a clock that is a day fast beat a later edit', async () => {
    phone.clockOffsetMs = DAY_MS;
    phone.saveEntry('fast clock', { id });
    await phone.runSync();
    server.clock.advanceTime(MINUTE_MS);
    tablet.saveEntry('later', { id });
    await syncInOrder(tablet, phone);
    expect([phone.listTexts(), phone.listTexts(REVISIONS)]).toEqual([['later'], ['fast clock']]);
  });

  it('accepts an edit from a slow clock when nothing conflicts', async () => {
    tablet.clockOffsetMs = -DAY_MS;
    tablet.saveEntry('slow clock', { id });
    await syncInOrder(tablet, phone);
    expect(phone.listTexts()).toEqual(['slow clock']);
  });

  it.each(['trashRecord', 'deleteForever'])('lets an edit beat a later concurrent %s', async (method) => {
    phone.saveEntry('edited', { id });
    server.clock.advanceTime(MINUTE_MS);
    tablet.store[method](id);
    await syncInOrder(tablet, phone, tablet);
    expect(tablet.listTexts()).toEqual(['edited']);
  });

  it('creates no revision for an edit that follows a lost response', async () => {
    phone.saveEntry('first', { id });
    await phone.syncWithInterceptors(failOffline);
    phone.saveEntry('second', { id });
    await phone.runSync();
    expect(phone.listTexts(REVISIONS)).toEqual([]);
  });

  it('creates one revision when a conflicting push is repeated', async () => {
    phone.saveEntry('phone', { id });
    tablet.saveEntry('tablet', { id });
    await tablet.runSync();
    await phone.syncWithInterceptors(failOffline);
    await phone.runSync();
    expect(phone.listTexts(REVISIONS)).toHaveLength(1);
  });

  it('sends an edit that was made during the push', async () => {
    phone.saveEntry('before the push', { id });
    await phone.syncWithInterceptors(() => phone.saveEntry('during the push', { id }));
    await tablet.runSync();
    expect(tablet.listTexts()).toEqual(['during the push']);
  });
});

describe('a rejected record', () => {
  beforeEach(async () => {
    phone.saveEntry('a'.repeat(100_001), { id });
    phone.saveEntry('written afterwards');
    await syncInOrder(phone, tablet);
  });

  it('stays on the phone with its reason', () => {
    const record = { id, data: createJournalEntry('a'.repeat(100_001)) };
    expect(phone.store.listRejectedRecords(10)).toMatchObject([{ record, reason: 'too_large' }]);
  });

  it('blocks no later record', () => {
    expect(tablet.listTexts()).toEqual(['original', 'written afterwards']);
  });

  it('counts as unsynced', () => {
    expect(phone.engine.countUnsynced()).toBe(1);
  });

  it('syncs once it is shortened', async () => {
    phone.saveEntry('shortened', { id });
    await syncInOrder(phone, tablet);
    expect(tablet.listTexts()).toEqual(['shortened', 'written afterwards']);
  });
});

describe('trash expiry', () => {
  it.each([
    [29, ['original']],
    [30, []],
  ])('after %i days by the server clock, the trash holds %j', async (dayCount, expectedTexts) => {
    phone.clockOffsetMs = -5 * DAY_MS;
    phone.store.trashRecord(id);
    await phone.runSync();
    await expireTrashAfter(dayCount);
    await phone.runSync();
    expect(phone.listTexts(TRASH)).toEqual(expectedTexts);
  });

  it("deletes an expired entry's revisions", async () => {
    await createConflict();
    phone.store.trashRecord(id);
    await phone.runSync();
    await expireTrashAfter(30);
    await phone.runSync();
    expect(phone.listTexts(REVISIONS)).toEqual([]);
  });

  it('keeps an entry that was restored offline', async () => {
    phone.store.trashRecord(id);
    await phone.runSync();
    phone.store.restoreFromTrash(id);
    await expireTrashAfter(30);
    await syncInOrder(phone, tablet);
    expect(tablet.listTexts()).toEqual(['original']);
  });
});

describe('a restored server backup', () => {
  it('receives the writing that was newer than the backup', async () => {
    const restoreBackup = await createServerBackup(server, phone.client.userId);
    phone.saveEntry('edited', { id });
    phone.saveEntry('added');
    await phone.runSync();
    await restoreBackup();
    await syncInOrder(phone, tablet);
    expect(tablet.listTexts()).toEqual(['edited', 'added']);
  });

  it('receives the losing text of a conflict from a phone whose pull had failed', async () => {
    const restoreBackup = await createServerBackup(server, phone.client.userId);
    phone.saveEntry('earlier', { id });
    server.clock.advanceTime(MINUTE_MS);
    tablet.saveEntry('later', { id });
    await tablet.runSync();
    await phone.syncWithInterceptors(failOffline);
    await phone.syncWithInterceptors(undefined, failOffline);
    await restoreBackup();
    await syncInOrder(phone, tablet);
    expect(tablet.listTexts(REVISIONS)).toEqual(['earlier']);
  });

  it('does not bring back a deleted entry', async () => {
    const restoreBackup = await createServerBackup(server, phone.client.userId);
    phone.store.deleteForever(id);
    await phone.runSync();
    await restoreBackup();
    await syncInOrder(tablet, phone, tablet);
    expect(tablet.listTexts()).toEqual([]);
  });
});
