import { sql, type Kysely } from 'kysely';
import { grantToRequestRole, restrictToOwner } from '../migration-helpers.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table access_codes (
      code text primary key,
      school_name text not null,
      seat_count integer not null check (seat_count > 0),
      used_seat_count integer not null check (used_seat_count between 0 and seat_count),
      expires_at timestamptz not null,
      is_revoked boolean not null
    );

    create table subscriptions (
      id text primary key,
      store text not null check (store in ('app_store', 'google_play')),
      store_reference text not null,
      -- The row outlives a purged account while the store still bills for it, so that a new account can restore it.
      user_id uuid references users on delete set null,
      purchaser_hash text,
      product_id text not null,
      period_ends_at timestamptz not null,
      will_renew boolean not null,
      is_family_shared boolean not null,
      next_poll_at timestamptz not null
    );
    create index on subscriptions (user_id);
    create index on subscriptions (next_poll_at);
  `.execute(database);
  await grantToRequestRole(database, 'access_codes', ['select']);
  await restrictToOwner(database, 'subscriptions');
}
