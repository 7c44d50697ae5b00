import { sql, type Kysely } from 'kysely';
import { restrictToOwner } from '../migration-helpers.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table attachments (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      byte_count integer not null,
      is_stored boolean not null,
      unreferenced_since timestamptz,
      primary key (user_id, id)
    );
    create index on attachments (unreferenced_since) where unreferenced_since is not null;

    -- The policies of sync_records apply to the subquery, so a file is visible exactly when its record is.
    create policy record_read on attachments for select using (
      exists (
        select from sync_records
        where author_id = attachments.user_id and attachment_ids <> '{}' and attachment_ids @> array[attachments.id]
      )
    );
  `.execute(database);
  await restrictToOwner(database, 'attachments');
}
