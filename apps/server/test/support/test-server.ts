import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Account, Region } from '@wellness/domain';
import { createDevConfig } from '../../../../dev/server/src/dev-config.ts';
import { createFakePorts } from '../../../../dev/server/src/fakes/fake-ports.ts';
import { MessageStore } from '../../../../dev/server/src/inbox/message-store.ts';
import { printUnexpectedErrors } from '../../../../dev/server/src/print-unexpected-errors.ts';
import { createSampleAccount, type SampleAccountOptions } from '../../../../dev/server/src/seed/sample-account.ts';
import { createAdminProgram } from '../../src/admin/admin-program.ts';
import { buildServer } from '../../src/build-server.ts';
import { createServerContext } from '../../src/create-server-context.ts';
import { createDeviceSession } from '../../src/features/auth/device-sessions.ts';
import { createLogger } from '../../src/logger.ts';
import type { Mailer } from '../../src/ports/mailer.ts';
import type { ServerPorts } from '../../src/server-context.ts';
import { FakeClock } from './fake-clock.ts';
import { createSignedInClient, createTestClient } from './test-client.ts';
import { createTestDatabase } from './test-database.ts';
import { createTestPgBoss } from './test-pg-boss.ts';

interface TestServerOptions {
  region?: Region;
  /** The default is noon on a Tuesday in Asia/Kolkata. */
  now?: Date | string;
  ports?: Partial<ServerPorts>;
  trustedProxies?: string[];
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

/** Builds the real server on its own database. No job runs until the test calls runDueJobs or runCronJob. */
export async function createTestServer(options: TestServerOptions = {}) {
  const { region = 'in', now = '2027-08-10T06:30:00.000Z', ports, trustedProxies } = options;
  const { databaseUrl, drop: dropDatabase } = await createTestDatabase();
  const dataDirectory = path.join(tmpdir(), `wellness-test-${randomUUID()}`);
  const clock = new FakeClock(now);
  const inbox = new MessageStore();
  const fakes = createFakePorts({ clock, inbox, dataDirectory });
  const mailer: Mailer = { sendMail: async (message) => inbox.addMessage({ channel: 'mail', ...message }) };
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });

  const { pgBoss, runDueJobs } = createTestPgBoss(databaseUrl, ports?.clock ?? clock);
  const config = createDevConfig({ region, databaseUrl, publicUrl: `https://${region}.example.test` });
  const context = createServerContext(config, { ...fakes, clock, logger, mailer, ...ports }, pgBoss);
  const app = await buildServer(context, trustedProxies);
  printUnexpectedErrors(app);
  await app.ready();
  // Each worker polls once at start-up. Waiting for that keeps it from taking a test's job.
  await runDueJobs();

  async function signIn(account: Account, deviceName = 'Test phone') {
    return createSignedInClient(
      app,
      context,
      await createDeviceSession(context, context.database, account, deviceName),
    );
  }

  async function runCronJob(name: string) {
    await context.jobs.enqueueJob(context.database, { name, jobOptions: { retryLimit: 0 } }, {});
    const { failedCount } = await runDueJobs({ name });
    if (failedCount > 0) throw new Error(`Cron job name=${name} failed: ${logLines.at(-1)}`);
  }

  async function runAdminCommand(...commandArguments: string[]) {
    const lines: string[] = [];
    const program = createAdminProgram({ ...context, writeLine: (line) => lines.push(line) });
    await program.parseAsync(commandArguments, { from: 'user' });
    return lines.join('\n');
  }

  async function closeServer() {
    await app.close();
    await Promise.all([dropDatabase(), rm(dataDirectory, { recursive: true, force: true })]);
  }

  return {
    app,
    context,
    config,
    database: context.database,
    clock,
    inbox,
    fakes,
    logLines,
    signedOutClient: createTestClient(app),
    createUser: async (accountOptions?: SampleAccountOptions) =>
      signIn(await createSampleAccount(context, accountOptions)),
    signIn,
    runDueJobs,
    runCronJob,
    runAdminCommand,
    close: closeServer,
  };
}
