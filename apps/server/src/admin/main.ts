import { CommanderError } from 'commander';
import { systemClock } from '../adapters/system-clock.ts';
import { runEntryPoint } from '../config/run-entry-point.ts';
import { readStorageConfig } from '../config/server-config.ts';
import { connectDatabase } from '../database/connection.ts';
import { createContentCipher } from '../database/content-cipher.ts';
import { createEntitlements } from '../features/premium/entitlements.ts';
import { createLogger } from '../logger.ts';
import { createAdminProgram } from './admin-program.ts';

await runEntryPoint(async () => {
  const config = readStorageConfig(process.env);
  const database = connectDatabase(config.databaseUrl, config.databasePoolSize, createLogger('warn', process.stderr));
  const program = createAdminProgram({
    region: config.region,
    database,
    contentCipher: createContentCipher(config),
    clock: systemClock,
    entitlements: createEntitlements(systemClock),
    writeLine: (line) => process.stdout.write(`${line}\n`),
  });
  try {
    await program.parseAsync();
  } catch (error) {
    if (!(error instanceof CommanderError)) throw error;
    process.exitCode = error.exitCode;
  } finally {
    await database.destroy();
  }
});
