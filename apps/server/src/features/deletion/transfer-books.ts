import type { Executor } from '../../database/database.ts';

/** The longest-standing other member. An active account comes before one that cannot open the book. */
async function findNextOwnerId(transaction: Executor, bookId: string, ownerId: string): Promise<string | undefined> {
  const member = await transaction
    .selectFrom('bookMembers')
    .innerJoin('users', 'users.id', 'bookMembers.userId')
    .select('users.id')
    .where('bookMembers.bookId', '=', bookId)
    .where('users.id', '<>', ownerId)
    .orderBy((builder) => builder('users.state', '=', 'active'), 'desc')
    .orderBy('bookMembers.joinedAt')
    .limit(1)
    .executeTakeFirst();
  return member?.id;
}

/** Passes each book of ownerId to another member, and deletes those that have none. */
export async function transferOwnedBooks(transaction: Executor, ownerId: string): Promise<void> {
  const books = await transaction.selectFrom('books').select('id').where('ownerId', '=', ownerId).execute();
  for (const { id } of books) {
    const nextOwnerId = await findNextOwnerId(transaction, id, ownerId);
    if (nextOwnerId === undefined) await transaction.deleteFrom('books').where('id', '=', id).execute();
    else await transaction.updateTable('books').set({ ownerId: nextOwnerId }).where('id', '=', id).execute();
  }
}
