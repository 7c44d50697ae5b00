import { sql, type Kysely } from 'kysely';
import { restrictToOwner } from '../migration-helpers.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table supporter_notes (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      encrypted_content bytea not null,
      created_at timestamptz not null
    );
    create index on supporter_notes (user_id);
  `.execute(database);
  await restrictToOwner(database, 'supporter_notes');
}
