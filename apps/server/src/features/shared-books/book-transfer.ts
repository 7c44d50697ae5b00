import type { BookMemberIds } from '@wellness/domain';
import type { Executor } from '../../database/database.ts';

/** The other member who joined first. An active account comes before one that cannot open the book. */
async function findNextOwnerId(transaction: Executor, { bookId, userId }: BookMemberIds): Promise<string | undefined> {
  const member = await transaction
    .selectFrom('bookMembers')
    .innerJoin('users', 'users.id', 'bookMembers.userId')
    .select('users.id')
    .where('bookMembers.bookId', '=', bookId)
    .where('users.id', '<>', userId)
    .orderBy((builder) => builder('users.state', '=', 'active'), 'desc')
    .orderBy('bookMembers.joinedAt')
    .limit(1)
    .executeTakeFirst();
  return member?.id;
}

/** Passes a book from its owner, ids.userId, to another member. Deletes a book that has none. */
export async function transferBook(transaction: Executor, ids: BookMemberIds): Promise<void> {
  const { bookId } = ids;
  const ownerId = await findNextOwnerId(transaction, ids);
  // Only the previous owner knows whom each request's link was made for.
  await transaction.deleteFrom('bookJoinRequests').where('bookId', '=', bookId).execute();
  if (ownerId === undefined) await transaction.deleteFrom('books').where('id', '=', bookId).execute();
  else await transaction.updateTable('books').set({ ownerId }).where('id', '=', bookId).execute();
}

export async function transferOwnedBooks(transaction: Executor, userId: string): Promise<void> {
  const books = await transaction.selectFrom('books').select('id').where('ownerId', '=', userId).execute();
  for (const { id: bookId } of books) await transferBook(transaction, { bookId, userId });
}
