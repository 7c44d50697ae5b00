import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add column pin_id uuid,
      add column pin_hash bytea,
      add column pin_reset_at timestamptz,
      add check ((pin_id is null) = (pin_hash is null));

    create table pin_failures (
      user_id uuid not null references users on delete cascade,
      source text not null check (source in ('device_session', 'email_code')),
      failure_count integer not null,
      last_failed_at timestamptz not null,
      primary key (user_id, source)
    );
  `.execute(database);
}
