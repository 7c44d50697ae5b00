import { sql } from 'kysely';
import type { Executor } from '../../src/database/database.ts';
import type { Scenario } from './scenario.ts';

/** Those tables of the schema that the role of executor may select from. Row-level security does not affect this. */
async function listSelectableTables(executor: Executor) {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace and has_table_privilege(oid, 'select')
  `.execute(executor);
  return rows.map(({ name }) => name);
}

/** Every row that executor can read and that holds the id of the owner or of their book. */
export async function readOwnerRows(executor: Executor, { owner, bookId }: Scenario) {
  const selections = (await listSelectableTables(executor)).map(
    (name) => sql`select ${sql.lit(name)} as table_name, stored::text as content from ${sql.table(name)} stored`,
  );
  const { rows } = await sql<{ tableName: string; hash: string }>`
    select table_name, md5(content) as hash from (${sql.join(selections, sql` union all `)}) all_rows
    where strpos(content, ${owner.userId}) > 0 or strpos(content, ${bookId}) > 0
    order by 1, 2
  `.execute(executor);
  return rows;
}
