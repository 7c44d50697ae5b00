import { sql, type Kysely } from 'kysely';
import { cascadeDeleteToDataKey, restrictToOwner } from '../migration-helpers.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      email_hash bytea not null unique,
      encrypted_email bytea not null,
      encrypted_display_name bytea not null,
      role text not null check (role in ('youth', 'parent', 'supporter')),
      state text not null check (state in ('pending_consent', 'active', 'deleted')),
      birth_year smallint,
      birth_month smallint check (birth_month between 1 and 12),
      country_code text not null,
      subdivision_code text,
      time_zone text not null,
      language text not null,
      data_consent_version integer not null,
      data_consented_at timestamptz not null,
      created_at timestamptz not null,
      deleted_at timestamptz,
      check ((state = 'deleted') = (deleted_at is not null))
    );
    create index on users (state) where state <> 'active';
  `.execute(database);
  await restrictToOwner(database, 'users', 'id');
  await cascadeDeleteToDataKey(database, 'users');
}
