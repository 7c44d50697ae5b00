import { sql } from 'kysely';
import type { ContentCipher } from '../../database/content-cipher.ts';
import type { Database, Executor } from '../../database/database.ts';
import { decryptAccount, selectUsersWithDataKey } from '../account/account-repository.ts';
import type { InviteRow } from '../invites/invite-repository.ts';

export interface BookRow {
  id: string;
  ownerId: string;
  encryptedContent: Buffer;
  memberIds: string[];
  authorIds: string[];
}

export function listBooksOfMember(executor: Executor, userId: string): Promise<BookRow[]> {
  return executor
    .selectFrom('bookMembers')
    .innerJoin('books', 'books.id', 'bookMembers.bookId')
    .innerJoin('bookDetails', 'bookDetails.bookId', 'books.id')
    .select([
      'books.id',
      'books.ownerId',
      'bookDetails.encryptedContent',
      sql<string[]>`array(select user_id from book_members where book_id = books.id order by joined_at)`.as(
        'memberIds',
      ),
      sql<string[]>`array(select distinct author_id from sync_records where scope_id = books.id and state = 'live')`.as(
        'authorIds',
      ),
    ])
    .where('bookMembers.userId', '=', userId)
    .orderBy('bookMembers.joinedAt')
    .execute();
}

/** id and encryptedContent are those of the invite that the request used. */
export function listReceivedJoinRequests(
  executor: Executor,
  ownerId: string,
): Promise<(Database['bookJoinRequests'] & Pick<InviteRow, 'id' | 'encryptedContent'>)[]> {
  return executor
    .selectFrom('bookJoinRequests')
    .innerJoin('invites', 'invites.id', 'bookJoinRequests.inviteId')
    .selectAll('bookJoinRequests')
    .select(['invites.id', 'invites.encryptedContent'])
    .where('invites.userId', '=', ownerId)
    .orderBy('invites.usedAt')
    .execute();
}

export function listRequestedBooks(executor: Executor, userId: string): Promise<Pick<BookRow, 'id' | 'ownerId'>[]> {
  return executor
    .selectFrom('bookJoinRequests')
    .innerJoin('books', 'books.id', 'bookJoinRequests.bookId')
    .select(['books.id', 'books.ownerId'])
    .where('bookJoinRequests.userId', '=', userId)
    .execute();
}

/** userIds must not be empty. */
export async function loadDisplayNames(
  executor: Executor,
  contentCipher: ContentCipher,
  userIds: string[],
): Promise<Map<string, string>> {
  const rows = await selectUsersWithDataKey(executor).where('users.id', 'in', userIds).execute();
  return new Map(rows.map((row) => [row.id, decryptAccount(row, contentCipher.unwrapDataKey(row)).displayName]));
}
