import { PIN_RESET_DELAY_HOURS, ROLES, type ApiInput } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { ANY_ACCOUNT_ACCESS } from '../../http/route-access.ts';
import { registerRoute } from '../../http/routes.ts';
import { typedInputSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { sendCodeMail } from '../auth/code-mail.ts';
import { verifyEmailCode } from '../auth/email-codes.ts';
import { advancePinReset, cancelPinReset, replacePin } from './pin-service.ts';
import { pinConfirmationSchema, pinSchema, verifyPin } from './verify-pin.ts';

const CODE_PURPOSE = 'pin_reset';

export function registerPinRoutes(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, 'PUT /v1/pin', {
    access: { roles: ROLES, states: ['active', 'pending_consent'] },
    body: Joi.object<ApiInput<'PUT /v1/pin'>['body'], true>({ pin: pinSchema, newPin: pinSchema }),
    async handler({ caller: { userId }, body: { pin, newPin } }) {
      await verifyPin(context, { userId, pin, source: 'device_session' });
      return replacePin(context, userId, newPin);
    },
  });

  registerRoute(app, 'POST /v1/pin/verification', {
    access: ANY_ACCOUNT_ACCESS,
    body: pinConfirmationSchema,
    async handler({ caller: { userId, account }, body: { pin } }) {
      await verifyPin(context, { userId, pin, source: 'device_session' });
      return account;
    },
  });

  registerRoute(app, 'POST /v1/pin/reset-code', {
    access: ANY_ACCOUNT_ACCESS,
    handler({ caller, request }) {
      const { email, language } = caller.account;
      const t = context.translator.getFixedT(language, 'app-lock');
      return sendCodeMail(
        context,
        { email, purpose: CODE_PURPOSE, ipAddress: request.ip },
        {
          language,
          subject: t('codeMail.subject'),
          reason: t('codeMail.reason', { hourCount: PIN_RESET_DELAY_HOURS }),
        },
      );
    },
  });

  registerRoute(app, 'POST /v1/pin/reset', {
    access: ANY_ACCOUNT_ACCESS,
    body: Joi.object<{ code: string }, true>({ code: typedInputSchema }),
    async handler({ caller: { account }, body, request }) {
      await verifyEmailCode(context, { email: account.email, purpose: CODE_PURPOSE, ipAddress: request.ip }, body.code);
      return advancePinReset(context, account);
    },
  });

  registerRoute(app, 'DELETE /v1/pin/reset', {
    access: ANY_ACCOUNT_ACCESS,
    handler: ({ caller }) => cancelPinReset(context, caller.userId),
  });
}
