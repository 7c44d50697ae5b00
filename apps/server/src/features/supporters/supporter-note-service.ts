import { randomUUID } from 'node:crypto';
import {
  createJournalEntry,
  findSupporterNoteError,
  getLocalDate,
  normalizeNoteText,
  type InvitePreview,
  type SupporterNote,
} from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import { runUserTransaction } from '../../database/user-transaction.ts';
import type { Caller } from '../../http/route-access.ts';
import type { ServerContext } from '../../server-context.ts';
import { consumeInvite, previewInvite } from '../invites/invite-links.ts';
import { decryptInviteContent } from '../invites/invite-repository.ts';
import { deleteNotifications } from '../notifications/notification-repository.ts';
import { createUserRecords } from '../sync/create-user-records.ts';
import { listRecordsWithRevisions } from '../sync/record-read-repository.ts';
import { deleteSupporterNote, insertSupporterNote, listSupporterNotes } from './supporter-note-repository.ts';

export function previewNoteLink(context: ServerContext, token: string): Promise<InvitePreview> {
  return previewInvite(context, { kind: 'invite', token }, () => Promise.resolve({}));
}

export async function submitSupporterNote(context: ServerContext, token: string, typedText: string): Promise<void> {
  const errorCode = findSupporterNoteError(typedText);
  if (errorCode !== null) throw new AppError(errorCode, 'text is empty or too long');
  const note = { id: randomUUID(), text: normalizeNoteText(typedText), createdAt: context.clock.getCurrentTime() };

  await context.database.transaction().execute(async (transaction) => {
    const invite = await consumeInvite(context, transaction, { kind: 'invite', token }, note.text);
    if (invite === null) return;
    const { userId } = invite;
    const dataKey = await context.contentCipher.loadDataKey(transaction, userId);
    const authorName = decryptInviteContent(dataKey, invite).name;
    await insertSupporterNote(transaction, { userId, dataKey }, { ...note, authorName });
    await context.notifier.notifyUser(transaction, { userId, kind: 'supporter_note', subjectId: note.id });
  });
}

export async function getSupporterNote(
  { database }: ServerContext,
  caller: Caller,
  noteId: string,
): Promise<SupporterNote> {
  const [note] = await runUserTransaction(database, caller.userId, (transaction) =>
    listSupporterNotes(transaction, caller, { id: noteId }),
  );
  if (!note) throw new AppError('not_found', `The caller has no note with noteId=${noteId}`);
  return note;
}

/** Succeeds when the note is already gone, which makes a retried request idempotent. */
export function discardSupporterNote({ database }: ServerContext, userId: string, noteId: string): Promise<void> {
  return runUserTransaction(database, userId, async (transaction) => {
    await deleteSupporterNote(transaction, userId, noteId);
    await deleteNotifications(transaction, { userId, kind: 'supporter_note', subjectId: noteId });
  });
}

/** Stores the entry before deleting the note, so a failure in between loses nothing and a retry completes it. */
export async function approveSupporterNote(context: ServerContext, caller: Caller, noteId: string): Promise<void> {
  const { userId, account } = caller;
  const existingEntries = await runUserTransaction(context.database, userId, (transaction) =>
    listRecordsWithRevisions(transaction, userId, [noteId]),
  );
  if (existingEntries.length === 0) {
    const { text, authorName, createdAt } = await getSupporterNote(context, caller, noteId);
    const data = createJournalEntry(text, {
      kind: 'supporter',
      supporterName: authorName,
      paper: 'kraft',
      font: 'neat',
    });
    const localDate = getLocalDate(new Date(createdAt), account.timeZone);
    await createUserRecords(context, userId, [{ id: noteId, type: 'journal_entry', data, localDate, createdAt }]);
  }
  await discardSupporterNote(context, userId, noteId);
}
