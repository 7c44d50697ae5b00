import { afterAll, describe, expect, it } from 'vitest';
import { listNotificationKinds } from '../support/family-flow.ts';
import {
  askToJoin,
  BOOK_DETAILS,
  createBook,
  createInvite,
  createSharingFlow,
  pullChanges,
  pushEntry,
} from '../support/sharing-flow.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);
const { createBookWithMember } = createSharingFlow(server);

const listBooks = async (user) => (await user.request('GET /v1/books')).books;

describe('creating a book', () => {
  it('needs the add-on', async () => {
    const user = await server.createUser({ entitlements: ['premium'] });
    await expect(createBook(user)).rejects.toMatchObject({ code: 'book_add_on_required' });
  });

  it('refuses the id of a user', async () => {
    const { owner, member } = await createBookWithMember();
    const creation = owner.request('PUT /v1/books/:bookId', { params: { bookId: member.userId }, body: BOOK_DETAILS });
    await expect(creation).rejects.toMatchObject({ code: 'request_invalid' });
  });
});

describe('joining', () => {
  it('uses nothing up on GET', async () => {
    const { owner, bookId } = await createBookWithMember();
    const { path, token } = await createInvite(owner, { bookId });
    await server.signedOutClient.inject({ method: 'GET', url: path });
    await server.signedOutClient.request('GET /v1/join-links/:token', { params: { token } });
    expect(await askToJoin(await server.createUser(), token)).toEqual({ isMember: false });
  });

  it('grants no access before approval', async () => {
    const { owner, bookId, addRequest } = await createBookWithMember();
    const requester = await server.createUser();
    await pushEntry(owner, bookId, 'Hello');
    await addRequest(requester);
    expect((await pullChanges(requester)).records).toEqual([]);
  });

  it('shows a request only to the owner', async () => {
    const { owner, member, addRequest } = await createBookWithMember();
    await addRequest(await server.createUser({ displayName: 'Kabir' }));
    expect(await listBooks(owner)).toMatchObject([{ joinRequests: [{ name: 'Kabir', inviteName: 'Paati' }] }]);
    expect(await listBooks(member)).toMatchObject([{ joinRequests: [] }]);
  });

  it('notifies the owner once for a repeated request', async () => {
    const { owner, bookId } = await createBookWithMember();
    const { token } = await createInvite(owner, { bookId });
    const requester = await server.createUser();
    await Promise.all([askToJoin(requester, token), askToJoin(requester, token)]);
    expect(await listNotificationKinds(owner)).toEqual(['join_request']);
  });

  it('notifies the requester once for a repeated approval', async () => {
    const { member, approveRequest } = await createBookWithMember();
    await approveRequest(member);
    expect(await listNotificationKinds(member)).toEqual(['join_approval']);
  });

  it('refuses a link that another user has used', async () => {
    const { owner, bookId } = await createBookWithMember();
    const { token } = await createInvite(owner, { bookId });
    await askToJoin(await server.createUser(), token);
    await expect(askToJoin(await server.createUser(), token)).rejects.toMatchObject({ code: 'link_used' });
  });

  it('leaves the link usable when a member tries it', async () => {
    const { owner, bookId } = await createBookWithMember();
    const { token } = await createInvite(owner, { bookId });
    await askToJoin(owner, token);
    expect(await askToJoin(await server.createUser(), token)).toEqual({ isMember: false });
  });

  it('refuses the token of a note invite', async () => {
    const { token } = await createInvite(await server.createUser());
    await expect(askToJoin(await server.createUser(), token)).rejects.toMatchObject({ code: 'link_invalid' });
  });

  it('cannot add a user who has not asked', async () => {
    const { approveRequest } = await createBookWithMember();
    await expect(approveRequest(await server.createUser())).rejects.toMatchObject({ code: 'not_found' });
  });

  it('admits 8 members under concurrent approvals', async () => {
    const { owner, addRequest, approveRequest } = await createBookWithMember();
    const requesters = await Promise.all(Array.from({ length: 8 }, () => server.createUser()));
    for (const requester of requesters) await addRequest(requester);
    await Promise.allSettled(requesters.map(approveRequest));
    expect((await listBooks(owner))[0].members).toHaveLength(8);
  });

  it.each(['parent', 'supporter'])('lets a member with role %s write without the add-on', async (role) => {
    const { bookId, addMember } = await createBookWithMember();
    const member = await server.createUser({ role });
    await addMember(member);
    expect(await pushEntry(member, bookId, 'Hello')).toMatchObject({ status: 'accepted' });
  });
});

describe('leaving', () => {
  it('keeps the name of a former author', async () => {
    const { owner, member, bookId, removeMember } = await createBookWithMember();
    await pushEntry(member, bookId, 'Hello');
    await removeMember(member, member);
    expect(await listBooks(owner)).toMatchObject([{ members: [{ name: 'Meera' }], formerAuthors: [{ name: 'Riya' }] }]);
  });

  it('deletes a removed member’s notifications about the book', async () => {
    const { owner, member, bookId, removeMember } = await createBookWithMember();
    await pushEntry(owner, bookId, 'Hello');
    await removeMember(member);
    expect(await listNotificationKinds(member)).toEqual([]);
  });

  it('passes the book on when its owner leaves', async () => {
    const { owner, member, removeMember } = await createBookWithMember();
    await removeMember(owner);
    expect(await listBooks(member)).toMatchObject([{ ownerId: member.userId, title: 'Family table' }]);
  });

  it('revokes the open invites of an owner who leaves', async () => {
    const { owner, bookId, removeMember } = await createBookWithMember();
    const { token } = await createInvite(owner, { bookId });
    await removeMember(owner);
    await expect(askToJoin(await server.createUser(), token)).rejects.toMatchObject({ code: 'link_revoked' });
  });

  it('deletes the book’s data key with its last member', async () => {
    const { owner, member, bookId, removeMember } = await createBookWithMember();
    await removeMember(member);
    await removeMember(owner);
    await expect(server.context.contentCipher.loadDataKey(server.database, bookId)).rejects.toThrow('No data key');
  });
});
