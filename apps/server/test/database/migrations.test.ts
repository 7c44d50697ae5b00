import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../../../dev/server/src/postgres-server.ts';
import { connectDatabase } from '../../src/database/connection.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { createLogger } from '../../src/logger.ts';
import { createTestDatabase } from '../support/test-database.ts';

describe('migrateDatabase', () => {
  it('succeeds on three replicas that start together on an empty database', async () => {
    const databaseName = `${process.env.TEST_DATABASE_PREFIX}migrations`;
    await createDatabaseIfMissing(databaseName);
    const replicas = [1, 2, 3].map(() => connectDatabase(getDatabaseUrl(databaseName), 1, createLogger('silent')));
    onTestFinished(async () => {
      await Promise.all(replicas.map((database) => database.destroy()));
      await dropDatabase(databaseName);
    });

    const results = await Promise.allSettled(replicas.map(migrateDatabase));
    expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
  });

  it('accepts a database that a newer release has migrated', async () => {
    const { databaseUrl, drop } = await createTestDatabase();
    const database = connectDatabase(databaseUrl, 1, createLogger('silent'));
    onTestFinished(() => database.destroy().then(drop));
    await sql`insert into kysely_migration values ('9999-newer', '2099-01-01T00:00:00.000Z')`.execute(database);

    await expect(migrateDatabase(database)).resolves.toBeUndefined();
  });
});
