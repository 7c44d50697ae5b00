import { FREE_CHAT_MESSAGE_COUNT, getChatLimitResetTime, type ChatQuota } from '@wellness/domain';
import type { Executor } from '../../database/database.ts';
import type { Caller } from '../../http/route-access.ts';
import type { ServerContext } from '../../server-context.ts';

/**
 * Null with Premium. A period keeps the resetsAt with which it started, so a time-zone change takes effect at the
 * next reset.
 */
export async function findQuota(
  { clock, entitlements }: Pick<ServerContext, 'clock' | 'entitlements'>,
  executor: Executor,
  { userId, account }: Caller,
): Promise<ChatQuota | null> {
  if (await entitlements.hasEntitlement(executor, userId, 'premium')) return null;
  const now = clock.getCurrentTime();
  const usage = await executor
    .selectFrom('chatUsage')
    .select(['messageCount', 'resetsAt'])
    .where('userId', '=', userId)
    .where('resetsAt', '>', now)
    .executeTakeFirst();
  const { messageCount, resetsAt } = usage ?? {
    messageCount: 0,
    resetsAt: getChatLimitResetTime(now, account.timeZone),
  };
  return { remainingCount: FREE_CHAT_MESSAGE_COUNT - messageCount, resetsAt: resetsAt.toISOString() };
}

/** transaction must have locked the user's row before it read quota. Returns the quota that is left. */
export async function countMessage(transaction: Executor, userId: string, quota: ChatQuota): Promise<ChatQuota> {
  const remainingCount = quota.remainingCount - 1;
  const usage = { messageCount: FREE_CHAT_MESSAGE_COUNT - remainingCount, resetsAt: new Date(quota.resetsAt) };
  await transaction
    .insertInto('chatUsage')
    .values({ userId, ...usage })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(usage))
    .execute();
  return { ...quota, remainingCount };
}

/** Does nothing once the period that ends at resetsAt has been replaced. */
export async function refundMessage(executor: Executor, userId: string, resetsAt: Date): Promise<void> {
  await executor
    .updateTable('chatUsage')
    .set((builder) => ({ messageCount: builder('messageCount', '-', 1) }))
    .where('userId', '=', userId)
    .where('resetsAt', '=', resetsAt)
    .execute();
}
