import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import { destination } from 'pino';
import { createAttachmentStore } from './adapters/attachment-store/create-attachment-store.ts';
import { createMailer } from './adapters/mailer/create-mailer.ts';
import { createPurchaseVerifier } from './adapters/purchase-verifier/create-purchase-verifier.ts';
import { createSmsSender } from './adapters/sms-sender/create-sms-sender.ts';
import { systemClock } from './adapters/system-clock.ts';
import { buildServer } from './build-server.ts';
import { runEntryPoint } from './config/run-entry-point.ts';
import { readServerConfig } from './config/server-config.ts';
import { createServerContext } from './create-server-context.ts';
import { verifyMasterKeys } from './database/master-keys.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createLogger } from './logger.ts';
import { buildMetricsServer } from './metrics/metrics-server.ts';
import { startAiModelThread, startRiskDetectorThread } from './adapters/threads/chat-threads.ts';

/** Below the 30 seconds after which container platforms send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;
/** Saves a system call per request. pino writes the rest of the buffer when the process exits. */
const LOG_BUFFERING = { sync: false, minLength: 8192, periodicFlush: 200 };

function registerProcessHandlers(app: FastifyInstance): void {
  // Node's default handler prints the error message, which can quote user content.
  process.on('uncaughtException', (error) => {
    app.log.fatal({ err: error }, 'uncaught exception');
    process.exit(1);
  });

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      app.log.info({ signal }, 'shutting down');
      void setTimeout(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false }).then(() => process.exit(1));
      void app.close();
    });
  }
}

await runEntryPoint(async () => {
  const config = readServerConfig(process.env);
  const context = createServerContext(config, {
    clock: systemClock,
    logger: createLogger(config.logLevel, destination(LOG_BUFFERING)),
    mailer: createMailer(process.env),
    aiModel: startAiModelThread(process.env),
    detectMessageRisk: startRiskDetectorThread(),
    smsSender: createSmsSender(process.env),
    attachmentStore: createAttachmentStore(process.env),
    purchaseVerifier: createPurchaseVerifier(process.env),
  });
  await migrateDatabase(context.database);
  await verifyMasterKeys(context);
  const app = await buildServer(context, config.trustedProxies);
  const metricsServer = buildMetricsServer(app, context);
  app.addHook('onClose', () => metricsServer.close());
  registerProcessHandlers(app);
  const metricsUrl = await metricsServer.listen({ host: config.metricsHost, port: config.metricsPort });
  app.log.info({ metricsUrl }, 'metrics server started');
  await app.listen({ host: config.host, port: config.port });
});
