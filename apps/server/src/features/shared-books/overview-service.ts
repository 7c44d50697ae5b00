import type { BookDetails, BookOverview, BookPerson, SharedBook } from '@wellness/domain';
import { runUserTransaction } from '../../database/user-transaction.ts';
import type { Caller } from '../../http/route-access.ts';
import type { ServerContext } from '../../server-context.ts';
import { decryptInviteContent } from '../invites/invite-repository.ts';
import { listBlockedUserIds } from './block-repository.ts';
import { loadBookDetails } from './book-details-repository.ts';
import {
  listBooksOfMember,
  listReceivedJoinRequests,
  listRequestedBooks,
  loadDisplayNames,
  type BookRow,
} from './overview-repository.ts';

export async function getBookOverview(
  { database, contentCipher, entitlements }: ServerContext,
  { userId, dataKey }: Pick<Caller, 'userId' | 'dataKey'>,
): Promise<BookOverview> {
  const { bookRows, requestRows, blockedIds } = await runUserTransaction(database, userId, async (transaction) => ({
    bookRows: await listBooksOfMember(transaction, userId),
    requestRows: await listReceivedJoinRequests(transaction, userId),
    blockedIds: await listBlockedUserIds(transaction, userId),
  }));

  // Row-level security hides other users' names, and the books that the user has only asked to join.
  const requestedRows = await listRequestedBooks(database, userId);
  const nameById = await loadDisplayNames(database, contentCipher, [
    userId,
    ...blockedIds,
    ...bookRows.flatMap(({ memberIds, authorIds }) => [...memberIds, ...authorIds]),
    ...requestRows.map((row) => row.userId),
    ...requestedRows.map(({ ownerId }) => ownerId),
  ]);
  const getPerson = (id: string): BookPerson => ({ id, name: nameById.get(id) ?? '' });

  async function loadBook({ id, ownerId, encryptedContent, memberIds, authorIds }: BookRow): Promise<SharedBook> {
    const bookKey = await contentCipher.loadDataKey(database, id);
    return {
      ...bookKey.decryptJson<BookDetails>(id, encryptedContent),
      id,
      ownerId,
      isWritable: await entitlements.hasEntitlement(database, ownerId, 'shared_journals'),
      members: memberIds.map(getPerson),
      formerAuthors: authorIds.filter((authorId) => !memberIds.includes(authorId)).map(getPerson),
      joinRequests: requestRows
        .filter((row) => row.bookId === id && !blockedIds.includes(row.userId))
        .map((row) => ({ ...getPerson(row.userId), inviteName: decryptInviteContent(dataKey, row).name })),
    };
  }

  return {
    books: await Promise.all(bookRows.map(loadBook)),
    requestedBooks: await Promise.all(
      requestedRows.map(async ({ id, ownerId }) => {
        const { title } = await loadBookDetails(database, contentCipher, id);
        return { id, title, ownerName: getPerson(ownerId).name };
      }),
    ),
    blockedPeople: blockedIds.map(getPerson),
  };
}
