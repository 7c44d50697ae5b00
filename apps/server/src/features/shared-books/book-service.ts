import { BOOK_MAX_COUNT_PER_USER, type BookDetails, type BookMemberIds } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import { isUniqueViolation } from '../../database/database-errors.ts';
import type { Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { revokeInvites } from '../invites/invite-repository.ts';
import { deleteNotifications } from '../notifications/notification-repository.ts';
import { createBook } from '../sync/book-repository.ts';
import { requireAddOn, requireBookMember, requireBookOwner } from './book-access.ts';
import { upsertBookDetails } from './book-details-repository.ts';
import { transferBook } from './book-transfer.ts';

/** An open join request counts as a book, so that its approval cannot exceed the limit. */
export async function assertBelowBookLimit(executor: Executor, userId: string): Promise<void> {
  const rows = await executor
    .selectFrom('bookMembers')
    .select('bookId')
    .where('userId', '=', userId)
    .union(executor.selectFrom('bookJoinRequests').select('bookId').where('userId', '=', userId))
    .execute();
  if (rows.length >= BOOK_MAX_COUNT_PER_USER) {
    throw new AppError('book_limit_reached', `A user can be in at most ${BOOK_MAX_COUNT_PER_USER} books`);
  }
}

export async function saveBook(context: ServerContext, ids: BookMemberIds, details: BookDetails): Promise<void> {
  const { database, contentCipher, clock } = context;
  const { bookId, userId } = ids;
  try {
    await database.transaction().execute(async (transaction) => {
      if (await transaction.selectFrom('books').select('id').where('id', '=', bookId).executeTakeFirst()) {
        await requireBookOwner(transaction, ids);
      } else {
        await requireAddOn(context, transaction, userId);
        await assertBelowBookLimit(transaction, userId);
        await createBook(transaction, contentCipher, {
          id: bookId,
          ownerId: userId,
          createdAt: clock.getCurrentTime(),
        });
      }
      await upsertBookDetails(transaction, contentCipher, bookId, details);
    });
  } catch (error) {
    // Books and users share the id space of scopes and data keys.
    throw isUniqueViolation(error) ? new AppError('request_invalid', `bookId=${bookId} is in use`) : error;
  }
}

/** Also deletes the user's notifications about the book, which they can no longer open. */
export async function deleteMembership(transaction: Executor, { bookId, userId }: BookMemberIds): Promise<void> {
  await transaction.deleteFrom('bookMembers').where('bookId', '=', bookId).where('userId', '=', userId).execute();
  await deleteNotifications(transaction, { userId, subjectId: bookId });
}

export function removeMember(context: ServerContext, callerId: string, ids: BookMemberIds): Promise<void> {
  const { bookId, userId } = ids;
  return context.database.transaction().execute(async (transaction) => {
    const requireAccess = userId === callerId ? requireBookMember : requireBookOwner;
    const { ownerId } = await requireAccess(transaction, { bookId, userId: callerId });
    await deleteMembership(transaction, ids);
    if (userId !== ownerId) return;
    await revokeInvites(transaction, ids, context.clock.getCurrentTime());
    await transferBook(transaction, ids);
  });
}
