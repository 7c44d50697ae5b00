import { getRecordScopeId, type PushResponse, type PushResult, type SyncRecord } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import { runUserTransaction } from '../../database/user-transaction.ts';
import type { ServerContext } from '../../server-context.ts';
import type { DataOwner } from '../account/account-repository.ts';
import { pushToBook, type BookPushDependencies } from './book-push.ts';
import { mergeRecord } from './merge-record.ts';
import { encryptRecord } from './record-encryption.ts';
import { validateRecord } from './record-validation.ts';
import { insertNewRecords, startPush, type PushMetadata } from './record-write-repository.ts';
import { mergeIntoScope, SEQUENCES_PER_PUSHED_RECORD, type ScopePushOutcome } from './scope-push.ts';

export type PushDependencies = BookPushDependencies & Pick<ServerContext, 'database' | 'pool' | 'clock'>;

interface ValidPush extends DataOwner, PushMetadata {
  records: SyncRecord[];
}

interface StoredPush {
  syncEpoch: string;
  outcomes: ScopePushOutcome[];
}

/** Also true for the retry of such a record. */
function isNewPersonalRecord({ bookId, version }: SyncRecord): boolean {
  const writeCounts = Object.values(version);
  return bookId === null && writeCounts.length === 1 && writeCounts[0] === 1;
}

function assertDistinctRecords(records: SyncRecord[]): void {
  const keys = new Set(records.map((record) => `${getRecordScopeId(record)}/${record.id}`));
  if (keys.size < records.length) throw new AppError('request_invalid', 'Two elements of records have the same id');
}

/** Stores the most common push, which has nothing to merge. Returns null, and stores nothing, for any other. */
async function insertPush({ pool }: PushDependencies, push: ValidPush): Promise<StoredPush | null> {
  const { userId, dataKey, records, now } = push;
  if (!records.every(isNewPersonalRecord)) return null;

  const merges = records.map((record) => ({ record, merge: mergeRecord(undefined, record, now) }));
  const rows = merges.map(({ record, merge }) => encryptRecord(dataKey, merge.changed ?? record));
  const reservation = await insertNewRecords(pool, push, rows);
  if (!reservation) return null;

  const resultByRecord = new Map(merges.map(({ record, merge }) => [record, merge.result]));
  const cursorAdvance = { scopeId: userId, ...reservation.reservedRange };
  return { syncEpoch: reservation.syncEpoch, outcomes: [{ resultByRecord, cursorAdvance, hasNewEntry: true }] };
}

function mergePush(dependencies: PushDependencies, push: ValidPush): Promise<StoredPush> {
  const { userId, dataKey, records, now } = push;
  const listRecordsIn = (bookId: string | null) => records.filter((record) => record.bookId === bookId);
  // Every push locks its author's counter first and then books in id order, so two pushes cannot deadlock.
  const bookIds = [...new Set(records.flatMap(({ bookId }) => bookId ?? []))].sort();

  return runUserTransaction(dependencies.database, userId, async (transaction) => {
    const personalRecords = listRecordsIn(null);
    const sequenceCount = personalRecords.length * SEQUENCES_PER_PUSHED_RECORD;
    const { syncEpoch, reservedRange } = await startPush(transaction, push, sequenceCount);
    const personalScope = { scopeId: userId, dataKey, reservedRange, acceptsWriting: true };
    const outcomes = [await mergeIntoScope(transaction, personalScope, personalRecords, now)];
    for (const bookId of bookIds) {
      outcomes.push(
        await pushToBook(dependencies, transaction, { userId, bookId, records: listRecordsIn(bookId), now }),
      );
    }
    return { syncEpoch, outcomes };
  });
}

/** Stores a batch in one transaction. An invalid element of input.records is rejected alone. */
export async function pushRecords(
  dependencies: PushDependencies,
  { userId, dataKey }: DataOwner,
  input: { records: unknown[]; byteCount: number },
): Promise<PushResponse> {
  const validations = input.records.map((record) => validateRecord(record, userId));
  const records = validations.filter((validation) => typeof validation !== 'string');
  assertDistinctRecords(records);

  const push = { userId, dataKey, records, byteCount: input.byteCount, now: dependencies.clock.getCurrentTime() };
  const { syncEpoch, outcomes } = (await insertPush(dependencies, push)) ?? (await mergePush(dependencies, push));

  const resultByRecord = new Map(outcomes.flatMap((outcome) => [...outcome.resultByRecord]));
  return {
    syncEpoch,
    results: validations.map((validation) =>
      typeof validation === 'string'
        ? { status: 'rejected', reason: validation }
        : (resultByRecord.get(validation) as PushResult),
    ),
    cursorAdvances: outcomes.flatMap(({ cursorAdvance }) => cursorAdvance ?? []),
  };
}
