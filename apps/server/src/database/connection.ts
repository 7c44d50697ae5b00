import { SECOND_MS } from '@wellness/domain';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import type { Database } from './database.ts';

const CONNECTION_TIMEOUT_MS = 15 * SECOND_MS;
/** Releases the locks of a replica whose host disappeared without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30 * SECOND_MS;

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): Pool {
  const typeParsers = new TypeOverrides();
  // pg returns date as a Date in the process time zone, and bigint as a string.
  typeParsers.setTypeParser(types.builtins.DATE, String);
  typeParsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types: typeParsers,
  });
  // An error event with no listener ends the process. The pool listens to a client only while that client is idle.
  const logConnectionError = (error: Error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return pool;
}

/** Destroying the result ends pool. */
export function createDatabase(pool: Pool): Kysely<Database> {
  return new Kysely<Database>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function connectDatabase(databaseUrl: string, poolSize: number, logger: Logger): Kysely<Database> {
  return createDatabase(createPool(databaseUrl, poolSize, logger));
}
