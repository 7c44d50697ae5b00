import { sql } from 'kysely';
import type { Pool } from 'pg';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import type { EncryptedRecord } from './record-encryption.ts';

/** About ten imports of 10,000 long entries, per UTC date. */
const DAILY_QUOTA_BYTE_COUNT = 256 * 1024 * 1024;

/** The sequence numbers after fromSequence, up to and including toSequence. Unused ones are harmless gaps. */
export interface SequenceRange {
  fromSequence: number;
  toSequence: number;
}

export interface PushMetadata {
  userId: string;
  /** Counts towards the user's daily quota. */
  byteCount: number;
  now: Date;
}

interface CounterRow {
  syncEpoch: string;
  toSequence: number;
}

interface PersonalReservation {
  syncEpoch: string;
  reservedRange: SequenceRange;
}

/** Returns the arguments of decode_records. Ciphertext travels as binary, since encoding it as text is costly. */
function encodeRecords(records: EncryptedRecord[]): { headers: string; contents: Buffer } {
  let endOffset = 0;
  const headers = records.map(({ id, authorId, bookId, state, revisionOf, attachmentIds, encryptedContent }, index) => {
    const [byteOffset, byteCount] = [endOffset, encryptedContent.length];
    endOffset += byteCount;
    return { id, authorId, bookId, state, revisionOf, attachmentIds, byteOffset, byteCount, ordinal: index + 1 };
  });
  return { headers: JSON.stringify(headers), contents: Buffer.concat(records.map((row) => row.encryptedContent)) };
}

function createReservation({ syncEpoch, toSequence }: CounterRow, sequenceCount: number): PersonalReservation {
  return { syncEpoch, reservedRange: { fromSequence: toSequence - sequenceCount, toSequence } };
}

/**
 * Commits personal records in one round trip, under row-level security. Changes nothing and returns undefined when
 * one of them exists or the quota is used up.
 */
export async function insertNewRecords(
  pool: Pool,
  { userId, byteCount, now }: PushMetadata,
  records: EncryptedRecord[],
): Promise<PersonalReservation | undefined> {
  const { headers, contents } = encodeRecords(records);
  const { rows } = await pool.query<CounterRow>({
    name: 'insert-new-records',
    text: 'select sync_epoch as "syncEpoch", to_sequence as "toSequence" from insert_new_records($1, $2, $3, $4, $5, $6, $7)',
    values: [userId, records.length, headers, contents, byteCount, DAILY_QUOTA_BYTE_COUNT, now],
  });
  return rows[0] && createReservation(rows[0], records.length);
}

/** Locks the user's counter and reserves sequence numbers. Throws rate_limited when the quota is used up. */
export async function startPush(
  transaction: Executor,
  { userId, byteCount, now }: PushMetadata,
  sequenceCount: number,
): Promise<PersonalReservation> {
  const functionCall = sql<CounterRow & { dailyByteCount: number }>`
    advance_user_counter(${userId}, ${sequenceCount}, ${byteCount}, ${now})`;
  const counter = await transaction.selectFrom(functionCall.as('counter')).selectAll().executeTakeFirstOrThrow();
  if (counter.dailyByteCount > DAILY_QUOTA_BYTE_COUNT) {
    throw new AppError('rate_limited', `The daily push quota of ${DAILY_QUOTA_BYTE_COUNT} bytes is used up`);
  }
  return createReservation(counter, sequenceCount);
}

/** The counter stays locked until commit, so sequence order is commit order and a cursor skips no record. */
export async function reserveSequences(
  executor: Executor,
  scopeId: string,
  sequenceCount: number,
): Promise<SequenceRange> {
  const { lastSequence } = await executor
    .updateTable('syncCounters')
    .set((builder) => ({ lastSequence: builder('lastSequence', '+', sequenceCount) }))
    .where('scopeId', '=', scopeId)
    .returning('lastSequence')
    .executeTakeFirstOrThrow();
  return { fromSequence: lastSequence - sequenceCount, toSequence: lastSequence };
}

/** records must belong to one scope. They take the last sequence numbers of reservedRange. */
export async function upsertRecords(
  executor: Executor,
  records: EncryptedRecord[],
  reservedRange: SequenceRange,
  now: Date,
): Promise<void> {
  if (records.length === 0) return;
  const { headers, contents } = encodeRecords(records);
  await sql`
    insert into sync_records
      (id, author_id, book_id, state, revision_of, attachment_ids, encrypted_content, sequence, stored_at)
    select id, author_id, book_id, state, revision_of, attachment_ids, encrypted_content,
      ${reservedRange.toSequence - records.length}::bigint + ordinal, ${now}
    from decode_records(${headers}, ${contents})
    on conflict (scope_id, id) do update set
      state = excluded.state, revision_of = excluded.revision_of, attachment_ids = excluded.attachment_ids,
      encrypted_content = excluded.encrypted_content, sequence = excluded.sequence, stored_at = excluded.stored_at
  `.execute(executor);
}
