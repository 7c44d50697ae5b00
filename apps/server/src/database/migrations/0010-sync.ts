import { sql, type Kysely } from 'kysely';
import { cascadeDeleteToDataKey, grantToRequestRole, restrictToOwner } from '../migration-helpers.ts';

async function createBookTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table books (
      id uuid primary key,
      -- No cascade: a book holds other members' writing, so it must pass to one of them first.
      owner_id uuid not null references users,
      created_at timestamptz not null
    );
    create index on books (owner_id);

    create table book_members (
      book_id uuid not null references books on delete cascade,
      user_id uuid not null references users on delete cascade,
      joined_at timestamptz not null,
      primary key (book_id, user_id)
    );
    create index on book_members (user_id);

    -- A policy on book_members cannot query book_members itself.
    create function current_user_book_ids() returns setof uuid
    language sql stable security definer set search_path = ''
    as $$ select book_id from public.book_members where user_id = public.current_user_id() $$;

    create policy member_read on books for select using (id in (select current_user_book_ids()));

    alter table book_members enable row level security;
    create policy member_read on book_members for select using (book_id in (select current_user_book_ids()));
    create policy member_leave on book_members for delete using (user_id = current_user_id());
    create policy owner_access on book_members
      using (book_id in (select id from books where owner_id = current_user_id()));
  `.execute(database);
  await restrictToOwner(database, 'books', 'owner_id');
  await cascadeDeleteToDataKey(database, 'books');
  await grantToRequestRole(database, 'book_members');
}

async function createCounterTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sync_epoch (id uuid primary key, restored_at timestamptz);
    insert into sync_epoch values (gen_random_uuid());

    create table sync_counters (
      scope_id uuid primary key generated always as (coalesce(book_id, user_id)) stored,
      user_id uuid references users on delete cascade,
      book_id uuid references books on delete cascade,
      last_sequence bigint not null,
      quota_date date,
      quota_byte_count bigint not null default 0,
      check (num_nonnulls(user_id, book_id) = 1)
    );
    create index on sync_counters (user_id);
    create index on sync_counters (book_id) where book_id is not null;
    create policy member_access on sync_counters using (book_id in (select current_user_book_ids()));
  `.execute(database);
  await grantToRequestRole(database, 'sync_epoch', ['select']);
  await restrictToOwner(database, 'sync_counters');
}

async function createRecordTable(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sync_records (
      scope_id uuid generated always as (coalesce(book_id, author_id)) stored,
      id text collate "C",
      author_id uuid references users on delete cascade,
      book_id uuid references books on delete cascade,
      state text not null check (state in ('live', 'trashed', 'revision', 'deleted')),
      revision_of text collate "C",
      sequence bigint not null,
      attachment_ids uuid[] not null,
      encrypted_content bytea not null,
      stored_at timestamptz not null,
      primary key (scope_id, id)
    );
    create index on sync_records (scope_id, sequence);
    create index on sync_records (author_id);
    create index on sync_records (book_id) where book_id is not null;
    create index on sync_records (stored_at) where state = 'trashed';
    create index on sync_records (scope_id, revision_of) where state = 'revision';
    create index on sync_records using gin (attachment_ids) where attachment_ids <> '{}';

    alter table sync_records enable row level security;
    create policy author_access on sync_records
      using (author_id = current_user_id() and (book_id is null or book_id in (select current_user_book_ids())));
    create policy member_read on sync_records for select
      using (state = 'live' and book_id in (select current_user_book_ids()));

    -- A view reads with its owner's rights. This one gives members the ids, and no content, of the rows hidden from them.
    create view hidden_book_records with (security_barrier) as
      select scope_id as book_id, id, sequence, revision_of is not null as is_revision from sync_records
      where state <> 'live' and author_id is distinct from current_user_id()
        and scope_id in (select current_user_book_ids());
  `.execute(database);
  await grantToRequestRole(database, 'sync_records', ['select', 'insert', 'update']);
  await grantToRequestRole(database, 'hidden_book_records', ['select']);
}

/** Deleting a user's book entries outright would leave them on the other members' phones. */
async function createBookErasureTrigger(database: Kysely<unknown>): Promise<void> {
  await sql`
    create function erase_book_records() returns trigger language plpgsql security definer set search_path = ''
    as $$ declare
      entry record;
      next_sequence bigint;
    begin
      for entry in
        select scope_id, id from public.sync_records
        where author_id = old.id and book_id is not null and revision_of is null order by scope_id
      loop
        update public.sync_counters set last_sequence = last_sequence + 1
        where scope_id = entry.scope_id returning last_sequence into next_sequence;
        update public.sync_records
        set author_id = null, state = 'deleted', attachment_ids = '{}', encrypted_content = '', sequence = next_sequence
        where scope_id = entry.scope_id and id = entry.id;
      end loop;
      return old;
    end $$;

    create trigger erase_book_records before delete on users for each row execute function erase_book_records();
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await createBookTables(database);
  await createCounterTables(database);
  await createRecordTable(database);
  await createBookErasureTrigger(database);
}
