import { randomUUID } from 'node:crypto';
import { runUserTransaction } from '../../src/database/user-transaction.ts';
import { createBook } from '../../src/features/sync/book-repository.ts';

/** Creates a book of a new owner, with member in it. */
export async function createSharedBook(server, member) {
  const owner = await server.createUser({ entitlements: ['shared_journals'] });
  const bookId = randomUUID();
  const createdAt = server.clock.getCurrentTime();
  await runUserTransaction(server.database, owner.userId, async (transaction) => {
    await createBook(transaction, server.context.contentCipher, { id: bookId, ownerId: owner.userId, createdAt });
    await transaction
      .insertInto('bookMembers')
      .values({ bookId, userId: member.userId, joinedAt: createdAt })
      .execute();
  });
  return { owner, bookId };
}
