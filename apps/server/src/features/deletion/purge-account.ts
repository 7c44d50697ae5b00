import { DAY_MS, isPastRestoreDeadline, UNAPPROVED_ACCOUNT_RETENTION_DAY_COUNT, type Account } from '@wellness/domain';
import { sql } from 'kysely';
import type { Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { findAccountById, hashEmail, lockUser } from '../account/account-repository.ts';
import { wasEverApproved } from '../consent/consent-repository.ts';
import { revokeConsentOfDeletedParent } from '../consent/consent-service.ts';
import { transferOwnedBooks } from '../shared-books/book-transfer.ts';

/** The links stay, because their decisions are what protects a child from the purge of unapproved accounts. */
async function anonymizeConsentLinks(context: ServerContext, transaction: Executor, parentId: string): Promise<void> {
  const links = await transaction.selectFrom('consentLinks').selectAll().where('parentId', '=', parentId).execute();
  for (const { id, childId, endedAt } of links) {
    const childKey = await context.contentCipher.loadDataKey(transaction, childId);
    await transaction
      .updateTable('consentLinks')
      .set({ encryptedParentEmail: childKey.encryptText(id, ''), endedAt: endedAt ?? context.clock.getCurrentTime() })
      .where('id', '=', id)
      .execute();
  }
}

/** Covers queued and completed jobs of every queue, which no pg-boss method does. */
async function deleteJobs(transaction: Executor, userId: string): Promise<void> {
  await sql`
    delete from pgboss.job
    where strpos(data::text, ${userId}) > 0
      or data ->> 'alertId' in (select id::text from contact_alerts where user_id = ${userId})
  `.execute(transaction);
}

async function deleteRows(context: ServerContext, transaction: Executor, { id, email }: Account): Promise<void> {
  await revokeConsentOfDeletedParent(context, transaction, id);
  await anonymizeConsentLinks(context, transaction, id);
  await transferOwnedBooks(transaction, id);
  await deleteJobs(transaction, id);
  await transaction.deleteFrom('notifications').where('subjectId', '=', id).execute();
  await transaction.deleteFrom('emailCodes').where('emailHash', '=', hashEmail(context, email)).execute();
  // This cascades to the user's rows and data key. A trigger turns their pages in shared books into tombstones.
  await transaction.deleteFrom('users').where('id', '=', id).execute();
  await transaction.insertInto('pendingFileDeletions').values({ purgedUserId: id }).execute();
}

/** Never rejects: after a failure the pending row stays, and the purge job tries again. */
export async function deletePurgedFiles(context: ServerContext, purgedUserId: string): Promise<void> {
  try {
    await context.attachmentStore.deleteUserObjects(purgedUserId);
    await context.database.deleteFrom('pendingFileDeletions').where('purgedUserId', '=', purgedUserId).execute();
  } catch (error) {
    context.logger.warn({ err: error }, 'file deletion of a purged account postponed');
  }
}

/** shouldPurge runs under the user's row lock, so a concurrent restore or approval is never lost. */
async function purgeAccountIf(
  context: ServerContext,
  userId: string,
  shouldPurge: (transaction: Executor, account: Account) => boolean | Promise<boolean>,
): Promise<void> {
  const wasPurged = await context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const account = await findAccountById(context, transaction, userId);
    if (!account || !(await shouldPurge(transaction, account))) return false;
    await deleteRows(context, transaction, account);
    return true;
  });
  if (wasPurged) await deletePurgedFiles(context, userId);
}

export function purgeAccount(context: ServerContext, userId: string): Promise<void> {
  return purgeAccountIf(context, userId, () => true);
}

/** Purges an account that is past its restore deadline, or that no parent approved in time. */
export function purgeAccountIfExpired(context: ServerContext, userId: string): Promise<void> {
  const now = context.clock.getCurrentTime();
  return purgeAccountIf(context, userId, async (transaction, account) => {
    if (account.state !== 'pending_consent') return isPastRestoreDeadline(account, now);
    const ageMs = now.getTime() - Date.parse(account.createdAt);
    return ageMs >= UNAPPROVED_ACCOUNT_RETENTION_DAY_COUNT * DAY_MS && !(await wasEverApproved(transaction, userId));
  });
}
