import { rm } from 'node:fs/promises';
import path from 'node:path';
import cors from '@fastify/cors';
import type { Region } from '@wellness/domain';
import { systemClock } from '@wellness/server/src/adapters/system-clock.ts';
import { buildServer } from '@wellness/server/src/build-server.ts';
import { createServerContext } from '@wellness/server/src/create-server-context.ts';
import { migrateDatabase } from '@wellness/server/src/database/migrate.ts';
import { createLogger } from '@wellness/server/src/logger.ts';
import type { AiModel } from '@wellness/server/src/ports/ai-model.ts';
import type { Mailer } from '@wellness/server/src/ports/mailer.ts';
import type { ServerContext } from '@wellness/server/src/server-context.ts';
import { createDevConfig } from './dev-config.ts';
import { createFakePorts, type FakePorts } from './fakes/fake-ports.ts';
import type { MessageStore } from './inbox/message-store.ts';
import { LOOPBACK_ADDRESS, probePort } from './network.ts';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from './postgres-server.ts';
import { printUnexpectedErrors } from './print-unexpected-errors.ts';

const DATA_DIRECTORY = path.join(import.meta.dirname, '../data');

interface RegionalServerOptions {
  region: Region;
  databaseName: string;
  port?: number;
  lanAddress?: string;
  inbox: MessageStore;
  mailer: Mailer;
  aiModel?: AiModel;
}

export interface RegionalServer {
  context: ServerContext;
  fakes: FakePorts;
  stop(): Promise<void>;
  deleteData(): Promise<void>;
}

export async function startRegionalServer(options: RegionalServerOptions): Promise<RegionalServer> {
  const { region, databaseName, lanAddress, inbox, mailer } = options;
  await createDatabaseIfMissing(databaseName);

  const port = options.port ?? (await probePort(0));
  const publicUrl = `http://${lanAddress ?? LOOPBACK_ADDRESS}:${port}`;
  const config = createDevConfig({ region, publicUrl, databaseUrl: getDatabaseUrl(databaseName) });
  const dataDirectory = path.join(DATA_DIRECTORY, databaseName);
  const fakes = createFakePorts({ clock: systemClock, inbox, dataDirectory });
  const context = createServerContext(config, {
    ...fakes,
    aiModel: options.aiModel ?? fakes.aiModel,
    mailer,
    clock: systemClock,
    logger: createLogger('warn').child({ region }),
  });
  await migrateDatabase(context.database);

  const app = await buildServer(context);
  printUnexpectedErrors(app);
  // Only the browser preview makes cross-origin requests, so the production server has no CORS.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], exposedHeaders: '*', maxAge: 3600 });
  await app.listen({ host: lanAddress === undefined ? LOOPBACK_ADDRESS : '0.0.0.0', port });

  return {
    context,
    fakes,
    async stop() {
      // A browser keeps connections open that never carry a request, and close() would wait for them.
      app.server.closeAllConnections();
      await app.close();
    },
    async deleteData() {
      await Promise.all([dropDatabase(databaseName), rm(dataDirectory, { recursive: true, force: true })]);
    },
  };
}
