import { PUSH_MAX_RECORD_COUNT, ROLES, type SyncCursor } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { registerRoute } from '../../http/routes.ts';
import { uuidSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { pullRecords } from './pull-service.ts';
import { pushRecords } from './push-service.ts';
import { expireTrash } from './trash-expiry.ts';

/** Holds one formatted entry of the maximum length in any script. */
const PUSH_BODY_LIMIT_BYTES = 4 * 1024 * 1024;
const CURSOR_MAX_SCOPE_COUNT = 1000;

const pushSchema = Joi.object<{ records: unknown[] }>({ records: Joi.array().max(PUSH_MAX_RECORD_COUNT) });

const pullSchema = Joi.object<{ cursor: SyncCursor }>({
  cursor: Joi.object().max(CURSOR_MAX_SCOPE_COUNT).pattern(uuidSchema, Joi.number().integer().min(0)),
});

export function registerSyncFeature(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, 'POST /v1/sync/push', {
    access: { roles: ROLES },
    bodyLimit: PUSH_BODY_LIMIT_BYTES,
    body: pushSchema,
    handler({ caller, body, request }) {
      // A chunked request has no Content-Length.
      const byteCount = Number(request.headers['content-length'] ?? Buffer.byteLength(JSON.stringify(body)));
      return pushRecords(context, caller, { records: body.records, byteCount });
    },
  });

  registerRoute(app, 'POST /v1/sync/pull', {
    access: { roles: ROLES },
    body: pullSchema,
    handler: ({ caller, body }) => pullRecords(context, caller, body.cursor),
  });

  context.jobs.registerCronJob('expire-trash', '23 2 * * *', () => expireTrash(context));
}
