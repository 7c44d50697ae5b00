import { ConfigError } from '@wellness/server/src/config/environment.ts';
import { DatabaseError } from 'pg';
import { probePort } from './network.ts';
import { runWithMaintenanceClient } from './postgres-server.ts';

const CREATE_USER_COMMAND = 'sudo -u postgres createuser --createdb --createrole $USER';

function describeConnectionError(error: unknown): string {
  return error instanceof DatabaseError
    ? `PostgreSQL refused the connection (${error.message}). Correct DATABASE_URL, or run: ${CREATE_USER_COMMAND}`
    : `PostgreSQL is not reachable. Start it or set DATABASE_URL. A new Debian installation also needs: ${CREATE_USER_COMMAND}`;
}

export async function checkPostgres(): Promise<void> {
  const { rows } = await runWithMaintenanceClient((client) =>
    client.query<{ name: string }>(
      `select quote_ident(rolname) as name from pg_roles
       where rolname = current_user and not (rolsuper or (rolcreatedb and rolcreaterole))`,
    ),
  ).catch((error: unknown) => {
    throw new ConfigError(describeConnectionError(error));
  });
  const [unprivilegedRole] = rows;
  if (unprivilegedRole) {
    throw new ConfigError(
      `The PostgreSQL user lacks privileges. Run: sudo -u postgres psql -c 'alter role ${unprivilegedRole.name} createdb createrole'`,
    );
  }
}

export async function checkPortsAreFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    await probePort(port).catch(() => {
      throw new ConfigError(`Port ${port} is in use. Stop the program on it, or run: npm run dev -- --port-offset 100`);
    });
  }
}
