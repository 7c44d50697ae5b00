import { sql, type RawBuilder } from 'kysely';
import type { Executor } from '../../database/database.ts';
import type { EncryptedRecord } from './record-encryption.ts';

/** The sequence numbers after fromSequence, up to and including toSequence. Unused ones are harmless gaps. */
export interface SequenceRange {
  fromSequence: number;
  toSequence: number;
}

/** The rows travel as one JSON parameter, so the statement's text is the same for every batch size. */
function buildInsert(records: EncryptedRecord[], fromSequence: RawBuilder<unknown>, now: Date): RawBuilder<unknown> {
  const rows = records.map((record, index) => ({
    ...record,
    encryptedContent: record.encryptedContent.toString('base64'),
    ordinal: index + 1,
  }));
  return sql`
    insert into sync_records
      (id, author_id, book_id, state, revision_of, attachment_ids, encrypted_content, sequence, stored_at)
    select id, "authorId", "bookId", state, "revisionOf", "attachmentIds", decode("encryptedContent", 'base64'),
      ${fromSequence} + ordinal, ${now}
    from json_to_recordset(${JSON.stringify(rows)}) as pushed (
      id text, "authorId" uuid, "bookId" uuid, state text, "revisionOf" text, "attachmentIds" uuid[],
      "encryptedContent" text, ordinal integer
    )`;
}

interface PushStart {
  userId: string;
  sequenceCount: number;
  byteCount: number;
  /** Personal records that are probably new. They take the first sequence numbers, and an existing id is skipped. */
  newRecords: EncryptedRecord[];
  now: Date;
}

interface StartedPush extends SequenceRange {
  syncEpoch: string;
  /** The bytes that the user has pushed on this UTC date, with this push. */
  quotaByteCount: number;
  insertedIds: string[];
}

/** Locks the user's counter and reserves sequence numbers. For a push of new records it is the only statement. */
export async function startPush(executor: Executor, push: PushStart): Promise<StartedPush> {
  const { userId, sequenceCount, byteCount, newRecords, now } = push;
  const { rows } = await sql<StartedPush>`
    with reserved as (
      insert into sync_counters as counter (user_id, last_sequence, quota_date, quota_byte_count)
      values (${userId}, ${sequenceCount}, ${now.toISOString()}, ${byteCount})
      on conflict (scope_id) do update set
        last_sequence = counter.last_sequence + excluded.last_sequence,
        quota_date = excluded.quota_date,
        quota_byte_count = excluded.quota_byte_count
          + case when counter.quota_date = excluded.quota_date then counter.quota_byte_count else 0 end
      returning last_sequence - ${sequenceCount} as from_sequence, last_sequence as to_sequence, quota_byte_count
    ), inserted as (
      ${buildInsert(newRecords, sql`(select from_sequence from reserved)`, now)}
      on conflict do nothing returning id
    )
    select *, (select id from sync_epoch) as sync_epoch, to_json(array(select id from inserted)) as inserted_ids
    from reserved
  `.execute(executor);
  return rows[0] as StartedPush;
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
  await sql`
    ${buildInsert(records, sql`${reservedRange.toSequence - records.length}::bigint`, now)}
    on conflict (scope_id, id) do update set
      state = excluded.state, revision_of = excluded.revision_of, attachment_ids = excluded.attachment_ids,
      encrypted_content = excluded.encrypted_content, sequence = excluded.sequence, stored_at = excluded.stored_at
  `.execute(executor);
}
