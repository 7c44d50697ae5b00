import { randomUUID } from 'node:crypto';
import { createJournalEntry, DAY_MS } from '@wellness/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createUserRecords } from '../../src/features/sync/create-user-records.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);

let user;
beforeEach(async () => void (user = await server.createUser()));

function createRecord(overrides = {}) {
  return {
    id: randomUUID(),
    type: 'journal_entry',
    bookId: null,
    authorId: user.userId,
    state: 'live',
    revisionOf: null,
    localDate: '2027-08-01',
    createdAt: '2027-08-01T10:00:00.000Z',
    updatedAt: '2027-08-01T10:00:00.000Z',
    version: { a1: 1 },
    data: createJournalEntry('marker'),
    ...overrides,
  };
}

function createEntryWithNode(node) {
  return createJournalEntry('', { body: { type: 'doc', content: [node] } });
}

function createNestedNode(depth) {
  return { type: 'listItem', content: depth === 1 ? [] : [createNestedNode(depth - 1)] };
}

async function pushRecords(records) {
  return (await user.request('POST /v1/sync/push', { body: { records } })).results;
}

function pullRecords(cursor = {}) {
  return user.request('POST /v1/sync/pull', { body: { cursor } });
}

function listStoredRows() {
  return server.database
    .selectFrom('syncRecords')
    .selectAll()
    .where('scopeId', '=', user.userId)
    .orderBy('sequence')
    .execute();
}

describe('validation', () => {
  it.each([
    ["another user's authorId", { authorId: randomUUID() }],
    ['an unknown type', { type: 'chat_message' }],
    ['a date that does not exist', { localDate: '2027-02-30' }],
    ['an id with a slash', { id: 'a/b' }],
    ['a live record without data', { data: null }],
    ['a tombstone with data', { state: 'deleted' }],
    ['a revision of nothing', { state: 'revision' }],
    ['a second safety plan', { type: 'safety_plan', state: 'deleted', data: null }],
    ['a book entry with the id of a personal record', { bookId: randomUUID(), id: 'safety_plan' }],
    ['a check-in in a book', { bookId: randomUUID(), type: 'check_in', state: 'deleted', data: null }],
    ['an oversized preference', { type: 'preference', id: 'preference.a', data: { value: 'a'.repeat(9000) } }],
    ['an unknown node type', { data: createEntryWithNode({ type: 'iframe' }) }],
    ['an unknown mark type', { data: createEntryWithNode({ type: 'text', text: 'a', marks: [{ type: 'link' }] }) }],
    ['a null node', { data: createEntryWithNode(null) }],
    ['nodes nested 27 deep', { data: createEntryWithNode(createNestedNode(27)) }],
  ])('rejects %s', async (_name, overrides) => {
    expect(await pushRecords([createRecord(overrides)])).toEqual([{ status: 'rejected', reason: 'invalid' }]);
  });

  it.each([
    ['nodes nested 26 deep', { data: createEntryWithNode(createNestedNode(26)) }],
    ['100,000 Hindi graphemes', { data: createJournalEntry('कि'.repeat(100_000)) }],
    ['a null preference', { type: 'preference', id: 'preference.a', data: { value: null } }],
  ])('accepts %s', async (_name, overrides) => {
    expect(await pushRecords([createRecord(overrides)])).toEqual([{ status: 'accepted' }]);
  });

  it('stores the valid records beside invalid ones', async () => {
    const results = await pushRecords([null, createRecord(), 'text']);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'accepted', 'rejected']);
  });

  it('refuses more than 100 records', async () => {
    const records = Array.from({ length: 101 }, () => createRecord());
    await expect(pushRecords(records)).rejects.toMatchObject({ code: 'request_invalid' });
  });

  it('refuses a batch whose stored versions exceed 16 MiB', async () => {
    const records = [createRecord(), createRecord()];
    await pushRecords(records);
    await server.database
      .updateTable('syncRecords')
      .set({ encryptedContent: Buffer.alloc(9 * 2 ** 20) })
      .where('scopeId', '=', user.userId)
      .execute();
    await expect(pushRecords(records)).rejects.toMatchObject({ code: 'request_too_large' });
  });

  it('refuses two records with one id', async () => {
    const record = createRecord();
    await expect(pushRecords([record, record])).rejects.toMatchObject({ code: 'request_invalid' });
  });
});

describe('the daily quota, once used up', () => {
  beforeEach(async () => {
    await pushRecords([]);
    await server.database
      .updateTable('syncCounters')
      .set({ quotaByteCount: 2 ** 28 })
      .where('userId', '=', user.userId)
      .execute();
  });

  it('refuses a push', async () => {
    await expect(pushRecords([createRecord()])).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('resets the next day', async () => {
    server.clock.advanceTime(DAY_MS);
    expect(await pushRecords([createRecord()])).toEqual([{ status: 'accepted' }]);
  });
});

describe('storage', () => {
  it('holds no readable text', async () => {
    await pushRecords([createRecord()]);
    const [row] = await listStoredRows();
    expect(Object.values(row).join()).not.toContain('marker');
  });

  it("keeps the losing version's attachment ids on its revision", async () => {
    const attachment = { id: randomUUID(), kind: 'drawing', byteCount: 1, sha256: '0'.repeat(64) };
    const record = createRecord({ data: createJournalEntry('with drawing', { attachments: [attachment] }) });
    await pushRecords([record]);
    await pushRecords([createRecord({ id: record.id, version: { b2: 1 } })]);
    expect(await listStoredRows()).toMatchObject([
      { state: 'revision', attachmentIds: [attachment.id] },
      { state: 'live', attachmentIds: [] },
    ]);
  });

  it('keeps both texts when one version arrives with two contents', async () => {
    const record = createRecord();
    await pushRecords([record]);
    await pushRecords([{ ...record, data: createJournalEntry('other') }]);
    expect(await listStoredRows()).toHaveLength(2);
  });

  it('delivers the records of createUserRecords', async () => {
    const { type, data, localDate, createdAt } = createRecord();
    await createUserRecords(server.context, user.userId, [{ type, data, localDate, createdAt }]);
    expect((await pullRecords()).records).toMatchObject([{ type, data, localDate, createdAt }]);
  });

  it("ignores another user's scope in the cursor", async () => {
    await pushRecords([createRecord()]);
    const cursor = { [user.userId]: 0 };
    user = await server.createUser();
    expect((await pullRecords(cursor)).records).toEqual([]);
  });
});

describe('concurrent pushes', () => {
  it('keep every version of one record', async () => {
    const id = randomUUID();
    const deviceIds = ['a', 'b', 'c', 'd', 'e', 'f'];
    const records = deviceIds.map((deviceId) =>
      createRecord({ id, version: { [deviceId]: 1 }, data: createJournalEntry(deviceId) }),
    );
    await Promise.all(records.map((record) => pushRecords([record])));
    expect(await listStoredRows()).toHaveLength(6);
  });

  it('are all delivered to a cursor that advances meanwhile', async () => {
    const pulledIds = new Set();
    let cursor = {};
    async function pullNextPage() {
      const page = await pullRecords(cursor);
      page.records.forEach(({ id }) => pulledIds.add(id));
      cursor = page.cursor;
    }
    async function repeatTask(task) {
      for (let index = 0; index < 15; index += 1) await task();
    }
    const pushNewRecord = () => pushRecords([createRecord()]);
    await Promise.all([pushNewRecord, pushNewRecord, pushNewRecord, pullNextPage].map(repeatTask));
    await pullNextPage();
    expect(pulledIds.size).toBe(45);
  });
});
