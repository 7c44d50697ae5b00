import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import {
  createJournalEntry,
  getLocalDate,
  type BookDetails,
  type DeviceSession,
  type InviteInput,
  type InviteList,
} from '../../../packages/domain/src/index.ts';
import { callApi, createAccount, type AccountOptions } from '../../support/dev-api.ts';
import { getPageText } from '../../support/journal-editor.ts';

export const BOOK_OWNER: AccountOptions = { entitlements: ['shared_journals'] };
export const NOTE_TEXT =
  'You explained optics to me three times and never once sighed. Whatever happens on Monday, chai is on me.';

export async function createInvite(inviter: DeviceSession, overrides: Partial<InviteInput> = {}) {
  const body = { id: randomUUID(), name: 'Riya', language: 'en', bookId: null, ...overrides };
  const { invites } = await callApi<InviteList>(inviter, 'POST /v1/invites', body);
  const { url } = invites.find(({ id }) => id === body.id)!;
  return { id: body.id, url, path: new URL(url).pathname, token: url.split('/').at(-1)! };
}

export async function createWaitingNote(owner: DeviceSession) {
  const invite = await createInvite(owner);
  await callApi(owner, `POST /v1/note-links/${invite.token}`, { text: NOTE_TEXT });
  const { notes } = await callApi<{ notes: { id: string }[] }>(owner, 'GET /v1/supporter-notes');
  return { invite, path: `/notes/${notes[0].id}` };
}

export async function createBook(owner: DeviceSession, details: Partial<BookDetails> = {}) {
  const bookId = randomUUID();
  await callApi(owner, `PUT /v1/books/${bookId}`, {
    title: 'Family table',
    type: 'family',
    cover: 'stones',
    ...details,
  });

  async function addRequest(user: DeviceSession) {
    const { token } = await createInvite(owner, { bookId, name: user.account.displayName });
    await callApi(user, `POST /v1/join-links/${token}`);
  }

  async function addMember(user: DeviceSession) {
    await addRequest(user);
    await callApi(owner, `POST /v1/books/${bookId}/join-requests/${user.account.id}/approval`);
  }

  function addEntry(author: DeviceSession, text: string) {
    const now = new Date();
    const dates = { localDate: getLocalDate(now, author.account.timeZone), createdAt: now, updatedAt: now };
    const metadata = { id: randomUUID(), bookId, authorId: author.account.id, state: 'live', revisionOf: null };
    const record = { ...dates, ...metadata, type: 'journal_entry', version: { a1: 1 }, data: createJournalEntry(text) };
    return callApi(author, 'POST /v1/sync/push', { records: [record] });
  }

  return { bookId, path: `/shared-books/${bookId}`, addRequest, addMember, addEntry };
}

/** Starts and ends on the book's screen. */
export async function writeBookEntry(page: Page, bookTitle: string, text: string) {
  await page.getByRole('button', { name: 'Write', exact: true }).click();
  await expect(page.getByText(`Everyone in ${bookTitle}`)).toBeVisible();
  await getPageText(page).fill(text);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Read', exact: true })).toBeVisible();
}

/** A book that Riya owns and has written in, with member in it. */
export async function createFriendsBook(member: DeviceSession) {
  const owner = await createAccount({ ...BOOK_OWNER, displayName: 'Riya' });
  const book = await createBook(owner, { title: 'Back benchers', type: 'friends', cover: 'chatter' });
  await book.addMember(member);
  await book.addEntry(owner, 'Last bench, last bell, first in the samosa queue.');
  return { ...book, owner };
}
