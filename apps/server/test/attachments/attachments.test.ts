import { randomUUID } from 'node:crypto';
import { ATTACHMENT_QUOTA_BYTE_COUNT, createJournalEntry, DAY_MS } from '@wellness/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { runUserTransaction } from '../../src/database/user-transaction.ts';
import { createTestServer } from '../support/test-server.ts';
import { createSharedBook } from './attachment-fixtures.ts';

const server = await createTestServer();
afterAll(server.close);

const createJpeg = (byteCount) => Buffer.concat([Buffer.from('ffd8ff', 'hex'), Buffer.alloc(byteCount - 3, 'pixel')]);
const JPEG = createJpeg(100);
const createPhoto = (id = randomUUID()) => ({
  kind: 'photo',
  id,
  byteCount: 100,
  sha256: 'a'.repeat(64),
  width: 4,
  height: 3,
  caption: '',
});

let author, attachmentId, record;

async function pushRecord(fields = {}, expectedStatus = 'accepted') {
  record = { ...record, version: { a1: record.version.a1 + 1 }, ...fields };
  const { results } = await author.request('POST /v1/sync/push', { body: { records: [record] } });
  expect(results[0].status).toBe(expectedStatus);
}

async function uploadFile(body = JPEG, { user = author, id = attachmentId } = {}) {
  const headers = { 'content-type': 'application/octet-stream' };
  const response = await user.inject({ method: 'PUT', url: `/v1/attachments/${id}`, headers, body });
  return response.statusCode === 204 ? 'stored' : response.json().code;
}

async function downloadFile(user = author) {
  const response = await user.inject({ url: `/v1/attachments/${attachmentId}?authorId=${record.authorId}` });
  return response.statusCode === 200 ? response.rawPayload : response.json().code;
}

const getStoredObject = () => server.fakes.attachmentStore.getObject({ userId: author.userId, attachmentId });

beforeEach(async () => {
  author = await server.createUser();
  attachmentId = randomUUID();
  const now = server.clock.getCurrentTime().toISOString();
  record = {
    id: randomUUID(),
    type: 'journal_entry',
    bookId: null,
    authorId: author.userId,
    state: 'live',
    revisionOf: null,
    localDate: now.slice(0, 10),
    createdAt: now,
    updatedAt: now,
    version: { a1: 0 },
    data: createJournalEntry('', { attachments: [createPhoto(attachmentId)] }),
  };
});

it('rejects an entry with five photos', async () => {
  const attachments = Array.from({ length: 5 }, () => createPhoto());
  await pushRecord({ data: createJournalEntry('', { attachments }) }, 'rejected');
});

describe('an upload', () => {
  beforeEach(() => pushRecord());

  it('is refused until a record names it', async () => {
    expect(await uploadFile(JPEG, { id: randomUUID() })).toBe('attachment_not_found');
  });

  it("is refused for another user's record", async () => {
    expect(await uploadFile(JPEG, { user: await server.createUser() })).toBe('attachment_not_found');
  });

  it.each(['<svg></svg>', '{"formatVersion":1}', '\x89PNG'])('is refused with the content %s', async (text) => {
    expect(await uploadFile(Buffer.from(text, 'latin1'))).toBe('attachment_type_unsupported');
  });

  it.each([
    [10_485_760, 'stored'],
    [10_485_761, 'request_too_large'],
  ])('of %i bytes gives %s', async (byteCount, expected) => {
    expect(await uploadFile(createJpeg(byteCount))).toBe(expected);
  });

  it('is encrypted in the store', async () => {
    await uploadFile();
    expect((await getStoredObject()).includes('pixel')).toBe(false);
  });

  it('never replaces a stored file', async () => {
    await uploadFile();
    await uploadFile(createJpeg(50));
    expect(await downloadFile()).toEqual(JPEG);
  });

  it('cannot pass the quota together with a concurrent one', async () => {
    const row = {
      userId: author.userId,
      id: randomUUID(),
      byteCount: ATTACHMENT_QUOTA_BYTE_COUNT - 100,
      isStored: true,
    };
    await server.database.insertInto('attachments').values(row).execute();
    const attachments = [createPhoto(), createPhoto()];
    await pushRecord({ data: createJournalEntry('', { attachments }) });
    const results = await Promise.all(attachments.map(({ id }) => uploadFile(JPEG, { id })));
    expect(results.sort()).toEqual(['attachment_quota_exceeded', 'stored']);
  });
});

describe('a file in a shared book', () => {
  let owner, bookId;
  beforeEach(async () => {
    ({ owner, bookId } = await createSharedBook(server, author));
    await pushRecord({ bookId });
    await uploadFile();
  });

  it('can be read by another member', async () => {
    expect(await downloadFile(owner)).toEqual(JPEG);
  });

  it('is hidden from a stranger', async () => {
    expect(await downloadFile(await server.createUser())).toBe('attachment_not_found');
  });

  it('is hidden from a stranger whose own entry names its id', async () => {
    const stranger = await server.createUser();
    const copy = { ...record, bookId: null, authorId: stranger.userId };
    await stranger.request('POST /v1/sync/push', { body: { records: [copy] } });
    expect(await downloadFile(stranger)).toBe('attachment_not_found');
  });

  it('is hidden from a former member', async () => {
    await server.database.deleteFrom('bookMembers').where('userId', '=', owner.userId).execute();
    expect(await downloadFile(owner)).toBe('attachment_not_found');
  });

  it('reaches only its author from the trash', async () => {
    await pushRecord({ state: 'trashed' });
    expect([await downloadFile(author), await downloadFile(owner)]).toEqual([JPEG, 'attachment_not_found']);
  });

  it('is hidden by row-level security alone once its entry is', async () => {
    await pushRecord({ state: 'trashed' });
    const listRows = (transaction) => transaction.selectFrom('attachments').select('id').execute();
    expect(await runUserTransaction(server.database, owner.userId, listRows)).toEqual([]);
  });
});

describe('collection', () => {
  beforeEach(async () => {
    await pushRecord();
    await uploadFile();
  });

  async function collectAfterDays(dayCount) {
    server.clock.advanceTime(dayCount * DAY_MS);
    await server.runCronJob('collect-attachments');
  }

  it('ends access as soon as the entry is deleted', async () => {
    await pushRecord({ state: 'deleted', data: null });
    expect(await downloadFile()).toBe('attachment_not_found');
  });

  it('deletes an object that has been unreferenced for seven days', async () => {
    await pushRecord({ state: 'deleted', data: null });
    await collectAfterDays(0);
    await collectAfterDays(7);
    expect(await getStoredObject()).toBeNull();
  });

  it('keeps the object of an entry that an edit brings back', async () => {
    const { data } = record;
    await pushRecord({ state: 'deleted', data: null });
    await collectAfterDays(0);
    await collectAfterDays(6);
    await pushRecord({ state: 'live', data });
    await collectAfterDays(7);
    expect(await downloadFile()).toEqual(JPEG);
  });

  it('keeps the object of a trashed entry', async () => {
    await pushRecord({ state: 'trashed' });
    await collectAfterDays(0);
    await collectAfterDays(8);
    expect(await downloadFile()).toEqual(JPEG);
  });
});
