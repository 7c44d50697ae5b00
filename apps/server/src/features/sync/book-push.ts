import type { SyncRecord } from '@wellness/domain';
import type { Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { listBlockerIds } from '../shared-books/block-repository.ts';
import { findBookOfMember } from './book-repository.ts';
import { listOtherAuthorsIds } from './record-read-repository.ts';
import { reserveSequences } from './record-write-repository.ts';
import { mergeIntoScope, SEQUENCES_PER_PUSHED_RECORD, type ScopePushOutcome } from './scope-push.ts';

export type BookPushDependencies = Pick<ServerContext, 'contentCipher' | 'entitlements' | 'notifier'>;

interface BookPush {
  userId: string;
  bookId: string;
  records: SyncRecord[];
  now: Date;
}

function refuseRecords(outcome: ScopePushOutcome, records: SyncRecord[]): ScopePushOutcome {
  for (const record of records) outcome.resultByRecord.set(record, { status: 'refused_by_book' });
  return outcome;
}

export async function pushToBook(
  { contentCipher, entitlements, notifier }: BookPushDependencies,
  transaction: Executor,
  { userId, bookId, records, now }: BookPush,
): Promise<ScopePushOutcome> {
  const book = await findBookOfMember(transaction, { bookId, userId });
  // One result for a missing book and for another group's, so a caller cannot test whether bookId exists.
  if (!book) return refuseRecords({ resultByRecord: new Map(), cursorAdvance: null, hasNewEntry: false }, records);

  const dataKey = await contentCipher.loadDataKey(transaction, bookId);
  const acceptsWriting = await entitlements.hasEntitlement(transaction, book.ownerId, 'shared_journals');
  const reservedRange = await reserveSequences(transaction, bookId, records.length * SEQUENCES_PER_PUSHED_RECORD);
  const otherAuthorsIds = await listOtherAuthorsIds(transaction, { userId, bookId, ids: records.map(({ id }) => id) });
  const ownRecords = records.filter(({ id }) => !otherAuthorsIds.includes(id));
  const scope = { scopeId: bookId, dataKey, reservedRange, acceptsWriting };
  const outcome = await mergeIntoScope(transaction, scope, ownRecords, now);

  if (outcome.hasNewEntry) {
    const blockerIds = await listBlockerIds(transaction);
    for (const memberId of book.memberIds.filter((id) => id !== userId && !blockerIds.includes(id))) {
      await notifier.notifyUser(transaction, { userId: memberId, kind: 'shared_entry', subjectId: bookId });
    }
  }
  return refuseRecords(
    outcome,
    records.filter(({ id }) => otherAuthorsIds.includes(id)),
  );
}
