import { Client } from 'pg';

/** Every row of every table as one string. bytea is decoded as UTF-8, so unencrypted text in it can be found. */
export async function dumpDatabase(databaseUrl: string) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    const { rows: tables } = await client.query(
      "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
    );
    const values = [];
    for (const { name } of tables) {
      const { rows } = await client.query(`select * from ${name}`);
      values.push(rows.flatMap(Object.values));
    }
    return values
      .flat()
      .map((value) => (Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value)))
      .join('\n');
  } finally {
    await client.end();
  }
}
