import { sql, type Kysely } from 'kysely';
import { grantToRequestRole } from '../migration-helpers.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table entitlements (
      user_id uuid not null references users on delete cascade,
      name text not null check (name in ('premium', 'shared_journals')),
      source text not null check (source in ('trial', 'subscription', 'school')),
      source_id text not null,
      expires_at timestamptz not null,
      primary key (user_id, name, source, source_id)
    );
    create index on entitlements (source, source_id);
  `.execute(database);
  // No owner policy: a member's transaction checks the entitlement of the book's owner.
  await grantToRequestRole(database, 'entitlements');
}
