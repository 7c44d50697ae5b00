import type { FastifyInstance } from 'fastify';
import { ANY_ACCOUNT_ACCESS } from '../../http/route-access.ts';
import { registerRoute } from '../../http/routes.ts';
import type { ServerContext } from '../../server-context.ts';
import {
  codeRequestSchema,
  pinResetRequestSchema,
  pinSignInRequestSchema,
  refreshRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from './auth-schemas.ts';
import { sendSignInCode, signIn, signUp } from './auth-service.ts';
import { deleteExpiredDeviceSessions, endDeviceSession, refreshDeviceSession } from './device-sessions.ts';
import { deleteExpiredEmailCodes } from './email-codes.ts';
import { resetPinAtSignIn, signInWithPin } from './pin-sign-in.ts';

/** The countdown that the phone shows. The server enforces only the hourly limit. */
const RESEND_AFTER_SECONDS = 30;

export function registerAuthFeature(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, 'POST /v1/auth/code', {
    access: 'public',
    body: codeRequestSchema,
    async handler({ body, request }) {
      await sendSignInCode(context, body, request.ip);
      return { resendAfterSeconds: RESEND_AFTER_SECONDS };
    },
  });

  registerRoute(app, 'POST /v1/auth/sign-in', {
    access: 'public',
    body: signInRequestSchema,
    handler: ({ body, request }) => signIn(context, body, request.ip),
  });

  registerRoute(app, 'POST /v1/auth/pin', {
    access: 'public',
    body: pinSignInRequestSchema,
    handler: ({ body }) => signInWithPin(context, body),
  });

  registerRoute(app, 'POST /v1/auth/pin-reset', {
    access: 'public',
    body: pinResetRequestSchema,
    handler: ({ body }) => resetPinAtSignIn(context, body),
  });

  registerRoute(app, 'POST /v1/auth/sign-up', {
    access: 'public',
    body: signUpRequestSchema,
    handler: ({ body }) => signUp(context, body),
  });

  registerRoute(app, 'POST /v1/auth/refresh', {
    access: 'public',
    body: refreshRequestSchema,
    handler: ({ body }) => refreshDeviceSession(context, body.refreshToken),
  });

  registerRoute(app, 'POST /v1/auth/sign-out', {
    access: ANY_ACCOUNT_ACCESS,
    handler: ({ caller }) => endDeviceSession(context.database, caller.sessionId),
  });

  context.jobs.registerCronJob('delete-expired-credentials', '17 * * * *', async () => {
    await deleteExpiredEmailCodes(context);
    await deleteExpiredDeviceSessions(context);
  });
}
