import { DAY_MS } from '@wellness/domain';
import { sql } from 'kysely';
import type { ServerContext } from '../../server-context.ts';
import { hasAttachmentId } from './attachment-repository.ts';

/** An offline phone can still bring a deleted entry back, because an edit wins over a concurrent deletion. */
const GRACE_PERIOD_MS = 7 * DAY_MS;

type Dependencies = Pick<ServerContext, 'database' | 'attachmentStore' | 'clock'>;

const isReferenced = sql<boolean>`exists (
  select from sync_records where author_id = attachments.user_id and ${hasAttachmentId(sql.ref('attachments.id'))}
)`;

/** Deletes the files that no live, trashed or revision record has named for GRACE_PERIOD_MS. */
export async function collectUnreferencedAttachments({
  database,
  attachmentStore,
  clock,
}: Dependencies): Promise<void> {
  const now = clock.getCurrentTime();
  await database
    .updateTable('attachments')
    .set({ unreferencedSince: null })
    .where('unreferencedSince', 'is not', null)
    .where(isReferenced)
    .execute();
  await database
    .updateTable('attachments')
    .set({ unreferencedSince: now })
    .where('unreferencedSince', 'is', null)
    .where((builder) => builder.not(isReferenced))
    .execute();

  const expiredRows = await database
    .selectFrom('attachments')
    .select(['userId', 'id'])
    .where('unreferencedSince', '<=', new Date(now.getTime() - GRACE_PERIOD_MS))
    .execute();
  for (const { userId, id } of expiredRows) {
    // In this order, a failure leaves the row for the next run.
    await attachmentStore.deleteObject({ userId, attachmentId: id });
    await database.deleteFrom('attachments').where('userId', '=', userId).where('id', '=', id).execute();
  }
}
