import type { Executor } from '../../database/database.ts';
import type { Caller } from '../../http/route-access.ts';

// These queries name their columns, so that a new column is not exported by accident.

export async function listAccountDetails(executor: Executor, { userId, account }: Caller): Promise<object[]> {
  const rows = await executor
    .selectFrom('users')
    .select(['dataConsentVersion', 'dataConsentedAt'])
    .select((builder) => [
      builder.exists(builder.selectFrom('alertPauses').selectAll().where('userId', '=', userId)).as('areAlertsPaused'),
      builder
        .exists(builder.selectFrom('parentNoteMutes').selectAll().where('childId', '=', userId))
        .as('areNotesMuted'),
    ])
    .where('id', '=', userId)
    .execute();
  return rows.map((row) => ({ ...account, ...row }));
}

export async function listChatReports(executor: Executor, { userId, dataKey }: Caller): Promise<object[]> {
  const rows = await executor
    .selectFrom('chatReports')
    .select(['messageId', 'reason', 'createdAt', 'encryptedReply'])
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ encryptedReply, ...row }) => ({
    ...row,
    reply: dataKey.decryptJson<object>(row.messageId, encryptedReply),
  }));
}

export function listChatUsage(executor: Executor, { userId }: Caller): Promise<object[]> {
  return executor.selectFrom('chatUsage').select(['messageCount', 'resetsAt']).where('userId', '=', userId).execute();
}

export async function listConsentRequests(executor: Executor, { userId, dataKey }: Caller): Promise<object[]> {
  const rows = await executor
    .selectFrom('consentLinks')
    .select(['id', 'language', 'status', 'requestedAt', 'endedAt', 'encryptedParentEmail'])
    .where('childId', '=', userId)
    .orderBy('requestedAt')
    .execute();
  return rows.map(({ encryptedParentEmail, ...row }) => ({
    ...row,
    parentEmail: dataKey.decryptText(row.id, encryptedParentEmail),
  }));
}

/** The decisions about the caller, and those that the caller made as a parent. */
export function listConsentDecisions(executor: Executor, { userId }: Caller): Promise<object[]> {
  return executor
    .selectFrom('consentDecisions')
    .innerJoin('consentLinks', 'consentLinks.id', 'linkId')
    .select(['consentLinks.childId', 'decision', 'method', 'dataConsentVersion', 'decidedAt'])
    .where((builder) => builder.or([builder('consentLinks.childId', '=', userId), builder('parentId', '=', userId)]))
    .orderBy('sequenceNumber')
    .execute();
}

/** Without the text, whose absence would tell a parent which notes the child has deleted. */
export function listSentNotes(executor: Executor, { userId }: Caller): Promise<object[]> {
  return executor
    .selectFrom('parentNotes')
    .select(['id', 'childId', 'createdAt'])
    .where('parentId', '=', userId)
    .orderBy('sequenceNumber')
    .execute();
}

/** Includes revoked invites. The URL is left out, because it is a credential. */
export async function listAllInvites(executor: Executor, { userId, dataKey }: Caller): Promise<object[]> {
  const rows = await executor
    .selectFrom('invites')
    .select(['id', 'bookId', 'language', 'expiresAt', 'usedAt', 'revokedAt', 'encryptedContent'])
    .where('userId', '=', userId)
    .orderBy('expiresAt')
    .execute();
  return rows.map(({ encryptedContent, ...row }) => ({
    ...row,
    name: dataKey.decryptJson<{ name: string }>(row.id, encryptedContent).name,
  }));
}

/** Without the reported entry, which is another person's writing. */
export function listOwnBookReports(executor: Executor, { userId }: Caller): Promise<object[]> {
  return executor
    .selectFrom('bookReports')
    .select(['id', 'bookId', 'entryId', 'reportedUserId', 'reason', 'createdAt'])
    .where('userId', '=', userId)
    .execute();
}

export function listSubscriptions(executor: Executor, { userId }: Caller): Promise<object[]> {
  return executor
    .selectFrom('subscriptions')
    .select(['store', 'productId', 'periodEndsAt', 'willRenew', 'isFamilyShared'])
    .where('userId', '=', userId)
    .execute();
}

export function listUnreadNotifications(executor: Executor, { userId }: Caller): Promise<object[]> {
  return executor
    .selectFrom('notifications')
    .select(['kind', 'subjectId', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}
