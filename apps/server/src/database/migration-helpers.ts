import { sql, type Kysely } from 'kysely';
import { REQUEST_ROLE } from './user-transaction.ts';

type Privilege = 'select' | 'insert' | 'update' | 'delete';

/** Without a grant, a query on tableName fails inside runUserTransaction. */
export async function grantToRequestRole(
  database: Kysely<unknown>,
  tableName: string,
  privileges: Privilege[] = ['select', 'insert', 'update', 'delete'],
): Promise<void> {
  await sql`grant ${sql.raw(privileges.join(', '))} on ${sql.table(tableName)} to ${REQUEST_ROLE}`.execute(database);
}

/** Lets runUserTransaction read and write the rows of tableName whose ownerColumn holds its userId, and no others. */
export async function restrictToOwner(
  database: Kysely<unknown>,
  tableName: string,
  ownerColumn = 'user_id',
): Promise<void> {
  await grantToRequestRole(database, tableName);
  await sql`
    alter table ${sql.table(tableName)} enable row level security;
    create policy owner_access on ${sql.table(tableName)} using (${sql.ref(ownerColumn)} = current_user_id());
  `.execute(database);
}

/** For a table in which every row owns the data key with its id: deleting a row deletes that key. */
export async function cascadeDeleteToDataKey(database: Kysely<unknown>, tableName: string): Promise<void> {
  await sql`
    create trigger delete_data_key after delete on ${sql.table(tableName)}
    for each row execute function delete_data_key()
  `.execute(database);
}
