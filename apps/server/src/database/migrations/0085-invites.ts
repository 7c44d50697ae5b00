import { sql, type Kysely } from 'kysely';
import { restrictToOwner } from '../migration-helpers.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table invites (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      book_id uuid references books on delete cascade,
      token_hash bytea not null unique,
      encrypted_content bytea not null,
      language text not null,
      expires_at timestamptz not null,
      used_at timestamptz,
      revoked_at timestamptz,
      submission_hash bytea
    );
    create index on invites (user_id);
    create index on invites (book_id) where book_id is not null;
  `.execute(database);
  await restrictToOwner(database, 'invites');
}
