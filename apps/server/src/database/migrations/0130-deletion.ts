import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`create table pending_file_deletions (purged_user_id uuid primary key)`.execute(database);
}
