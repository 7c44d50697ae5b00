import { FREE_CHAT_MESSAGE_COUNT, getChatLimitResetTime, type ChatQuota } from '@wellness/domain';
import { sql } from 'kysely';
import type { Executor } from '../../database/database.ts';
import type { Caller } from '../../http/route-access.ts';
import type { ServerContext } from '../../server-context.ts';
import type { ChatTables } from './chat-tables.ts';
import { encryptMessageContent, type MessageContent, type MessageRow } from './message-repository.ts';

type Usage = Omit<ChatTables['chatUsage'], 'userId'>;

interface NewMessage
  extends MessageContent, Pick<MessageRow, 'id' | 'breakTimerStartedAt' | 'hasBreakReminder' | 'createdAt'> {
  /** An exempt message is neither counted nor refused. */
  isExempt: boolean;
}

interface StoredMessage {
  row: MessageRow;
  /** The quota that is left. Null when this attempt was not counted. */
  quota: ChatQuota | null;
}

function convertUsageToQuota({ messageCount, resetsAt }: Usage): ChatQuota {
  return { remainingCount: FREE_CHAT_MESSAGE_COUNT - messageCount, resetsAt: resetsAt.toISOString() };
}

/** Null with Premium. */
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
  return convertUsageToQuota(usage ?? { messageCount: 0, resetsAt: getChatLimitResetTime(now, account.timeZone) });
}

/**
 * Commits a message and its count in one round trip, under row-level security. Changes nothing and returns undefined
 * at the limit. A retried message keeps its row. No message counts twice, after its reply, or in a crisis window.
 * A period keeps the resetsAt with which it started, so a time-zone change takes effect at the next reset.
 */
export async function storeAndCountMessage(
  executor: Executor,
  caller: Caller,
  { isExempt, ...message }: NewMessage,
): Promise<StoredMessage | undefined> {
  const { id, breakTimerStartedAt, hasBreakReminder, createdAt } = message;
  const maxCount = isExempt ? null : FREE_CHAT_MESSAGE_COUNT;
  const { rows } = await sql<MessageRow & (Usage | Record<keyof Usage, null>)>`
    select (message).*, (usage).message_count, (usage).resets_at from store_and_count_chat_message(
      ${caller.userId}, ${id}, ${encryptMessageContent(caller, message)}, ${breakTimerStartedAt}, ${hasBreakReminder},
      ${createdAt}, ${maxCount}, ${getChatLimitResetTime(createdAt, caller.account.timeZone)}
    )
  `.execute(executor);
  const [row] = rows;
  return row && { row, quota: row.resetsAt === null ? null : convertUsageToQuota(row) };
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
