import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context.ts';
import { registerChildRoutes } from './child-routes.ts';
import { registerConsentChangePages } from './consent-change-pages.ts';
import { registerLinkRenewalPages } from './link-renewal-pages.ts';
import { registerNotePage } from './note-page.ts';
import { registerOverviewPage } from './overview-page.ts';
import { deleteOldParentPageTokens, PARENT_PAGE_MAIL_QUEUE, sendParentPageMail } from './parent-page-links.ts';
import { registerParentRoutes } from './parent-routes.ts';

export function registerParentsFeature(app: FastifyInstance, context: ServerContext): void {
  registerParentRoutes(app, context);
  registerChildRoutes(app, context);
  registerOverviewPage(app, context);
  registerNotePage(app, context);
  registerConsentChangePages(app, context);
  registerLinkRenewalPages(app, context);
  context.jobs.registerWorker(PARENT_PAGE_MAIL_QUEUE, ({ parentId }) => sendParentPageMail(context, parentId));
  context.jobs.registerCronJob('delete-old-parent-page-tokens', '41 2 * * *', () => deleteOldParentPageTokens(context));
}
