import { sql, type Kysely } from 'kysely';
import { restrictToOwner } from '../migration-helpers.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table parent_notes (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      child_id uuid not null references users on delete cascade,
      parent_id uuid not null references users on delete cascade,
      submission_hash bytea not null unique,
      encrypted_content bytea,
      created_at timestamptz not null
    );
    create index on parent_notes (child_id, sequence_number);
    create index on parent_notes (parent_id);

    create table parent_note_mutes (
      child_id uuid primary key references users on delete cascade
    );

    create table contact_offers (
      child_id uuid not null references users on delete cascade,
      parent_id uuid not null references users on delete cascade,
      encrypted_phone_number bytea not null,
      primary key (child_id, parent_id)
    );
    create index on contact_offers (parent_id);

    create table parent_page_tokens (
      token_hash bytea primary key,
      parent_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on parent_page_tokens (parent_id);
  `.execute(database);
  for (const tableName of ['parent_notes', 'parent_note_mutes', 'contact_offers']) {
    await restrictToOwner(database, tableName, 'child_id');
  }
}
