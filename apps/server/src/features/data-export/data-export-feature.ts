import { EXPORT_SECTIONS, HOUR_MS, ROLES, type ApiInput } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { AppError } from '../../app-error.ts';
import { registerRoute } from '../../http/routes.ts';
import type { ServerContext } from '../../server-context.ts';
import type { TokenKind } from '../../token-signer.ts';
import { pinConfirmationSchema, verifyPin } from '../app-lock/verify-pin.ts';
import { SECTION_DEFINITIONS } from './export-sections.ts';

const EXPORT_ACCESS = { roles: ROLES, states: ['active', 'pending_consent'] } as const;
const EXPORT_TOKEN: TokenKind<{ sessionId: string }> = { audience: 'data-export', lifetimeMs: HOUR_MS };
const EXPORT_LIMIT = { name: 'data-export', maxCount: 20, windowMs: HOUR_MS };

const pageRequestSchema = Joi.object<ApiInput<'POST /v1/exports/pages'>['body'], true>({
  exportToken: Joi.string().max(1000),
  section: Joi.string().valid(...EXPORT_SECTIONS),
  cursor: Joi.string().max(200).allow(null),
});

export function registerDataExportFeature(app: FastifyInstance, context: ServerContext): void {
  const { database, rateLimiter, tokenSigner } = context;

  registerRoute(app, 'POST /v1/exports', {
    access: EXPORT_ACCESS,
    body: pinConfirmationSchema,
    async handler({ caller: { userId, sessionId }, body: { pin } }) {
      await verifyPin(context, { userId, pin, source: 'device_session' });
      await rateLimiter.consumeQuota(database, EXPORT_LIMIT, userId);
      return { exportToken: await tokenSigner.signToken(EXPORT_TOKEN, { sessionId }) };
    },
  });

  registerRoute(app, 'POST /v1/exports/pages', {
    access: EXPORT_ACCESS,
    body: pageRequestSchema,
    async handler({ caller, body: { exportToken, section, cursor } }) {
      const claims = await tokenSigner.verifyToken(EXPORT_TOKEN, exportToken);
      if (claims?.sessionId !== caller.sessionId) {
        throw new AppError('export_expired', 'exportToken is invalid, expired or from another device session');
      }
      return SECTION_DEFINITIONS[section].readPage(context, caller, cursor);
    },
  });
}
