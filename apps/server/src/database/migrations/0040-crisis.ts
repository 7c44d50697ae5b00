import { sql, type Kysely } from 'kysely';
import { restrictToOwner } from '../migration-helpers.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table crisis_events (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      encrypted_report bytea not null,
      notified boolean not null,
      created_at timestamptz not null,
      window_ends_at timestamptz not null,
      primary key (user_id, id)
    );
    create index on crisis_events (user_id, window_ends_at);
  `.execute(database);
  await restrictToOwner(database, 'crisis_events');
}
