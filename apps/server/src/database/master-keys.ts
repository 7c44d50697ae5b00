import { ConfigError } from '../config/environment.ts';
import type { ServerContext } from '../server-context.ts';
import type { DataKeyRow } from './content-cipher.ts';
import type { Executor } from './database.ts';

const ROTATION_BATCH_SIZE = 500;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

type Dependencies = Pick<ServerContext, 'database' | 'contentCipher'>;

interface MasterKeyUsage {
  masterKeyVersion: number;
  dataKeyCount: number;
}

export function listMasterKeyUsage(executor: Executor): Promise<MasterKeyUsage[]> {
  return executor
    .selectFrom('dataKeys')
    .select(({ fn }) => ['masterKeyVersion', fn.countAll<number>().as('dataKeyCount')])
    .groupBy('masterKeyVersion')
    .orderBy('masterKeyVersion')
    .execute();
}

/** Throws a ConfigError unless MASTER_KEYS unwraps a data key of every version in use. */
export async function verifyMasterKeys({ database, contentCipher }: Dependencies): Promise<void> {
  const sampleRows = await database.selectFrom('dataKeys').distinctOn('masterKeyVersion').selectAll().execute();
  for (const row of sampleRows) {
    try {
      contentCipher.unwrapDataKey(row);
    } catch {
      throw new ConfigError(
        `Invalid configuration: MASTER_KEYS lacks the key that the database uses as version=${row.masterKeyVersion}`,
      );
    }
  }
}

/**
 * Wraps every data key with the active master key, and returns how many changed. The data keys themselves stay the
 * same, so replicas keep serving and an interrupted run can be repeated.
 */
export async function rewrapDataKeys({ database, contentCipher }: Dependencies): Promise<number> {
  let rewrappedCount = 0;
  let lastOwnerId: string | undefined = NIL_UUID;
  while (lastOwnerId !== undefined) {
    const rows: DataKeyRow[] = await database
      .selectFrom('dataKeys')
      .selectAll()
      .where('ownerId', '>', lastOwnerId)
      .where('masterKeyVersion', '<>', contentCipher.activeMasterKeyVersion)
      .orderBy('ownerId')
      .limit(ROTATION_BATCH_SIZE)
      .execute();
    // An update, unlike an upsert, cannot bring back the key of an account that was purged meanwhile.
    const updates = rows.map((row) =>
      database.updateTable('dataKeys').set(contentCipher.rewrapDataKey(row)).where('ownerId', '=', row.ownerId),
    );
    await Promise.all(updates.map((update) => update.execute()));
    rewrappedCount += rows.length;
    lastOwnerId = rows.at(-1)?.ownerId;
  }
  return rewrappedCount;
}
