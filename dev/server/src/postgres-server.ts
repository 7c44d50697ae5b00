import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

/** pg, unlike psql, defaults to TCP and does not know the socket directory. */
const SOCKET_DIRECTORY = process.platform === 'darwin' ? '/tmp' : '/var/run/postgresql';

function getMaintenanceUrl(): string {
  const parameters = new URLSearchParams({ host: SOCKET_DIRECTORY, user: userInfo().username });
  return process.env.DATABASE_URL ?? `postgresql://localhost/postgres?${parameters.toString()}`;
}

/** The URL of databaseName on the PostgreSQL server at DATABASE_URL, or on the local socket. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getMaintenanceUrl());
  url.pathname = databaseName;
  return url.href;
}

export async function runWithMaintenanceClient<Result>(callback: (client: Client) => Promise<Result>): Promise<Result> {
  const client = new Client({ connectionString: getMaintenanceUrl(), connectionTimeoutMillis: 15_000 });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export async function listDatabaseNames(client: Client, namePrefix: string): Promise<string[]> {
  const { rows } = await client.query<{ datname: string }>(
    'select datname from pg_database where starts_with(datname, $1)',
    [namePrefix],
  );
  return rows.map((row) => row.datname);
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  await runWithMaintenanceClient(async (client) => {
    if ((await listDatabaseNames(client, databaseName)).includes(databaseName)) return;
    await client.query(`create database ${escapeIdentifier(databaseName)}`);
  });
}

export async function terminateConnections(databaseName: string): Promise<void> {
  const query = 'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user';
  await runWithMaintenanceClient((client) => client.query(query, [databaseName]));
}

export async function dropDatabase(databaseName: string): Promise<void> {
  // DROP DATABASE WITH (FORCE) is refused to a non-superuser while an autovacuum worker is connected.
  await terminateConnections(databaseName);
  await runWithMaintenanceClient((client) => client.query(`drop database if exists ${escapeIdentifier(databaseName)}`));
}
