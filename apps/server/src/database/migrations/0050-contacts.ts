import { sql, type Kysely } from 'kysely';
import { restrictToOwner } from '../migration-helpers.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table emergency_contacts (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      sequence_number bigint generated always as identity,
      encrypted_details bytea not null,
      offered_by_parent_id uuid references users on delete cascade,
      primary key (user_id, id),
      unique (offered_by_parent_id, user_id)
    );

    create table alert_pauses (
      user_id uuid primary key references users on delete cascade
    );

    create table contact_alerts (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      event_id uuid,
      -- Not a foreign key: the history outlives the contact.
      contact_id uuid not null,
      encrypted_contact_name bytea not null,
      is_automatic boolean not null,
      status text not null
        check (status in ('awaiting_confirmation', 'scheduled', 'sent', 'delivered', 'failed', 'cancelled')),
      reason text,
      schedule_id uuid not null,
      due_at timestamptz not null,
      expires_at timestamptz not null,
      sent_at timestamptz,
      foreign key (user_id, event_id) references crisis_events on delete cascade
    );
    create index on contact_alerts (user_id, sequence_number);
    create index on contact_alerts (due_at) where status = 'scheduled';
  `.execute(database);
  for (const tableName of ['emergency_contacts', 'alert_pauses', 'contact_alerts']) {
    await restrictToOwner(database, tableName);
  }
}
