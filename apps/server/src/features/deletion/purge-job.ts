import { DAY_MS, DELETED_ACCOUNT_RETENTION_DAY_COUNT, UNAPPROVED_ACCOUNT_RETENTION_DAY_COUNT } from '@wellness/domain';
import type { ServerContext } from '../../server-context.ts';
import { deletePurgedFiles, purgeAccountIfExpired } from './purge-account.ts';

function listPurgeCandidates({ database, clock }: ServerContext): Promise<{ id: string }[]> {
  const getCutoffTime = (dayCount: number) => new Date(clock.getCurrentTime().getTime() - dayCount * DAY_MS);
  return database
    .selectFrom('users')
    .select('id')
    .where('state', '<>', 'active')
    .where((builder) =>
      builder.or([
        builder('deletedAt', '<=', getCutoffTime(DELETED_ACCOUNT_RETENTION_DAY_COUNT)),
        builder('deletedAt', 'is', null).and('createdAt', '<=', getCutoffTime(UNAPPROVED_ACCOUNT_RETENTION_DAY_COUNT)),
      ]),
    )
    .execute();
}

export async function runPurgeJob(context: ServerContext): Promise<void> {
  const pendingDeletions = await context.database.selectFrom('pendingFileDeletions').selectAll().execute();
  for (const { purgedUserId } of pendingDeletions) await deletePurgedFiles(context, purgedUserId);

  for (const { id } of await listPurgeCandidates(context)) {
    // One failing account must not block the others. The next run retries it.
    await purgeAccountIfExpired(context, id).catch((error: unknown) => {
      context.logger.error({ err: error }, 'account purge failed');
    });
  }
}
