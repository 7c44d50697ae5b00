import { PassThrough } from 'node:stream';
import {
  CHAT_MESSAGE_MAX_GRAPHEME_COUNT,
  CHAT_REPORT_REASONS,
  type ChatMessageInput,
  type ChatReportReason,
} from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { runUserTransaction } from '../../database/user-transaction.ts';
import { registerRawRoute, registerRoute } from '../../http/routes.ts';
import { createTextSchema, uuidSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { acceptMessage, answerMessage } from './chat-pipeline.ts';
import { getHistoryPage, reportReply } from './history-service.ts';
import { deleteMessages } from './message-repository.ts';

const CHAT_ACCESS = { roles: ['youth'] } as const;

const messageSchema = Joi.object<ChatMessageInput, true>({
  id: uuidSchema,
  text: createTextSchema(CHAT_MESSAGE_MAX_GRAPHEME_COUNT).pattern(/\S/),
  isNearOwnExam: Joi.boolean().optional().default(false),
});

export function registerChatFeature(app: FastifyInstance, context: ServerContext): void {
  const { database } = context;

  registerRawRoute(app, 'POST /v1/chat/messages', {
    access: CHAT_ACCESS,
    body: messageSchema,
    async handler({ caller, body, request, reply }) {
      const acceptedMessage = await acceptMessage(context, caller, body);
      const stream = new PassThrough();
      void answerMessage(context, caller, acceptedMessage, (event) => stream.write(`${JSON.stringify(event)}\n`))
        // The status is already sent. The phone treats a stream that ends without a reply as a failed reply.
        .catch((error: unknown) => request.log.error({ err: error }, 'chat reply failed'))
        .finally(() => stream.end());
      // Without this header, nginx buffers the sentences until the response ends.
      return reply.type('application/x-ndjson').header('x-accel-buffering', 'no').send(stream);
    },
  });

  registerRoute(app, 'GET /v1/chat/messages', {
    access: CHAT_ACCESS,
    query: Joi.object<{ beforeId?: string }, true>({ beforeId: uuidSchema.optional() }),
    handler: ({ caller, query }) =>
      runUserTransaction(database, caller.userId, (transaction) =>
        getHistoryPage(context, transaction, caller, query.beforeId),
      ),
  });

  registerRoute(app, 'DELETE /v1/chat/messages', {
    access: CHAT_ACCESS,
    handler: ({ caller }) =>
      runUserTransaction(database, caller.userId, (transaction) => deleteMessages(transaction, caller.userId)),
  });

  registerRoute(app, 'PUT /v1/chat/messages/:messageId/report', {
    access: CHAT_ACCESS,
    params: Joi.object<{ messageId: string }, true>({ messageId: uuidSchema }),
    body: Joi.object<{ reason: ChatReportReason }, true>({ reason: Joi.string().valid(...CHAT_REPORT_REASONS) }),
    handler: ({ caller, params, body }) =>
      runUserTransaction(database, caller.userId, (transaction) =>
        reportReply(context, transaction, caller, { ...params, ...body }),
      ),
  });
}
