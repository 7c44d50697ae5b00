import type { Insertable } from 'kysely';
import type { ContentCipher } from '../../database/content-cipher.ts';
import type { DataKey } from '../../database/data-key.ts';
import type { Executor } from '../../database/database.ts';
import type { SyncTables } from './sync-tables.ts';

/** Creates a book with its counter and data key, and with its owner as the only member. */
export async function createBook(
  executor: Executor,
  contentCipher: ContentCipher,
  book: Insertable<SyncTables['books']>,
): Promise<DataKey> {
  await executor.insertInto('books').values(book).execute();
  await executor
    .insertInto('bookMembers')
    .values({ bookId: book.id, userId: book.ownerId, joinedAt: book.createdAt })
    .execute();
  await executor.insertInto('syncCounters').values({ bookId: book.id, lastSequence: 0 }).execute();
  return contentCipher.createDataKey(executor, book.id);
}

/** Returns undefined unless userId is a member of the book. */
export async function findBookOfMember(
  executor: Executor,
  { bookId, userId }: { bookId: string; userId: string },
): Promise<{ ownerId: string; memberIds: string[] } | undefined> {
  const members = await executor
    .selectFrom('books')
    .innerJoin('bookMembers', 'bookMembers.bookId', 'books.id')
    .select(['books.ownerId', 'bookMembers.userId'])
    .where('books.id', '=', bookId)
    .execute();
  const member = members.find((row) => row.userId === userId);
  return member && { ownerId: member.ownerId, memberIds: members.map((row) => row.userId) };
}
