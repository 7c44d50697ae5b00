import { sql } from 'kysely';
import type { Database, Executor } from '../../database/database.ts';
import { reserveSequences } from '../sync/record-write-repository.ts';

type UserBlock = Database['userBlocks'];

export async function listBlockedUserIds(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor.selectFrom('userBlocks').select('blockedUserId').where('userId', '=', userId).execute();
  return rows.map(({ blockedUserId }) => blockedUserId);
}

/** The users who have blocked the user of transaction. No response may reveal them. */
export async function listBlockerIds(transaction: Executor): Promise<string[]> {
  const rows = await transaction.selectFrom('currentUserBlockers').select('userId').execute();
  return rows.map(({ userId }) => userId);
}

/** Gives the blocked user's entries new sequence numbers, so that the blocker's next pull removes or restores them. */
async function resequenceEntries(transaction: Executor, { userId, blockedUserId }: UserBlock): Promise<void> {
  const books = await transaction
    .selectFrom('syncRecords')
    .innerJoin('bookMembers', 'bookMembers.bookId', 'syncRecords.bookId')
    .select(['scopeId', sql<string[]>`array_agg(id)`.as('entryIds')])
    .where((builder) => builder.and({ userId, authorId: blockedUserId, state: 'live' }))
    .groupBy('scopeId')
    .orderBy('scopeId')
    .execute();
  for (const { scopeId, entryIds } of books) {
    const { fromSequence } = await reserveSequences(transaction, scopeId, entryIds.length);
    await sql`
      update sync_records set sequence = ${fromSequence} + entry.ordinal
      from unnest(${entryIds}::text[]) with ordinality as entry(id, ordinal)
      where scope_id = ${scopeId} and sync_records.id = entry.id
    `.execute(transaction);
  }
}

export async function insertBlock(transaction: Executor, block: UserBlock): Promise<void> {
  const insertedRow = await transaction
    .insertInto('userBlocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (insertedRow) await resequenceEntries(transaction, block);
}

export async function deleteBlock(transaction: Executor, block: UserBlock): Promise<void> {
  const deletedRow = await transaction
    .deleteFrom('userBlocks')
    .where((builder) => builder.and(block))
    .returningAll()
    .executeTakeFirst();
  if (deletedRow) await resequenceEntries(transaction, block);
}
