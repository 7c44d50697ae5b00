import type { PgBoss } from 'pg-boss';
import type { ServerConfig } from './config/server-config.ts';
import { createDatabase, createPool } from './database/connection.ts';
import { createContentCipher } from './database/content-cipher.ts';
import { createJobs, createPgBoss } from './database/jobs.ts';
import { createRateLimiter } from './database/rate-limiter.ts';
import { detectMessageRisk } from './features/chat/message-risk.ts';
import { createNotifier } from './features/notifications/notifier.ts';
import { createEntitlements } from './features/premium/entitlements.ts';
import type { ServerContext, ServerPorts } from './server-context.ts';
import { createTokenSigner } from './token-signer.ts';
import { createTranslator } from './translator.ts';

/** Opens no connection until the first query. */
export function createServerContext(
  config: ServerConfig,
  ports: ServerPorts,
  pgBoss: PgBoss = createPgBoss(config.databaseUrl),
): ServerContext {
  const { clock, logger } = ports;
  const contentCipher = createContentCipher(config);
  const pool = createPool(config.databaseUrl, config.databasePoolSize, logger);
  return {
    region: config.region,
    publicUrl: config.publicUrl,
    appLinks: config.appLinks,
    database: createDatabase(pool),
    pool,
    contentCipher,
    tokenSigner: createTokenSigner(config.tokenKey, config.region, clock),
    jobs: createJobs(pgBoss, clock, logger),
    rateLimiter: createRateLimiter(contentCipher, clock),
    translator: createTranslator(),
    notifier: createNotifier(clock),
    entitlements: createEntitlements(clock),
    detectMessageRisk,
    ...ports,
  };
}
