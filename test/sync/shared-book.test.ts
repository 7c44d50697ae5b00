import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@wellness/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { runUserTransaction } from '../../apps/server/src/database/user-transaction.ts';
import { createBook } from '../../apps/server/src/features/sync/book-repository.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import { PUSH_ROUTE, syncInOrder, TestDevice } from './test-device.ts';

const server = await createTestServer();
const { database, context } = server;
afterAll(server.close);

let owner, member, bookId, id;

beforeEach(async () => {
  owner = new TestDevice(server, await server.createUser({ entitlements: ['shared_journals'] }));
  member = new TestDevice(server, await server.createUser({ role: 'parent' }));
  bookId = randomUUID();
  const book = { id: bookId, ownerId: owner.client.userId, createdAt: server.clock.getCurrentTime() };
  await runUserTransaction(database, book.ownerId, async (transaction) => {
    await createBook(transaction, context.contentCipher, book);
    await transaction
      .insertInto('bookMembers')
      .values({ bookId, userId: member.client.userId, joinedAt: book.createdAt })
      .execute();
  });
  id = member.saveEntry('shared', { bookId });
  await syncInOrder(member, owner);
  server.clock.advanceTime(MINUTE_MS);
});

function removeMember() {
  return database.deleteFrom('bookMembers').where('userId', '=', member.client.userId).execute();
}

function listVisibleRows(userId) {
  return runUserTransaction(database, userId, (transaction) =>
    transaction.selectFrom('syncRecords').select('id').execute(),
  );
}

describe('members', () => {
  it("receive each other's entries", () => {
    expect(owner.listTexts({ bookId })).toEqual(['shared']);
  });

  it("receive none of each other's personal entries", async () => {
    member.saveEntry('private');
    await syncInOrder(member, owner);
    expect(owner.listTexts()).toEqual([]);
  });

  it('are notified of a new entry, except its author', async () => {
    const rows = await database
      .selectFrom('notifications')
      .select(['userId', 'kind'])
      .where('subjectId', '=', bookId)
      .execute();
    expect(rows).toEqual([{ userId: owner.client.userId, kind: 'shared_entry' }]);
  });

  it("cannot edit each other's entries on the phone", () => {
    expect(() => owner.saveEntry('changed', { id })).toThrow('has another author');
  });

  it.each(['live', 'trashed'])("cannot overwrite another's %s entry on the server", async (state) => {
    if (state === 'trashed') member.store.trashRecord(id);
    await member.runSync();
    const record = { ...owner.store.getRecord('journal_entry', id), authorId: owner.client.userId };
    const { results } = await owner.client.request(PUSH_ROUTE, { body: { records: [record] } });
    expect(results).toEqual([{ status: 'refused_by_book' }]);
  });

  it('keep nothing of an entry that its author trashed', async () => {
    member.store.trashRecord(id);
    await syncInOrder(member, owner);
    expect(owner.store.findKey(id)).toBeUndefined();
  });

  it('receive only their own revisions', async () => {
    const secondPhone = new TestDevice(server, member.client);
    await secondPhone.runSync();
    secondPhone.saveEntry('earlier', { id });
    server.clock.advanceTime(MINUTE_MS);
    member.saveEntry('later', { id });
    await syncInOrder(secondPhone, member, owner);
    expect([member, owner].map((device) => device.listTexts({ bookId, state: 'revision' }))).toEqual([['earlier'], []]);
  });

  it('lose the entries of a purged account', async () => {
    await database.deleteFrom('users').where('id', '=', member.client.userId).execute();
    await owner.runSync();
    expect(owner.listTexts({ bookId })).toEqual([]);
  });
});

describe('a book whose owner lacks the add-on', () => {
  beforeEach(() => database.deleteFrom('entitlements').where('userId', '=', owner.client.userId).execute());

  it("moves a new entry to its author's own journal", async () => {
    member.saveEntry('new', { bookId });
    await member.runSync();
    expect([member.listTexts({ bookId }), member.listTexts()]).toEqual([['shared'], ['new']]);
  });

  it("keeps its version of an edited entry, and the edit moves to the author's own journal", async () => {
    member.saveEntry('edited', { id });
    await member.runSync();
    expect([member.listTexts({ bookId }), member.listTexts()]).toEqual([['shared'], ['edited']]);
  });

  it.each([0, 1, 2, 3])('leaves one moved copy after a crash that follows %i writes', async (writeCount) => {
    member.saveEntry('new', { bookId });
    member.storage.remainingWriteCount = writeCount;
    await member.syncWithInterceptors();
    member.restartApp();
    await member.runSync();
    expect(member.listTexts()).toEqual(['new']);
  });

  it('still allows deletion', async () => {
    member.store.deleteForever(id);
    await syncInOrder(member, owner);
    expect(owner.listTexts({ bookId })).toEqual([]);
  });
});

describe('a removed member', () => {
  it('drops the book', async () => {
    await removeMember();
    await member.runSync();
    expect(member.listTexts({ bookId })).toEqual([]);
  });

  it('backs up unsynced writing in their own journal', async () => {
    member.saveEntry('unsynced', { bookId });
    await removeMember();
    const secondPhone = new TestDevice(server, member.client);
    await syncInOrder(member, secondPhone);
    expect(secondPhone.listTexts()).toEqual(['unsynced']);
  });

  it('keeps what they wrote during the pull that drops the book', async () => {
    await removeMember();
    await member.syncWithInterceptors(() => member.saveEntry('during the pull', { bookId }));
    expect(member.listTexts()).toEqual(['during the pull']);
  });
});

describe('row-level security without the service', () => {
  it("shows a member another's live entry", async () => {
    expect(await listVisibleRows(owner.client.userId)).toEqual([{ id }]);
  });

  it("hides another member's trash", async () => {
    member.store.trashRecord(id);
    await member.runSync();
    expect(await listVisibleRows(owner.client.userId)).toEqual([]);
  });

  it('hides the book from a removed member', async () => {
    await removeMember();
    expect(await listVisibleRows(member.client.userId)).toEqual([]);
  });

  it('hides every record from a stranger', async () => {
    expect(await listVisibleRows((await server.createUser()).userId)).toEqual([]);
  });

  it("refuses an update of another member's entry", async () => {
    const { numUpdatedRows } = await runUserTransaction(database, owner.client.userId, (transaction) =>
      transaction.updateTable('syncRecords').set({ state: 'trashed' }).executeTakeFirst(),
    );
    expect(numUpdatedRows).toBe(0n);
  });

  it('refuses a stranger who adds themselves to the book', async () => {
    const { userId } = await server.createUser();
    const insertion = runUserTransaction(database, userId, (transaction) =>
      transaction.insertInto('bookMembers').values({ bookId, userId, joinedAt: new Date() }).execute(),
    );
    await expect(insertion).rejects.toMatchObject({ code: '42501' });
  });
});
