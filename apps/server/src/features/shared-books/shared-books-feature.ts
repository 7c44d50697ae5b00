import { ROLES } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../http/routes.ts';
import type { ServerContext } from '../../server-context.ts';
import { blockUser, unblockUser } from './block-service.ts';
import {
  bookDetailsSchema,
  bookParamsSchema,
  bookReportSchema,
  memberParamsSchema,
  userParamsSchema,
} from './book-schemas.ts';
import { removeMember, saveBook } from './book-service.ts';
import { registerJoinRoutes } from './join-routes.ts';
import { getBookOverview } from './overview-service.ts';
import { submitBookReport } from './report-service.ts';

export function registerSharedBooksFeature(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, 'GET /v1/books', {
    access: { roles: ROLES },
    handler: ({ caller }) => getBookOverview(context, caller),
  });

  registerRoute(app, 'PUT /v1/books/:bookId', {
    access: { roles: ROLES },
    params: bookParamsSchema,
    body: bookDetailsSchema,
    async handler({ caller, params, body }) {
      await saveBook(context, { bookId: params.bookId, userId: caller.userId }, body);
      return getBookOverview(context, caller);
    },
  });

  registerRoute(app, 'DELETE /v1/books/:bookId/members/:userId', {
    access: { roles: ROLES },
    params: memberParamsSchema,
    async handler({ caller, params }) {
      await removeMember(context, caller.userId, params);
      return getBookOverview(context, caller);
    },
  });

  registerRoute(app, 'POST /v1/books/:bookId/reports', {
    access: { roles: ROLES },
    params: bookParamsSchema,
    body: bookReportSchema,
    handler: ({ caller, params, body }) => submitBookReport(context, caller, params.bookId, body),
  });

  registerRoute(app, 'PUT /v1/blocks/:userId', {
    access: { roles: ROLES },
    params: userParamsSchema,
    async handler({ caller, params }) {
      await blockUser(context, caller, params.userId);
      return getBookOverview(context, caller);
    },
  });

  registerRoute(app, 'DELETE /v1/blocks/:userId', {
    access: { roles: ROLES },
    params: userParamsSchema,
    async handler({ caller, params }) {
      await unblockUser(context, caller.userId, params.userId);
      return getBookOverview(context, caller);
    },
  });

  registerJoinRoutes(app, context);
}
