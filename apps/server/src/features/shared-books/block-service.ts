import { AppError } from '../../app-error.ts';
import type { Caller } from '../../http/route-access.ts';
import type { ServerContext } from '../../server-context.ts';
import { deleteBlock, insertBlock } from './block-repository.ts';
import { deleteMembership } from './book-service.ts';
import { getBookOverview } from './overview-service.ts';

/** Also removes the blocked user from every book that the caller owns. */
export async function blockUser(context: ServerContext, caller: Caller, blockedUserId: string): Promise<void> {
  const { userId } = caller;
  const { books, blockedPeople } = await getBookOverview(context, caller);
  const knownPeople = [
    ...blockedPeople,
    ...books.flatMap(({ members, formerAuthors, joinRequests }) => [...members, ...formerAuthors, ...joinRequests]),
  ];
  // The list of blocked people has names, so blocking an arbitrary id would reveal one.
  if (blockedUserId === userId || !knownPeople.some(({ id }) => id === blockedUserId)) {
    throw new AppError('not_found', `userId=${blockedUserId} is not another person in the caller's books`);
  }

  await context.database.transaction().execute(async (transaction) => {
    await insertBlock(transaction, { userId, blockedUserId });
    for (const { id: bookId } of books.filter(({ ownerId }) => ownerId === userId)) {
      await deleteMembership(transaction, { bookId, userId: blockedUserId });
    }
  });
}

export function unblockUser({ database }: ServerContext, userId: string, blockedUserId: string): Promise<void> {
  return database.transaction().execute((transaction) => deleteBlock(transaction, { userId, blockedUserId }));
}
