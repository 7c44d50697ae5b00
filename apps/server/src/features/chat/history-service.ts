import type { ChatHistoryPage, ChatReportReason } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import type { Caller } from '../../http/route-access.ts';
import type { ServerContext } from '../../server-context.ts';
import { findCrisisWindow } from '../crisis/crisis-service.ts';
import { findQuota } from './daily-limit.ts';
import { decryptMessage, findMessageRow, listMessageRows, type MessageRow } from './message-repository.ts';
import { upsertReport } from './report-repository.ts';

const PAGE_SIZE = 25;

async function requireMessageRow(executor: Executor, userId: string, id: string): Promise<MessageRow> {
  const row = await findMessageRow(executor, userId, id);
  if (!row) throw new AppError('not_found', `The caller has no chat message with id=${id}`);
  return row;
}

export async function getHistoryPage(
  context: Pick<ServerContext, 'clock' | 'entitlements'>,
  executor: Executor,
  caller: Caller,
  beforeId: string | undefined,
): Promise<ChatHistoryPage> {
  const { userId } = caller;
  const cursorRow = beforeId === undefined ? undefined : await requireMessageRow(executor, userId, beforeId);
  const rows = await listMessageRows(executor, userId, {
    beforeSequence: cursorRow?.sequence,
    maxCount: PAGE_SIZE + 1,
  });
  const crisisWindow = await findCrisisWindow(context, executor, caller);
  return {
    messages: rows.slice(0, PAGE_SIZE).map((row) => decryptMessage(caller, row)),
    hasOlderMessages: rows.length > PAGE_SIZE,
    quota: crisisWindow ? null : await findQuota(context, executor, caller),
  };
}

export async function reportReply(
  { clock }: Pick<ServerContext, 'clock'>,
  executor: Executor,
  caller: Caller,
  { messageId, reason }: { messageId: string; reason: ChatReportReason },
): Promise<void> {
  const { reply } = decryptMessage(caller, await requireMessageRow(executor, caller.userId, messageId));
  if (reply === null) throw new AppError('not_found', `The chat message with id=${messageId} has no reply`);
  await upsertReport(executor, caller, { messageId, reason, reply, createdAt: clock.getCurrentTime() });
}
