import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { runUserTransaction } from '../../database/user-transaction.ts';
import { registerRoute } from '../../http/routes.ts';
import { uuidSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { linkParamsSchema } from '../links/link-tokens.ts';
import { registerNotePages } from './note-pages.ts';
import { listSupporterNotes } from './supporter-note-repository.ts';
import {
  approveSupporterNote,
  discardSupporterNote,
  getSupporterNote,
  previewNoteLink,
  submitSupporterNote,
} from './supporter-note-service.ts';

const noteParamsSchema = Joi.object<{ noteId: string }, true>({ noteId: uuidSchema });

export function registerSupportersFeature(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, 'GET /v1/note-links/:token', {
    access: 'public',
    params: linkParamsSchema,
    handler: ({ params }) => previewNoteLink(context, params.token),
  });

  registerRoute(app, 'POST /v1/note-links/:token', {
    access: 'public',
    params: linkParamsSchema,
    body: Joi.object<{ text: string }, true>({ text: Joi.string().allow('') }),
    handler: ({ params, body }) => submitSupporterNote(context, params.token, body.text),
  });

  registerRoute(app, 'GET /v1/supporter-notes', {
    access: { roles: ['youth'] },
    async handler({ caller }) {
      const notes = await runUserTransaction(context.database, caller.userId, (transaction) =>
        listSupporterNotes(transaction, caller),
      );
      return { notes: notes.map(({ id, authorName, createdAt }) => ({ id, authorName, createdAt })) };
    },
  });

  registerRoute(app, 'GET /v1/supporter-notes/:noteId', {
    access: { roles: ['youth'] },
    params: noteParamsSchema,
    handler: ({ caller, params }) => getSupporterNote(context, caller, params.noteId),
  });

  registerRoute(app, 'POST /v1/supporter-notes/:noteId/approval', {
    access: { roles: ['youth'] },
    params: noteParamsSchema,
    handler: ({ caller, params }) => approveSupporterNote(context, caller, params.noteId),
  });

  registerRoute(app, 'DELETE /v1/supporter-notes/:noteId', {
    access: { roles: ['youth'] },
    params: noteParamsSchema,
    handler: ({ caller, params }) => discardSupporterNote(context, caller.userId, params.noteId),
  });

  registerNotePages(app, context);
}
