import { sql, type Kysely } from 'kysely';
import { grantToRequestRole, restrictToOwner } from '../migration-helpers.ts';

async function createBookTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table book_details (
      book_id uuid primary key references books on delete cascade,
      encrypted_content bytea not null
    );
    alter table book_details enable row level security;
    create policy member_read on book_details for select using (book_id in (select current_user_book_ids()));

    create table book_join_requests (
      book_id uuid not null references books on delete cascade,
      user_id uuid not null references users on delete cascade,
      invite_id uuid not null unique references invites on delete cascade,
      primary key (book_id, user_id)
    );
    create index on book_join_requests (user_id);
    alter table book_join_requests enable row level security;
    create policy participant_read on book_join_requests for select
      using (user_id = current_user_id() or book_id in (select id from books where owner_id = current_user_id()));

    create table book_reports (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      reported_user_id uuid not null references users on delete cascade,
      book_id uuid references books on delete set null,
      entry_id text,
      reason text not null,
      encrypted_content bytea not null,
      created_at timestamptz not null
    );
    create index on book_reports (user_id);
    create index on book_reports (reported_user_id);
    create index on book_reports (book_id);
  `.execute(database);
  await grantToRequestRole(database, 'book_details', ['select']);
  await grantToRequestRole(database, 'book_join_requests', ['select']);
  await restrictToOwner(database, 'book_reports');
}

/** Sync treats a blocked author's entries like their trash: a pull reports only the ids, as removed. */
async function createBlockTable(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table user_blocks (
      user_id uuid not null references users on delete cascade,
      blocked_user_id uuid not null references users on delete cascade,
      primary key (user_id, blocked_user_id)
    );
    create index on user_blocks (blocked_user_id);

    alter policy member_read on sync_records using (
      state = 'live' and book_id in (select current_user_book_ids())
      and author_id not in (select blocked_user_id from user_blocks where user_id = current_user_id())
    );

    create or replace view hidden_book_records with (security_barrier) as
      select scope_id as book_id, id, sequence, revision_of is not null as is_revision from sync_records
      where author_id is distinct from current_user_id() and scope_id in (select current_user_book_ids())
        and (state <> 'live' or author_id in (select blocked_user_id from user_blocks where user_id = current_user_id()));

    create view current_user_blockers with (security_barrier) as
      select user_id from user_blocks where blocked_user_id = current_user_id();
  `.execute(database);
  await restrictToOwner(database, 'user_blocks');
  await grantToRequestRole(database, 'current_user_blockers', ['select']);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await createBookTables(database);
  await createBlockTable(database);
}
