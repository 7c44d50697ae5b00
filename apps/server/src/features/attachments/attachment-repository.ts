import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Executor } from '../../database/database.ts';
import type { AttachmentKey } from '../../ports/attachment-store.ts';

/** A condition on sync_records. Its first term selects the partial index. */
export function hasAttachmentId(attachmentId: string | Expression<unknown>): RawBuilder<boolean> {
  return sql<boolean>`attachment_ids <> '{}' and attachment_ids @> array[${attachmentId}]::uuid[]`;
}

/** True when a record by key.userId names the attachment, and readerId wrote that record or reads it in a book. */
export async function hasReadableRecord(executor: Executor, readerId: string, key: AttachmentKey): Promise<boolean> {
  const readerBookIds = executor.selectFrom('bookMembers').select('bookId').where('userId', '=', readerId);
  const record = await executor
    .selectFrom('syncRecords')
    .select('id')
    .where('authorId', '=', key.userId)
    .where(hasAttachmentId(key.attachmentId))
    .$if(readerId !== key.userId, (query) => query.where('state', '=', 'live').where('bookId', 'in', readerBookIds))
    .limit(1)
    .executeTakeFirst();
  return record !== undefined;
}

export async function isAttachmentStored(executor: Executor, key: AttachmentKey): Promise<boolean> {
  const row = await executor
    .selectFrom('attachments')
    .select('isStored')
    .where('userId', '=', key.userId)
    .where('id', '=', key.attachmentId)
    .executeTakeFirst();
  return row?.isStored ?? false;
}

/** Returns the user's total byte count, including this file. Reservations of one user are serialized. */
export async function reserveAttachment(transaction: Executor, key: AttachmentKey, byteCount: number): Promise<number> {
  const { userId, attachmentId } = key;
  await sql`select pg_advisory_xact_lock(hashtextextended(${`attachments/${userId}`}, 0))`.execute(transaction);
  await transaction
    .insertInto('attachments')
    .values({ userId, id: attachmentId, byteCount, isStored: false })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id']).doUpdateSet({
        byteCount: sql`greatest(attachments.byte_count, excluded.byte_count)`,
        unreferencedSince: null,
      }),
    )
    .execute();
  const { totalByteCount } = await transaction
    .selectFrom('attachments')
    .select(({ fn }) => fn.sum<number>('byteCount').as('totalByteCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return totalByteCount;
}

export async function setAttachmentStored(executor: Executor, key: AttachmentKey, isStored: boolean): Promise<void> {
  await executor
    .updateTable('attachments')
    .set({ isStored })
    .where('userId', '=', key.userId)
    .where('id', '=', key.attachmentId)
    .execute();
}

export async function listMissingAttachmentIds(executor: Executor, userId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select unnest(attachment_ids) as id from sync_records where author_id = ${userId} and attachment_ids <> '{}'
    except
    select id from attachments where user_id = ${userId} and is_stored
  `.execute(executor);
  return rows.map(({ id }) => id);
}
