import { readFile } from 'node:fs/promises';
import formBody from '@fastify/formbody';
import { handleError } from '@wellness/server/src/http/error-handler.ts';
import { registerAssetRoute } from '@wellness/server/src/pages/asset-route.ts';
import { fastify, type FastifyInstance } from 'fastify';
import { printUnexpectedErrors } from '../print-unexpected-errors.ts';
import { registerAccountTestRoutes } from './account-test-routes.ts';
import { registerAccountsPage } from './accounts-page.ts';
import { registerDeletionTestRoutes } from './deletion-test-routes.ts';
import type { InboxContext } from './inbox-context.ts';
import { registerMessagesPage } from './messages-page.ts';
import { registerParentsTestRoutes } from './parents-test-routes.ts';
import { registerPremiumTestRoutes } from './premium-test-routes.ts';

const STYLESHEET_URL = new URL('templates/inbox.css', import.meta.url);

/** Serves the inbox pages for developers, and under /api the routes with which browser tests prepare data. */
export async function buildInboxServer(inboxContext: InboxContext): Promise<FastifyInstance> {
  const app = fastify({ forceCloseConnections: true });
  app.setErrorHandler(handleError);
  printUnexpectedErrors(app);
  await app.register(formBody);

  registerAssetRoute(app);
  app.get('/inbox.css', async (_request, reply) => reply.type('text/css').send(await readFile(STYLESHEET_URL)));
  registerMessagesPage(app, inboxContext);
  registerAccountsPage(app, inboxContext);

  registerAccountTestRoutes(app, inboxContext);
  registerDeletionTestRoutes(app, inboxContext);
  registerParentsTestRoutes(app, inboxContext);
  registerPremiumTestRoutes(app, inboxContext);
  return app;
}
