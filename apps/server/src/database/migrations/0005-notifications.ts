import { sql, type Kysely } from 'kysely';
import { restrictToOwner } from '../migration-helpers.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table notifications (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      kind text not null,
      subject_id uuid not null,
      created_at timestamptz not null
    );
    create index on notifications (user_id, created_at);
  `.execute(database);
  await restrictToOwner(database, 'notifications');
  // The sender's transaction inserts the recipient's row.
  await sql`create policy sender_insert on notifications for insert with check (true)`.execute(database);
}
