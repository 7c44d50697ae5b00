import type { BookMemberIds } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { findBookOfMember } from '../sync/book-repository.ts';

type BookMembership = NonNullable<Awaited<ReturnType<typeof findBookOfMember>>>;

/** Locks the book, so that its owner and members stay as returned until transaction ends. */
export async function requireBookMember(transaction: Executor, ids: BookMemberIds): Promise<BookMembership> {
  await transaction.selectFrom('books').select('id').where('id', '=', ids.bookId).forNoKeyUpdate().execute();
  const book = await findBookOfMember(transaction, ids);
  if (!book) throw new AppError('book_not_found', `The caller is not a member of bookId=${ids.bookId}`);
  return book;
}

export async function requireBookOwner(transaction: Executor, ids: BookMemberIds): Promise<BookMembership> {
  const book = await requireBookMember(transaction, ids);
  if (book.ownerId !== ids.userId) throw new AppError('forbidden', `The caller does not own bookId=${ids.bookId}`);
  return book;
}

export async function requireAddOn({ entitlements }: ServerContext, executor: Executor, userId: string): Promise<void> {
  if (!(await entitlements.hasEntitlement(executor, userId, 'shared_journals'))) {
    throw new AppError('book_add_on_required', 'The caller lacks the entitlement shared_journals');
  }
}
