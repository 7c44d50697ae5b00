import type { ChatReply, ChatReportReason, Instant } from '@wellness/domain';
import type { ContentCipher } from '../../database/content-cipher.ts';
import type { Executor } from '../../database/database.ts';
import type { DataOwner } from '../account/account-repository.ts';

type ReportedReply = Pick<ChatReply, 'text' | 'isAiGenerated'>;

interface ChatReport extends ReportedReply {
  reportedAt: Instant;
  reason: ChatReportReason;
}

/** A second report of the same reply replaces the reason. */
export async function upsertReport(
  executor: Executor,
  { userId, dataKey }: DataOwner,
  { reply, ...columns }: { messageId: string; reason: ChatReportReason; reply: ReportedReply; createdAt: Date },
): Promise<void> {
  const encryptedReply = dataKey.encryptJson(columns.messageId, {
    text: reply.text,
    isAiGenerated: reply.isAiGenerated,
  });
  await executor
    .insertInto('chatReports')
    .values({ ...columns, userId, encryptedReply })
    .onConflict((conflict) => conflict.columns(['userId', 'messageId']).doUpdateSet({ reason: columns.reason }))
    .execute();
}

/** The newest reports of all users. They identify nobody and hold none of the users' own messages. */
export async function listReports(
  executor: Executor,
  contentCipher: ContentCipher,
  maxCount: number,
): Promise<ChatReport[]> {
  const rows = await executor
    .selectFrom('chatReports')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .limit(maxCount)
    .execute();
  const reports: ChatReport[] = [];
  for (const { userId, messageId, reason, encryptedReply, createdAt } of rows) {
    const dataKey = await contentCipher.loadDataKey(executor, userId);
    const reply = dataKey.decryptJson<ReportedReply>(messageId, encryptedReply);
    reports.push({ reportedAt: createdAt.toISOString(), reason, ...reply });
  }
  return reports;
}
