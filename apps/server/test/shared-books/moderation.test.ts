import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { listNotificationKinds } from '../support/family-flow.ts';
import { createSharingFlow, pullChanges, pushEntry } from '../support/sharing-flow.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);
const { createBookWithMember } = createSharingFlow(server);

const blockUser = (caller, { userId }) => caller.request('PUT /v1/blocks/:userId', { params: { userId } });

async function reportOwner({ owner, member, bookId }, entryId = null) {
  const body = { id: randomUUID(), reportedUserId: owner.userId, entryId, reason: 'bullying' };
  await member.request('POST /v1/books/:bookId/reports', { params: { bookId }, body });
  return body.id;
}

describe('blocking', () => {
  it('removes the blocked author’s entries from a phone that has them', async () => {
    const { owner, member, bookId } = await createBookWithMember();
    const { id } = await pushEntry(owner, bookId, 'Unkind');
    const { cursor } = await pullChanges(member);
    await blockUser(member, owner);
    expect(await pullChanges(member, cursor)).toMatchObject({ records: [], removedRecords: [{ bookId, id }] });
  });

  it('restores the entries after unblocking', async () => {
    const { owner, member, bookId } = await createBookWithMember();
    await blockUser(member, owner);
    const { id } = await pushEntry(owner, bookId, 'Sorry');
    const { cursor } = await pullChanges(member);
    await member.request('DELETE /v1/blocks/:userId', { params: { userId: owner.userId } });
    expect((await pullChanges(member, cursor)).records).toMatchObject([{ id }]);
  });

  it('sends no notification for a blocked author’s entry', async () => {
    const { owner, member, bookId } = await createBookWithMember();
    await blockUser(member, owner);
    await pushEntry(owner, bookId, 'Unkind');
    expect(await listNotificationKinds(member)).not.toContain('shared_entry');
  });

  it('removes the blocked user from the blocker’s own book', async () => {
    const { owner, member } = await createBookWithMember();
    await blockUser(owner, member);
    expect((await member.request('GET /v1/books')).books).toEqual([]);
  });

  it('hides a blocked user’s join request from the owner', async () => {
    const { owner, member, addRequest } = await createBookWithMember();
    await blockUser(owner, member);
    await addRequest(member);
    expect((await owner.request('GET /v1/books')).books).toMatchObject([{ joinRequests: [] }]);
  });
});

describe('reports', () => {
  it('shows the operator a copy of the entry', async () => {
    const book = await createBookWithMember();
    await reportOwner(book, (await pushEntry(book.owner, book.bookId, 'Unkind words')).id);
    expect(String(await server.runAdminCommand('book-reports'))).toContain('"text":"Unkind words"');
  });

  it('lets the operator delete the entry from members’ phones', async () => {
    const book = await createBookWithMember();
    const { id } = await pushEntry(book.owner, book.bookId, 'Unkind words');
    const { cursor } = await pullChanges(book.member);
    await server.runAdminCommand('book-reports', 'resolve', await reportOwner(book, id), '--delete-entry');
    expect((await pullChanges(book.member, cursor)).removedRecords).toEqual([{ bookId: book.bookId, id }]);
  });

  it('refuses an entry from the author’s own journal', async () => {
    const book = await createBookWithMember();
    const { id } = await pushEntry(book.owner, null, 'Private');
    await expect(reportOwner(book, id)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('a book whose add-on has lapsed', () => {
  async function createLapsedBook() {
    const book = await createBookWithMember();
    const filter = { source: 'subscription', sourceId: 'sample', userId: book.owner.userId };
    await server.context.entitlements.revokeEntitlement(server.database, filter);
    return book;
  }

  it('is listed as read-only', async () => {
    const { member } = await createLapsedBook();
    expect((await member.request('GET /v1/books')).books).toMatchObject([{ isWritable: false }]);
  });

  it.each([
    ['leaving', ({ member, removeMember }) => removeMember(member, member)],
    ['removing', ({ member, removeMember }) => removeMember(member)],
    ['blocking', ({ member, owner }) => blockUser(member, owner)],
    ['reporting', reportOwner],
  ])('still allows %s', async (_name, runAction) => {
    await expect(runAction(await createLapsedBook())).resolves.toBeDefined();
  });
});
