import { randomUUID } from 'node:crypto';
import { DAY_MS, findParentNoteError, normalizeNoteText, type Account, type ParentNoteInput } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { RateLimit } from '../../database/rate-limiter.ts';
import type { ServerContext } from '../../server-context.ts';
import { loadAccount } from '../account/account-repository.ts';
import { assertLinkApproved, runParentTransaction } from './children-service.ts';
import { areNotesMuted, insertParentNote } from './parent-note-repository.ts';

/** The text of note.dailyLimit states maxCount. */
const NOTES_PER_CHILD: RateLimit = { name: 'parent-notes-per-child', maxCount: 10, windowMs: DAY_MS };

/** The parent gets the same result whether or not the child has muted notes. */
export async function sendParentNote(
  context: ServerContext,
  parent: Account,
  childId: string,
  input: ParentNoteInput,
): Promise<void> {
  const { contentCipher, rateLimiter, notifier, clock } = context;
  const errorCode = findParentNoteError(input.text);
  if (errorCode !== null) throw new AppError(errorCode, 'text is empty or too long');

  const text = normalizeNoteText(input.text);
  const pairKey = `${parent.id}:${childId}`;
  const note = {
    id: randomUUID(),
    parentId: parent.id,
    // Includes text, because a form that the browser restored has its earlier id and can hold a new note.
    submissionHash: contentCipher.computeKeyedHash('parent-note', `${pairKey}:${input.id}:${text}`),
    text,
    authorName: parent.displayName,
    createdAt: clock.getCurrentTime(),
  };

  await runParentTransaction(context, { parentId: parent.id, childId }, async (transaction, link) => {
    assertLinkApproved(link);
    const isNew = await insertParentNote(transaction, await loadAccount(context, transaction, childId), note);
    if (!isNew) return;
    await rateLimiter.consumeQuota(transaction, NOTES_PER_CHILD, pairKey);
    if (await areNotesMuted(transaction, childId)) return;
    await notifier.notifyUser(transaction, { userId: childId, kind: 'parent_note', subjectId: note.id });
  });
}
