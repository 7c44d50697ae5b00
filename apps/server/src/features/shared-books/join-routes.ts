import { ROLES } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../http/routes.ts';
import { getPageLanguage } from '../../pages/page-languages.ts';
import { registerPageRoute } from '../../pages/page-routes.ts';
import type { ServerContext } from '../../server-context.ts';
import { createUnusableInvitePage } from '../invites/invite-page.ts';
import { linkParamsSchema } from '../links/link-tokens.ts';
import { memberParamsSchema } from './book-schemas.ts';
import { approveJoinRequest, discardJoinRequest, previewJoinLink, requestToJoin } from './join-service.ts';
import { getBookOverview } from './overview-service.ts';

export function registerJoinRoutes(app: FastifyInstance, context: ServerContext): void {
  registerPageRoute(app, context, 'GET /join/:token', {
    access: 'public',
    params: linkParamsSchema,
    async handler({ params, request }) {
      const preview = await previewJoinLink(context, params.token);
      const language = getPageLanguage(request, preview.language);
      if (preview.errorCode !== null) return createUnusableInvitePage(context.translator, language, preview.errorCode);
      const t = context.translator.getFixedT(language, 'invite-message');
      const { inviterName, title: bookTitle } = preview;
      return {
        templatePath: 'features/shared-books/join',
        language,
        title: t('join.title', { name: inviterName }),
        data: { t, inviterName, bookTitle },
      };
    },
  });

  registerRoute(app, 'GET /v1/join-links/:token', {
    access: 'public',
    params: linkParamsSchema,
    handler: ({ params }) => previewJoinLink(context, params.token),
  });

  registerRoute(app, 'POST /v1/join-links/:token', {
    access: { roles: ROLES },
    params: linkParamsSchema,
    handler: ({ caller, params }) => requestToJoin(context, caller.userId, params.token),
  });

  registerRoute(app, 'POST /v1/books/:bookId/join-requests/:userId/approval', {
    access: { roles: ROLES },
    params: memberParamsSchema,
    async handler({ caller, params }) {
      await approveJoinRequest(context, caller.userId, params);
      return getBookOverview(context, caller);
    },
  });

  registerRoute(app, 'DELETE /v1/books/:bookId/join-requests/:userId', {
    access: { roles: ROLES },
    params: memberParamsSchema,
    async handler({ caller, params }) {
      await discardJoinRequest(context, caller.userId, params);
      return getBookOverview(context, caller);
    },
  });
}
