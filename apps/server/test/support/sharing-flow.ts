import { randomUUID } from 'node:crypto';
import { createJournalEntry, type InviteInput, type JournalEntry, type PullResponse } from '@wellness/domain';
import type { SignedInClient } from './test-client.ts';
import type { TestServer } from './test-server.ts';

export const BOOK_DETAILS = { title: 'Family table', type: 'family', cover: 'stones' } as const;

export async function createInvite(inviter: SignedInClient, overrides: Partial<InviteInput> = {}) {
  const body = { id: randomUUID(), name: 'Paati', language: 'en' as const, bookId: null, ...overrides };
  const { invites } = await inviter.request('POST /v1/invites', { body });
  const path = new URL(invites.find(({ id }) => id === body.id)!.url).pathname;
  return { id: body.id, path, token: path.split('/').at(-1)! };
}

export function askToJoin(user: SignedInClient, token: string) {
  return user.request('POST /v1/join-links/:token', { params: { token } });
}

export async function createBook(owner: SignedInClient, title: string = BOOK_DETAILS.title) {
  const bookId = randomUUID();
  await owner.request('PUT /v1/books/:bookId', { params: { bookId }, body: { ...BOOK_DETAILS, title } });

  const addRequest = async (user: SignedInClient) => askToJoin(user, (await createInvite(owner, { bookId })).token);
  const approveRequest = ({ userId }: SignedInClient) =>
    owner.request('POST /v1/books/:bookId/join-requests/:userId/approval', { params: { bookId, userId } });
  const addMember = (user: SignedInClient) => addRequest(user).then(() => approveRequest(user));
  const removeMember = ({ userId }: SignedInClient, caller = owner) =>
    caller.request('DELETE /v1/books/:bookId/members/:userId', { params: { bookId, userId } });
  return { bookId, addRequest, approveRequest, addMember, removeMember };
}

export function createEntryRecord(authorId: string, bookId: string | null, data: JournalEntry) {
  const time = '2027-08-10T06:00:00.000Z';
  const metadata = { id: randomUUID(), authorId, bookId, state: 'live', revisionOf: null, version: { a1: 1 } };
  return { ...metadata, type: 'journal_entry', localDate: '2027-08-10', createdAt: time, updatedAt: time, data };
}

export async function pushEntry(author: SignedInClient, bookId: string | null, text: string) {
  const record = createEntryRecord(author.userId, bookId, createJournalEntry(text));
  const { results } = await author.request('POST /v1/sync/push', { body: { records: [record] } });
  return { id: record.id, status: results[0].status };
}

/** Every page of every scope since cursor. */
export async function pullChanges(user: SignedInClient, cursor = {}): Promise<PullResponse> {
  const page = await user.request('POST /v1/sync/pull', { body: { cursor } });
  if (!page.hasMore) return page;
  const rest = await pullChanges(user, page.cursor);
  return {
    ...rest,
    records: [...page.records, ...rest.records],
    removedRecords: [...page.removedRecords, ...rest.removedRecords],
  };
}

export function createSharingFlow(server: TestServer) {
  const submitNote = (token: string, text: string) =>
    server.signedOutClient.request('POST /v1/note-links/:token', { params: { token }, body: { text } });

  async function createWaitingNote(owner: SignedInClient, text = 'Proud of you.') {
    const invite = await createInvite(owner);
    const earlierNotes = (await owner.request('GET /v1/supporter-notes')).notes;
    await submitNote(invite.token, text);
    const { notes } = await owner.request('GET /v1/supporter-notes');
    return { invite, noteId: notes.find((note) => !earlierNotes.some(({ id }) => id === note.id))!.id };
  }

  async function createBookWithMember() {
    const owner = await server.createUser({ entitlements: ['shared_journals'] });
    const member = await server.createUser({ displayName: 'Riya' });
    const book = await createBook(owner);
    server.clock.advanceTime(1);
    await book.addMember(member);
    return { ...book, owner, member };
  }

  return { submitNote, createWaitingNote, createBookWithMember };
}
