import { getRecordScopeId, type PushResponse, type PushResult, type SyncRecord } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import { runUserTransaction } from '../../database/user-transaction.ts';
import type { Caller } from '../../http/route-access.ts';
import type { ServerContext } from '../../server-context.ts';
import { pushToBook, type BookPushDependencies } from './book-push.ts';
import { mergeRecord } from './merge-record.ts';
import { encryptRecord } from './record-encryption.ts';
import { validateRecord } from './record-validation.ts';
import { startPush } from './record-write-repository.ts';
import { mergeIntoScope, SEQUENCES_PER_PUSHED_RECORD, type ScopePushOutcome } from './scope-push.ts';

/** About ten imports of 10,000 long entries. */
const DAILY_QUOTA_BYTE_COUNT = 256 * 1024 * 1024;

export type PushDependencies = BookPushDependencies & Pick<ServerContext, 'database' | 'clock'>;
type Author = Pick<Caller, 'userId' | 'dataKey'>;

interface Push<Item> {
  records: Item[];
  /** Counts towards the author's daily quota. */
  byteCount: number;
}

function isFirstVersion({ version }: SyncRecord): boolean {
  const writeCounts = Object.values(version);
  return writeCounts.length === 1 && writeCounts[0] === 1;
}

function assertDistinctRecords(records: SyncRecord[]): void {
  const keys = new Set(records.map((record) => `${getRecordScopeId(record)}/${record.id}`));
  if (keys.size < records.length) throw new AppError('request_invalid', 'Two elements of records have the same id');
}

async function pushPersonalRecords(
  transaction: Executor,
  { userId, dataKey }: Author,
  { records, byteCount }: Push<SyncRecord>,
  now: Date,
): Promise<ScopePushOutcome & { syncEpoch: string }> {
  const candidates = records
    .filter(isFirstVersion)
    .map((record) => ({ record, ...mergeRecord(undefined, record, now) }));
  const { syncEpoch, quotaByteCount, insertedIds, ...reservedRange } = await startPush(transaction, {
    userId,
    sequenceCount: records.length * SEQUENCES_PER_PUSHED_RECORD,
    byteCount,
    newRecords: candidates.flatMap(({ changed }) => (changed ? encryptRecord(dataKey, changed) : [])),
    now,
  });
  if (quotaByteCount > DAILY_QUOTA_BYTE_COUNT) {
    throw new AppError('rate_limited', `The daily push quota of ${DAILY_QUOTA_BYTE_COUNT} bytes is used up`);
  }

  const insertedIdSet = new Set(insertedIds);
  const scope = { scopeId: userId, dataKey, reservedRange, acceptsWriting: true };
  const outcome = await mergeIntoScope(
    transaction,
    scope,
    records.filter(({ id }) => !insertedIdSet.has(id)),
    now,
  );
  for (const { record, result } of candidates) {
    if (insertedIdSet.has(record.id)) outcome.resultByRecord.set(record, result);
  }
  return { ...outcome, syncEpoch };
}

/** Stores a batch in one transaction. An invalid element of push.records is rejected alone. */
export async function pushRecords(
  dependencies: PushDependencies,
  author: Author,
  push: Push<unknown>,
): Promise<PushResponse> {
  const { userId } = author;
  const now = dependencies.clock.getCurrentTime();
  const validations = push.records.map((input) => validateRecord(input, userId));
  const records = validations.filter((validation) => typeof validation !== 'string');
  assertDistinctRecords(records);
  const listRecordsIn = (bookId: string | null) => records.filter((record) => record.bookId === bookId);
  // Every push locks its author's counter first and then books in id order, so two pushes cannot deadlock.
  const bookIds = [...new Set(records.flatMap(({ bookId }) => bookId ?? []))].sort();

  return runUserTransaction(dependencies.database, userId, async (transaction) => {
    const personalOutcome = await pushPersonalRecords(
      transaction,
      author,
      { ...push, records: listRecordsIn(null) },
      now,
    );
    const outcomes: ScopePushOutcome[] = [personalOutcome];
    for (const bookId of bookIds) {
      outcomes.push(
        await pushToBook(dependencies, transaction, { userId, bookId, records: listRecordsIn(bookId), now }),
      );
    }

    const resultByRecord = new Map(outcomes.flatMap((outcome) => [...outcome.resultByRecord]));
    return {
      syncEpoch: personalOutcome.syncEpoch,
      results: validations.map((validation) =>
        typeof validation === 'string'
          ? { status: 'rejected', reason: validation }
          : (resultByRecord.get(validation) as PushResult),
      ),
      cursorAdvances: outcomes.flatMap(({ cursorAdvance }) => cursorAdvance ?? []),
    };
  });
}
