import fs from 'node:fs/promises';
import path from 'node:path';
import type { Kysely } from 'kysely';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import type { Database } from './database.ts';

export const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');

/** Replicas may call this concurrently: the migrator runs in one transaction under an advisory lock. */
export async function migrateDatabase(database: Kysely<Database>): Promise<void> {
  const provider = new FileMigrationProvider({ fs, path, migrationFolder: MIGRATION_DIRECTORY });
  const migrator = new Migrator({ db: database, provider, allowUnorderedMigrations: true });
  // migrateToLatest rejects a database that a newer release has migrated, where this release must still start.
  if ((await migrator.getMigrations()).every(({ executedAt }) => executedAt !== undefined)) return;

  const { error, results } = await migrator.migrateToLatest();
  if (error !== undefined) {
    const migrationName = results?.find((result) => result.status === 'Error')?.migrationName;
    throw new Error(`Migration failed at ${migrationName ?? 'start-up'}`, { cause: error });
  }
}
