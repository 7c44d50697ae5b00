import { sql, type Kysely } from 'kysely';
import { restrictToOwner } from '../migration-helpers.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table device_sessions (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      encrypted_device_name bytea not null,
      refresh_count integer not null,
      created_at timestamptz not null,
      refreshed_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on device_sessions (user_id);

    create table email_codes (
      email_hash bytea not null,
      purpose text not null,
      code_hash bytea,
      attempt_count integer not null,
      is_used boolean not null,
      expires_at timestamptz not null,
      primary key (email_hash, purpose)
    );
  `.execute(database);
  await restrictToOwner(database, 'device_sessions');
}
