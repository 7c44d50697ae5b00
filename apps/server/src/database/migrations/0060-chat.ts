import { sql, type Kysely } from 'kysely';
import { restrictToOwner } from '../migration-helpers.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table chat_messages (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      sequence bigint generated always as identity,
      encrypted_content bytea not null,
      encrypted_reply bytea,
      counted_until timestamptz,
      break_timer_started_at timestamptz not null,
      has_break_reminder boolean not null,
      created_at timestamptz not null,
      primary key (user_id, id)
    );
    create index on chat_messages (user_id, sequence);

    create table chat_usage (
      user_id uuid primary key references users on delete cascade,
      message_count integer not null,
      resets_at timestamptz not null
    );

    create table chat_reports (
      user_id uuid not null references users on delete cascade,
      message_id uuid not null,
      reason text not null,
      encrypted_reply bytea not null,
      created_at timestamptz not null,
      primary key (user_id, message_id)
    );
  `.execute(database);
  for (const tableName of ['chat_messages', 'chat_usage', 'chat_reports']) await restrictToOwner(database, tableName);
}
