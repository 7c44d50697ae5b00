import type { RemovedBookRecord } from '@wellness/domain';
import { sql } from 'kysely';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import type { EncryptedRecord } from './record-encryption.ts';
import type { SequenceRange } from './record-write-repository.ts';

const PAGE_MAX_RECORD_COUNT = 500;
/** A page ends with the record that reaches this size. It must arrive over a slow connection before the timeout. */
const PAGE_TARGET_BYTE_COUNT = 384 * 1024;
/** Bounds the memory of a small push that names many large records. */
const MERGE_MAX_BYTE_COUNT = 16 * 1024 * 1024;
const PLAIN_COLUMNS = ['id', 'authorId', 'bookId', 'state', 'revisionOf', 'attachmentIds'] as const;

interface SyncPosition {
  syncEpoch: string;
  /** Has a key for the user's personal scope and for each of their books. */
  lastSequenceByScope: Record<string, number>;
}

export async function getSyncPosition(executor: Executor, userId: string): Promise<SyncPosition> {
  const lastSequenceByScope = sql<Record<string, number>>`(
    select json_object_agg(scope_id, coalesce(last_sequence, 0) order by scope_id)
    from (select ${userId}::uuid as scope_id union all select book_id from book_members where user_id = ${userId}) scopes
    left join sync_counters using (scope_id)
  )`;
  return executor
    .selectFrom('syncEpoch')
    .select(['id as syncEpoch', lastSequenceByScope.as('lastSequenceByScope')])
    .executeTakeFirstOrThrow();
}

/** Throws request_too_large when the rows exceed MERGE_MAX_BYTE_COUNT. The phone then splits its batch. */
export async function listRecordsWithRevisions(
  executor: Executor,
  scopeId: string,
  ids: string[],
): Promise<EncryptedRecord[]> {
  const contentWithinLimit = sql<Buffer | null>`
    case when sum(octet_length(encrypted_content)) over () <= ${MERGE_MAX_BYTE_COUNT} then encrypted_content end`;
  const rows = await executor
    .selectFrom('syncRecords')
    .select([...PLAIN_COLUMNS, contentWithinLimit.as('encryptedContent')])
    .where('scopeId', '=', scopeId)
    .where((builder) => builder('id', 'in', ids).or(builder('state', '=', 'revision').and('revisionOf', 'in', ids)))
    .execute();
  return rows.map(({ encryptedContent, ...columns }) => {
    if (encryptedContent !== null) return { ...columns, encryptedContent };
    throw new AppError('request_too_large', `The stored versions of records exceed ${MERGE_MAX_BYTE_COUNT} bytes`);
  });
}

/** Returns the first records of range that userId may read, and the sequence number at which the page ends. */
export async function readRecordPage(
  executor: Executor,
  { userId, scopeId, fromSequence, toSequence }: SequenceRange & { userId: string; scopeId: string },
): Promise<{ rows: EncryptedRecord[]; endSequence: number }> {
  const precedingByteCount = sql<number>`
    sum(octet_length(encrypted_content)) over (order by sequence) - octet_length(encrypted_content)`;
  const candidates = executor
    .selectFrom('syncRecords')
    .select([...PLAIN_COLUMNS, 'encryptedContent', 'sequence'])
    .select(precedingByteCount.as('precedingByteCount'))
    .where('scopeId', '=', scopeId)
    .where('sequence', '>', fromSequence)
    .where('sequence', '<=', toSequence)
    .where((builder) => builder.or({ authorId: userId, state: 'live' }))
    .orderBy('sequence')
    .limit(PAGE_MAX_RECORD_COUNT);
  const rows = await executor
    .selectFrom(candidates.as('candidates'))
    .selectAll()
    .where('precedingByteCount', '<', PAGE_TARGET_BYTE_COUNT)
    .orderBy('sequence')
    .execute();

  const lastRow = rows.at(-1);
  if (lastRow === undefined) return { rows, endSequence: toSequence };
  const byteCount = lastRow.precedingByteCount + lastRow.encryptedContent.length;
  const isFull = rows.length === PAGE_MAX_RECORD_COUNT || byteCount >= PAGE_TARGET_BYTE_COUNT;
  return { rows, endSequence: isFull ? lastRow.sequence : toSequence };
}

export function listRemovedBookRecords(
  executor: Executor,
  bookId: string,
  range: SequenceRange,
): Promise<RemovedBookRecord[]> {
  return executor
    .selectFrom('hiddenBookRecords')
    .select(['bookId', 'id'])
    .where('bookId', '=', bookId)
    .where('isRevision', '=', false)
    .where('sequence', '>', range.fromSequence)
    .where('sequence', '<=', range.toSequence)
    .execute();
}

/** Returns those of ids that another member's record has in the book, whether or not userId may read it. */
export async function listOtherAuthorsIds(
  executor: Executor,
  { userId, bookId, ids }: { userId: string; bookId: string; ids: string[] },
): Promise<string[]> {
  const rows = await executor
    .selectFrom('syncRecords')
    .select('id')
    .where('scopeId', '=', bookId)
    .where('id', 'in', ids)
    .where('authorId', '<>', userId)
    .unionAll(executor.selectFrom('hiddenBookRecords').select('id').where('bookId', '=', bookId).where('id', 'in', ids))
    .execute();
  return rows.map(({ id }) => id);
}
