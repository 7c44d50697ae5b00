import { DAY_MS, TRASH_RETENTION_DAY_COUNT } from '@wellness/domain';
import type { Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { createTombstone } from './record-erasure.ts';
import { reserveSequences, upsertRecords } from './record-write-repository.ts';

const BATCH_SIZE = 200;

type Dependencies = Pick<ServerContext, 'database' | 'contentCipher' | 'clock'>;

/** Selects the records that have been in the trash for the retention period, and the revisions of deleted records. */
function selectExpiredRecords(executor: Executor, now: Date) {
  const trashedBefore = new Date(now.getTime() - TRASH_RETENTION_DAY_COUNT * DAY_MS);
  return executor.selectFrom('syncRecords as record').where((builder) => {
    const deletedOriginal = builder
      .selectFrom('syncRecords as original')
      .select('original.id')
      .whereRef('original.scopeId', '=', 'record.scopeId')
      .whereRef('original.id', '=', 'record.revisionOf')
      .where('original.state', '=', 'deleted');
    return builder.or([
      builder('record.state', '=', 'trashed').and('record.storedAt', '<=', trashedBefore),
      builder('record.state', '=', 'revision').and(builder.exists(deletedOriginal)),
    ]);
  });
}

/** Returns the number of records that became tombstones. */
function expireBatch({ database, contentCipher }: Dependencies, scopeId: string, now: Date): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    // The rows are read under the counter's lock, so a record that a push has just restored is not among them.
    const reservedRange = await reserveSequences(transaction, scopeId, BATCH_SIZE);
    const rows = await selectExpiredRecords(transaction, now)
      .selectAll()
      .where('scopeId', '=', scopeId)
      .limit(BATCH_SIZE)
      .execute();
    const dataKey = await contentCipher.loadDataKey(transaction, scopeId);
    const tombstones = rows.map((row) => createTombstone(dataKey, row, now));
    await upsertRecords(transaction, tombstones, reservedRange, now);
    return rows.length;
  });
}

export async function expireTrash(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.getCurrentTime();
  const scopes = await selectExpiredRecords(dependencies.database, now).select('scopeId').distinct().execute();
  for (const { scopeId } of scopes) {
    // The batch after an entry's finds its revisions, so only an empty batch ends the scope.
    let expiredCount;
    do expiredCount = await expireBatch(dependencies, scopeId, now);
    while (expiredCount > 0);
  }
}
