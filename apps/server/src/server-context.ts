import type { Clock, Region } from '@wellness/domain';
import type { Kysely } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { AppLinkConfig } from './config/app-link-config.ts';
import type { ContentCipher } from './database/content-cipher.ts';
import type { Database } from './database/database.ts';
import type { Jobs } from './database/jobs.ts';
import type { RateLimiter } from './database/rate-limiter.ts';
import type { MessageRiskDetector } from './features/chat/message-risk.ts';
import type { AiModel } from './ports/ai-model.ts';
import type { AttachmentStore } from './ports/attachment-store.ts';
import type { Entitlements } from './ports/entitlements.ts';
import type { Mailer } from './ports/mailer.ts';
import type { Notifier } from './ports/notifier.ts';
import type { PurchaseVerifier } from './ports/purchase-verifier.ts';
import type { SmsSender } from './ports/sms-sender.ts';
import type { TokenSigner } from './token-signer.ts';
import type { Translator } from './translator.ts';

/** The dependencies that an entry point hands in. */
export interface ServerPorts {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  aiModel: AiModel;
  smsSender: SmsSender;
  attachmentStore: AttachmentStore;
  purchaseVerifier: PurchaseVerifier;
  /** By default the detector runs on the calling thread. */
  detectMessageRisk?: MessageRiskDetector;
}

/** A feature's register function receives all of it. Services declare their part with Pick. */
export interface ServerContext extends Required<ServerPorts> {
  region: Region;
  /** The origin in links, with no trailing slash. */
  publicUrl: string;
  appLinks: AppLinkConfig;
  /** Connects as the table owner, which bypasses row-level security. See runUserTransaction. */
  database: Kysely<Database>;
  /** The connections of database. The most frequent queries use it for prepared statements, which Kysely lacks. */
  pool: Pool;
  contentCipher: ContentCipher;
  tokenSigner: TokenSigner;
  jobs: Jobs;
  rateLimiter: RateLimiter;
  translator: Translator;
  notifier: Notifier;
  entitlements: Entitlements;
}
