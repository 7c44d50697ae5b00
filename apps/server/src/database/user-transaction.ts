import { sql, type Kysely } from 'kysely';
import type { Database, Executor } from './database.ts';

/** A NOLOGIN role that owns no table, so row-level security applies to it. */
export const REQUEST_ROLE = sql.id('wellness_request');

/**
 * Runs callback in a transaction that row-level security restricts to the rows of userId.
 * The transaction statements are explicit so that BEGIN and both settings share one round trip.
 */
export function runUserTransaction<Result>(
  database: Kysely<Database>,
  userId: string,
  callback: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  return database.connection().execute(async (connection) => {
    try {
      await sql`begin; set local role ${REQUEST_ROLE}; set local app.user_id = ${sql.lit(userId)}`.execute(connection);
      const result = await callback(connection);
      // In an aborted transaction COMMIT rolls back without an error, whereas SELECT fails.
      await sql`select 1; commit`.execute(connection);
      return result;
    } catch (error) {
      await sql`rollback`.execute(connection);
      throw error;
    }
  });
}
