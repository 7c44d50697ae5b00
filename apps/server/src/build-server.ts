import type { FastifyInstance } from 'fastify';
import { registerAccountFeature } from './features/account/account-feature.ts';
import { registerAffirmationsFeature } from './features/affirmations/affirmations-feature.ts';
import { registerAppLockFeature } from './features/app-lock/app-lock-feature.ts';
import { registerAttachmentsFeature } from './features/attachments/attachments-feature.ts';
import { registerAuthFeature } from './features/auth/auth-feature.ts';
import { createCallerAuthenticator } from './features/auth/authenticate-caller.ts';
import { registerChatFeature } from './features/chat/chat-feature.ts';
import { registerConsentFeature } from './features/consent/consent-feature.ts';
import { registerContactsFeature } from './features/contacts/contacts-feature.ts';
import { registerCrisisFeature } from './features/crisis/crisis-feature.ts';
import { registerDataExportFeature } from './features/data-export/data-export-feature.ts';
import { registerDeletionFeature } from './features/deletion/deletion-feature.ts';
import { registerHotlinesFeature } from './features/hotlines/hotlines-feature.ts';
import { registerLegalFeature } from './features/legal/legal-feature.ts';
import { registerLinksFeature } from './features/links/links-feature.ts';
import { registerInvitesFeature } from './features/invites/invites-feature.ts';
import { registerNotificationsFeature } from './features/notifications/notifications-feature.ts';
import { registerParentsFeature } from './features/parents/parents-feature.ts';
import { registerPremiumFeature } from './features/premium/premium-feature.ts';
import { registerSharedBooksFeature } from './features/shared-books/shared-books-feature.ts';
import { registerSupportersFeature } from './features/supporters/supporters-feature.ts';
import { registerSyncFeature } from './features/sync/sync-feature.ts';
import { createApp } from './http/create-app.ts';
import { registerHealthRoutes } from './http/health-routes.ts';
import { enforceRouteAccess } from './http/route-access.ts';
import { registerAssetRoute } from './pages/asset-route.ts';
import type { ServerContext } from './server-context.ts';

const FEATURES: ((app: FastifyInstance, context: ServerContext) => void | Promise<void>)[] = [
  registerHealthRoutes,
  registerAssetRoute,
  registerAccountFeature,
  registerAffirmationsFeature,
  registerAppLockFeature,
  registerAttachmentsFeature,
  registerAuthFeature,
  registerChatFeature,
  registerConsentFeature,
  registerContactsFeature,
  registerCrisisFeature,
  registerDataExportFeature,
  registerDeletionFeature,
  registerHotlinesFeature,
  registerLegalFeature,
  registerLinksFeature,
  registerInvitesFeature,
  registerNotificationsFeature,
  registerParentsFeature,
  registerPremiumFeature,
  registerSharedBooksFeature,
  registerSupportersFeature,
  registerSyncFeature,
];

/**
 * Registers every feature and starts the job workers, on a database that is already migrated.
 * Closing the result waits for requests and jobs, then closes the database connections.
 */
export async function buildServer(context: ServerContext, trustedProxies: string[] = []): Promise<FastifyInstance> {
  const { database, jobs, rateLimiter, logger } = context;
  const app = await createApp(logger, trustedProxies);

  await app.register(async (protectedScope) => {
    enforceRouteAccess(protectedScope, createCallerAuthenticator(context));
    for (const registerFeature of FEATURES) {
      // A scope per feature keeps its hooks and content type parsers away from other routes.
      await protectedScope.register(async (featureScope) => registerFeature(featureScope, context));
    }
  });

  jobs.registerCronJob('delete-expired-rate-limits', '7 * * * *', () => rateLimiter.deleteExpiredCounters(database));
  await jobs.startWorkers();
  app.addHook('onClose', async () => {
    await jobs.stopWorkers();
    await database.destroy();
  });
  return app;
}
