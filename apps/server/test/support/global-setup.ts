import {
  dropDatabase,
  listDatabaseNames,
  runWithMaintenanceClient,
} from '../../../../dev/server/src/postgres-server.ts';
import { generateDatabasePrefix } from './test-database.ts';

/** Gives the databases of this run a common prefix, and drops those that its tests leave behind. */
export function setup() {
  const databasePrefix = (process.env.TEST_DATABASE_PREFIX ??= generateDatabasePrefix());
  return async () => {
    const databaseNames = await runWithMaintenanceClient((client) => listDatabaseNames(client, databasePrefix));
    await Promise.all(databaseNames.map(dropDatabase));
  };
}
