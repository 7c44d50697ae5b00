import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { AppError } from '../../app-error.ts';
import { runUserTransaction } from '../../database/user-transaction.ts';
import { registerRoute } from '../../http/routes.ts';
import { uuidSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { deleteNotifications } from '../notifications/notification-repository.ts';
import { acceptContactOffer, getParentLink, resolveFormerParentContact } from './parent-link-service.ts';
import { deleteNoteMute, eraseParentNote, getParentNotePage, insertNoteMute } from './parent-note-repository.ts';

const YOUTH_ACCESS = { roles: ['youth'] } as const;

/** The routes by which a young person handles what their parent sent. No parent can observe their effects. */
export function registerChildRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database } = context;

  registerRoute(app, 'GET /v1/parent-notes', {
    access: YOUTH_ACCESS,
    query: Joi.object<{ cursor?: number }, true>({ cursor: Joi.number().integer().min(1).optional() }),
    handler: ({ caller, query }) =>
      runUserTransaction(database, caller.userId, (transaction) =>
        getParentNotePage(transaction, caller, query.cursor),
      ),
  });

  registerRoute(app, 'DELETE /v1/parent-notes/:noteId', {
    access: YOUTH_ACCESS,
    params: Joi.object<{ noteId: string }, true>({ noteId: uuidSchema }),
    handler: ({ caller: { userId }, params: { noteId } }) =>
      runUserTransaction(database, userId, async (transaction) => {
        const isFound = await eraseParentNote(transaction, userId, noteId);
        if (!isFound) throw new AppError('not_found', `The caller has no note with noteId=${noteId}`);
        await deleteNotifications(transaction, { userId, kind: 'parent_note', subjectId: noteId });
      }),
  });

  registerRoute(app, 'PUT /v1/parent-notes/mute', {
    access: YOUTH_ACCESS,
    body: Joi.object<{ isMuted: boolean }, true>({ isMuted: Joi.boolean() }),
    handler: ({ caller: { userId }, body: { isMuted } }) =>
      runUserTransaction(database, userId, async (transaction) => {
        if (!isMuted) return deleteNoteMute(transaction, userId);
        await insertNoteMute(transaction, userId);
        await deleteNotifications(transaction, { userId, kind: 'parent_note' });
      }),
  });

  registerRoute(app, 'GET /v1/parent-link', {
    access: YOUTH_ACCESS,
    handler: ({ caller }) => getParentLink(context, caller),
  });

  registerRoute(app, 'POST /v1/parent-link/contact', {
    access: YOUTH_ACCESS,
    handler: ({ caller }) => acceptContactOffer(context, caller),
  });

  registerRoute(app, 'POST /v1/parent-link/former-contact', {
    access: YOUTH_ACCESS,
    body: Joi.object<{ shouldKeep: boolean }, true>({ shouldKeep: Joi.boolean() }),
    handler: ({ caller, body }) => resolveFormerParentContact(context, caller, body.shouldKeep),
  });
}
