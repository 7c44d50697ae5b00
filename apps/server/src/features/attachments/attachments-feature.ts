import { ATTACHMENT_MAX_BYTE_COUNT, ROLES } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { runUserTransaction } from '../../database/user-transaction.ts';
import { registerRawRoute, registerRoute } from '../../http/routes.ts';
import { uuidSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { collectUnreferencedAttachments } from './attachment-collection.ts';
import { listMissingAttachmentIds } from './attachment-repository.ts';
import { downloadAttachment, uploadAttachment } from './attachment-service.ts';

const BINARY_CONTENT_TYPE = 'application/octet-stream';

const paramsSchema = Joi.object<{ attachmentId: string }, true>({ attachmentId: uuidSchema });

export function registerAttachmentsFeature(app: FastifyInstance, context: ServerContext): void {
  app.addContentTypeParser(BINARY_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  registerRawRoute(app, 'PUT /v1/attachments/:attachmentId', {
    access: { roles: ROLES },
    bodyLimit: ATTACHMENT_MAX_BYTE_COUNT,
    params: paramsSchema,
    body: Joi.binary(),
    handler: ({ caller, params, body }) => uploadAttachment(context, caller, params.attachmentId, body),
  });

  registerRawRoute(app, 'GET /v1/attachments/:attachmentId', {
    // An account that awaits consent can export its data.
    access: { roles: ROLES, states: ['active', 'pending_consent'] },
    params: paramsSchema,
    query: Joi.object<{ authorId: string }, true>({ authorId: uuidSchema }),
    async handler({ caller, params, query, reply }) {
      const key = { userId: query.authorId, attachmentId: params.attachmentId };
      const bytes = await downloadAttachment(context, caller, key);
      return reply.type(BINARY_CONTENT_TYPE).send(bytes);
    },
  });

  registerRoute(app, 'GET /v1/attachments/missing', {
    access: { roles: ROLES },
    handler: ({ caller: { userId } }) =>
      runUserTransaction(context.database, userId, async (transaction) => ({
        attachmentIds: await listMissingAttachmentIds(transaction, userId),
      })),
  });

  context.jobs.registerCronJob('collect-attachments', '30 4 * * *', () => collectUnreferencedAttachments(context));
}
