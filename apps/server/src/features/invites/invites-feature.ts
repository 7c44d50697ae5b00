import { DAY_MS, DISPLAY_NAME_MAX_GRAPHEME_COUNT, ROLES, type InviteInput } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { registerRoute } from '../../http/routes.ts';
import { createNameSchema, languageSchema, uuidSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { deleteInvitesExpiredBefore } from './invite-repository.ts';
import { createInvite, getInviteList, revokeInvite } from './invite-service.ts';

/** For this long after its expiry, a link can still say what happened to it. */
const EXPIRED_INVITE_RETENTION_MS = 30 * DAY_MS;

export function registerInvitesFeature(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, 'GET /v1/invites', {
    access: { roles: ROLES },
    handler: ({ caller }) => getInviteList(context, caller),
  });

  registerRoute(app, 'POST /v1/invites', {
    access: { roles: ROLES },
    body: Joi.object<InviteInput, true>({
      id: uuidSchema,
      name: createNameSchema(DISPLAY_NAME_MAX_GRAPHEME_COUNT),
      language: languageSchema,
      bookId: uuidSchema.allow(null),
    }),
    async handler({ caller, body }) {
      await createInvite(context, caller, body);
      return getInviteList(context, caller);
    },
  });

  registerRoute(app, 'DELETE /v1/invites/:inviteId', {
    access: { roles: ROLES },
    params: Joi.object<{ inviteId: string }, true>({ inviteId: uuidSchema }),
    async handler({ caller, params }) {
      await revokeInvite(context, caller.userId, params.inviteId);
      return getInviteList(context, caller);
    },
  });

  context.jobs.registerCronJob('delete-expired-invites', '50 2 * * *', () => {
    const nowMs = context.clock.getCurrentTime().getTime();
    return deleteInvitesExpiredBefore(context.database, new Date(nowMs - EXPIRED_INVITE_RETENTION_MS));
  });
}
