import { sql } from 'kysely';
import type { Database, Executor } from '../../database/database.ts';

type SubscriptionRow = Database['subscriptions'];

/** Holds until transaction ends. A row lock would not cover the first claim, when no row exists. */
export async function lockSubscription(transaction: Executor, id: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(transaction);
}

export function findSubscription(executor: Executor, id: string): Promise<SubscriptionRow | undefined> {
  return executor.selectFrom('subscriptions').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function upsertSubscription(executor: Executor, row: SubscriptionRow): Promise<void> {
  await executor
    .insertInto('subscriptions')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

export async function deleteSubscription(executor: Executor, id: string): Promise<void> {
  await executor.deleteFrom('subscriptions').where('id', '=', id).execute();
}

/** Moves up to maxCount subscriptions that are due at now to nextPollAt, and resolves to their ids. */
export async function rescheduleDueSubscriptions(
  executor: Executor,
  { now, nextPollAt, maxCount }: { now: Date; nextPollAt: Date; maxCount: number },
): Promise<string[]> {
  const dueIds = executor.selectFrom('subscriptions').select('id').where('nextPollAt', '<=', now).limit(maxCount);
  const rows = await executor
    .updateTable('subscriptions')
    .set({ nextPollAt })
    .where('id', 'in', dueIds)
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}
