import { createHash, randomBytes } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Client } from 'pg';
import {
  dropDatabase,
  getDatabaseUrl,
  listDatabaseNames,
  runWithMaintenanceClient,
} from '../../../../dev/server/src/postgres-server.ts';
import { connectDatabase } from '../../src/database/connection.ts';
import { createPgBoss } from '../../src/database/jobs.ts';
import { migrateDatabase, MIGRATION_DIRECTORY } from '../../src/database/migrate.ts';
import { createLogger } from '../../src/logger.ts';

const TEMPLATE_PREFIX = 'wellness_template_';
const TEMPLATE_NAME = TEMPLATE_PREFIX + hashMigrationFiles();

function hashMigrationFiles() {
  const hash = createHash('sha256');
  for (const fileName of globSync(['*.ts', '../migration-helpers.ts'], { cwd: MIGRATION_DIRECTORY }).sort()) {
    hash.update(fileName).update(readFileSync(path.join(MIGRATION_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Replaces older templates. The rename comes last, so a failed migration leaves no template. */
async function createTemplate(client: Client) {
  await Promise.all((await listDatabaseNames(client, TEMPLATE_PREFIX)).map(dropDatabase));
  const temporaryName = `${TEMPLATE_PREFIX}incomplete`;
  const databaseUrl = getDatabaseUrl(temporaryName);
  await client.query(`create database ${temporaryName}`);

  const database = connectDatabase(databaseUrl, 1, createLogger('silent'));
  await migrateDatabase(database).finally(() => database.destroy());
  const pgBoss = await createPgBoss(databaseUrl, { useListenNotify: false, supervise: false, schedule: false }).start();
  await pgBoss.stop();
  await client.query(`alter database ${temporaryName} rename to ${TEMPLATE_NAME}`);
}

export function generateDatabasePrefix() {
  return `wellness_test_${randomBytes(4).toString('hex')}_`;
}

/** Clones a migrated template database. It also works outside Vitest, for benchmarks. */
export async function createTestDatabase() {
  const databaseName = (process.env.TEST_DATABASE_PREFIX ?? generateDatabasePrefix()) + randomBytes(4).toString('hex');
  await runWithMaintenanceClient(async (client) => {
    // Held until client disconnects, so that an overlapping run cannot replace the template during the clone.
    await client.query('select pg_advisory_lock(hashtext($1))', [TEMPLATE_PREFIX]);
    if ((await listDatabaseNames(client, TEMPLATE_NAME)).length === 0) await createTemplate(client);
    await client.query(`create database ${databaseName} template ${TEMPLATE_NAME}`);
  });
  return { databaseUrl: getDatabaseUrl(databaseName), drop: () => dropDatabase(databaseName) };
}
