import { BOOK_MAX_MEMBER_COUNT, type BookDetails, type BookMemberIds, type InvitePreview } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { consumeInvite, previewInvite, resolveInvite } from '../invites/invite-links.ts';
import type { InviteRow } from '../invites/invite-repository.ts';
import { deleteNotifications } from '../notifications/notification-repository.ts';
import { findBookOfMember } from '../sync/book-repository.ts';
import { listBlockedUserIds } from './block-repository.ts';
import { requireAddOn, requireBookOwner } from './book-access.ts';
import { loadBookDetails } from './book-details-repository.ts';
import { assertBelowBookLimit } from './book-service.ts';

function getBookId({ id, bookId }: InviteRow): string {
  if (bookId === null) throw new Error(`The invite with id=${id} has a join token and no bookId`);
  return bookId;
}

export function previewJoinLink(context: ServerContext, token: string): Promise<InvitePreview<BookDetails>> {
  return previewInvite(context, { kind: 'join', token }, (invite) =>
    loadBookDetails(context.database, context.contentCipher, getBookId(invite)),
  );
}

/** A blocked user gets the same result as anyone else, and the owner never sees their request. */
async function createJoinRequest(
  context: ServerContext,
  transaction: Executor,
  userId: string,
  invite: InviteRow,
): Promise<void> {
  const bookId = getBookId(invite);
  await assertBelowBookLimit(transaction, userId);
  await transaction
    .insertInto('bookJoinRequests')
    .values({ bookId, userId, inviteId: invite.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if ((await listBlockedUserIds(transaction, invite.userId)).includes(userId)) return;
  await context.notifier.notifyUser(transaction, { userId: invite.userId, kind: 'join_request', subjectId: bookId });
}

export function requestToJoin(context: ServerContext, userId: string, token: string): Promise<{ isMember: boolean }> {
  const inviteLink = { kind: 'join', token } as const;
  return context.database.transaction().execute(async (transaction) => {
    const { link } = await resolveInvite(context, transaction, inviteLink);
    // A member who tries the link must not use it up.
    if (link && (await findBookOfMember(transaction, { bookId: getBookId(link), userId }))) return { isMember: true };

    const invite = await consumeInvite(context, transaction, inviteLink, userId);
    if (invite !== null) await createJoinRequest(context, transaction, userId, invite);
    return { isMember: false };
  });
}

/** Returns whether the request existed. The owner's notifications go with the book's last request. */
async function deleteJoinRequest(transaction: Executor, { bookId, userId }: BookMemberIds): Promise<boolean> {
  const book = await transaction
    .deleteFrom('bookJoinRequests')
    .using('books')
    .whereRef('books.id', '=', 'bookJoinRequests.bookId')
    .where((builder) => builder.and({ bookId, userId }))
    .returning('books.ownerId')
    .executeTakeFirst();
  if (book === undefined) return false;
  const otherRequests = await transaction
    .selectFrom('bookJoinRequests')
    .select('userId')
    .where('bookId', '=', bookId)
    .execute();
  if (otherRequests.length === 0) {
    await deleteNotifications(transaction, { userId: book.ownerId, kind: 'join_request', subjectId: bookId });
  }
  return true;
}

export function approveJoinRequest(context: ServerContext, ownerId: string, ids: BookMemberIds): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { memberIds } = await requireBookOwner(transaction, { bookId: ids.bookId, userId: ownerId });
    if (memberIds.includes(ids.userId)) return;
    await requireAddOn(context, transaction, ownerId);
    if (memberIds.length >= BOOK_MAX_MEMBER_COUNT) {
      throw new AppError('book_full', `A book can have at most ${BOOK_MAX_MEMBER_COUNT} members`);
    }
    if (!(await deleteJoinRequest(transaction, ids))) {
      throw new AppError('not_found', `No join request from userId=${ids.userId}`);
    }
    await transaction
      .insertInto('bookMembers')
      .values({ ...ids, joinedAt: context.clock.getCurrentTime() })
      .execute();
    await context.notifier.notifyUser(transaction, {
      userId: ids.userId,
      kind: 'join_approval',
      subjectId: ids.bookId,
    });
  });
}

export function discardJoinRequest({ database }: ServerContext, callerId: string, ids: BookMemberIds): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if (ids.userId !== callerId) await requireBookOwner(transaction, { bookId: ids.bookId, userId: callerId });
    await deleteJoinRequest(transaction, ids);
  });
}
