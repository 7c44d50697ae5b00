import { sql, type Kysely } from 'kysely';
import { grantToRequestRole } from '../migration-helpers.ts';
import { REQUEST_ROLE } from '../user-transaction.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  // Roles are shared by all databases of a PostgreSQL server, so another database may be creating this one.
  await sql`
    do $$ begin
      create role ${REQUEST_ROLE} nologin;
    exception when duplicate_object or unique_violation then null;
    end $$;

    do $$ begin
      grant ${REQUEST_ROLE} to current_user;
    exception when unique_violation then null;
    end $$;

    create function current_user_id() returns uuid language sql stable
    as $$ select nullif(current_setting('app.user_id', true), '')::uuid $$;
  `.execute(database);

  await sql`
    create table data_keys (
      owner_id uuid primary key,
      master_key_version integer not null,
      wrapped_key bytea not null
    );

    create function delete_data_key() returns trigger language plpgsql security definer set search_path = ''
    as $$ begin
      delete from public.data_keys where owner_id = old.id;
      return null;
    end $$;

    create table rate_limit_counters (
      key_hash bytea primary key,
      count integer not null,
      expires_at timestamptz not null
    );
  `.execute(database);
  await grantToRequestRole(database, 'data_keys', ['select', 'insert']);
  await grantToRequestRole(database, 'rate_limit_counters', ['select', 'insert', 'update']);

  // pg-boss creates its own tables at start-up. These privileges let a user transaction enqueue a job.
  await sql`
    create schema pgboss;
    grant usage on schema pgboss to ${REQUEST_ROLE};
    alter default privileges in schema pgboss grant select, insert on tables to ${REQUEST_ROLE};
  `.execute(database);
}
