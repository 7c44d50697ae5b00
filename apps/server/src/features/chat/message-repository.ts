import type { ChatMessage, ChatReply } from '@wellness/domain';
import { sql, type Selectable } from 'kysely';
import type { Executor } from '../../database/database.ts';
import type { DataOwner } from '../account/account-repository.ts';
import type { ChatTables } from './chat-tables.ts';

export type MessageRow = Selectable<ChatTables['chatMessages']>;
export type MessageContent = Pick<ChatMessage, 'text' | 'crisisMatch'>;

export function encryptMessageContent(
  { dataKey }: DataOwner,
  { id, text, crisisMatch }: MessageContent & { id: string },
): Buffer {
  return dataKey.encryptJson(id, { text, crisisMatch });
}

export function decryptMessage({ dataKey }: DataOwner, row: MessageRow): ChatMessage {
  const { id, hasBreakReminder, createdAt, encryptedContent, encryptedReply } = row;
  return {
    id,
    ...dataKey.decryptJson<MessageContent>(id, encryptedContent),
    hasBreakReminder,
    createdAt: createdAt.toISOString(),
    reply: encryptedReply && dataKey.decryptJson<ChatReply>(id, encryptedReply),
  };
}

function selectMessageRows(executor: Executor, userId: string) {
  return executor.selectFrom('chatMessages').selectAll().where('userId', '=', userId);
}

function updateMessageRow(executor: Executor, userId: string, id: string) {
  return executor.updateTable('chatMessages').where('userId', '=', userId).where('id', '=', id);
}

export function findMessageRow(executor: Executor, userId: string, id: string): Promise<MessageRow | undefined> {
  return selectMessageRows(executor, userId).where('id', '=', id).executeTakeFirst();
}

/** Newest first. */
export function listMessageRows(
  executor: Executor,
  userId: string,
  { beforeSequence, maxCount }: { beforeSequence?: number; maxCount?: number } = {},
): Promise<MessageRow[]> {
  let query = selectMessageRows(executor, userId).orderBy('sequence', 'desc');
  if (beforeSequence !== undefined) query = query.where('sequence', '<', beforeSequence);
  if (maxCount !== undefined) query = query.limit(maxCount);
  return query.execute();
}

/** Newest first. When id is not stored, every row is before it. Applies row-level security without a transaction. */
export async function listRowsBeforeMessage(
  executor: Executor,
  userId: string,
  id: string,
  maxCount: number,
): Promise<MessageRow[]> {
  const query = sql<MessageRow>`select * from list_chat_messages_before(${userId}, ${id}, ${maxCount})`;
  return (await query.execute(executor)).rows;
}

export async function updateMessageContent(executor: Executor, owner: DataOwner, message: ChatMessage): Promise<void> {
  const encryptedContent = encryptMessageContent(owner, message);
  await updateMessageRow(executor, owner.userId, message.id).set({ encryptedContent }).execute();
}

/** When two attempts overlap, the first reply stays. Returns the reply that the message has afterwards. */
export async function storeReply(
  executor: Executor,
  owner: DataOwner,
  id: string,
  reply: ChatReply,
): Promise<ChatReply> {
  const encryptedReply = owner.dataKey.encryptJson(id, reply);
  const row = await updateMessageRow(executor, owner.userId, id)
    .set((builder) => ({ encryptedReply: builder.fn.coalesce('encryptedReply', builder.val(encryptedReply)) }))
    .returningAll()
    .executeTakeFirst();
  return (row && decryptMessage(owner, row).reply) ?? reply;
}

/** Returns false when the message is answered, deleted or not counted. */
export async function markMessageUncounted(executor: Executor, userId: string, id: string): Promise<boolean> {
  const { numUpdatedRows } = await updateMessageRow(executor, userId, id)
    .set({ countedUntil: null })
    .where('countedUntil', 'is not', null)
    .where('encryptedReply', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export async function deleteMessages(executor: Executor, userId: string): Promise<void> {
  await executor.deleteFrom('chatMessages').where('userId', '=', userId).execute();
}
