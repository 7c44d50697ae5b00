import { sql, type Kysely } from 'kysely';
import { grantToRequestRole } from '../migration-helpers.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table consent_links (
      id uuid primary key,
      child_id uuid not null references users on delete cascade,
      parent_id uuid references users on delete set null,
      encrypted_parent_email bytea not null,
      language text not null,
      status text not null check (status in ('requested', 'approved', 'declined', 'revoked')),
      requested_at timestamptz not null,
      ended_at timestamptz
    );
    create index on consent_links (child_id);
    create index on consent_links (parent_id);
    create unique index on consent_links (child_id) where ended_at is null;

    create table consent_tokens (
      token_hash bytea primary key,
      link_id uuid not null references consent_links on delete cascade,
      expires_at timestamptz not null,
      used_at timestamptz
    );
    create index on consent_tokens (link_id);

    create table consent_decisions (
      sequence_number bigint generated always as identity primary key,
      child_id uuid not null references users on delete cascade,
      link_id uuid not null references consent_links on delete cascade,
      decision text not null check (decision in ('approved', 'declined', 'revoked')),
      method text not null,
      data_consent_version integer not null,
      decided_at timestamptz not null
    );
    create index on consent_decisions (child_id);
    create index on consent_decisions (link_id);
  `.execute(database);

  // Read-only, so that no transaction of the child can record a consent.
  for (const tableName of ['consent_links', 'consent_decisions']) {
    await grantToRequestRole(database, tableName, ['select']);
    await sql`
      alter table ${sql.table(tableName)} enable row level security;
      create policy child_access on ${sql.table(tableName)} for select using (child_id = current_user_id());
    `.execute(database);
  }
}
