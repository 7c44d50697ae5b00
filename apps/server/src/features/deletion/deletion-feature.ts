import { DELETION_MODES, type DeletionRequest } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { ANY_ACCOUNT_ACCESS } from '../../http/route-access.ts';
import { registerRoute } from '../../http/routes.ts';
import type { ServerContext } from '../../server-context.ts';
import { pinConfirmationSchema, pinSchema } from '../app-lock/verify-pin.ts';
import { registerDeletionPages } from './deletion-pages.ts';
import { deleteAccount, restoreAccount } from './deletion-service.ts';
import { runPurgeJob } from './purge-job.ts';

export function registerDeletionFeature(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, 'POST /v1/account/deletion', {
    access: ANY_ACCOUNT_ACCESS,
    body: Joi.object<DeletionRequest, true>({ pin: pinSchema, mode: Joi.string().valid(...DELETION_MODES) }),
    handler: ({ caller: { userId }, body: { pin, mode } }) =>
      deleteAccount(context, { userId, pin, source: 'device_session' }, mode),
  });

  registerRoute(app, 'POST /v1/account/restoration', {
    access: ANY_ACCOUNT_ACCESS,
    body: pinConfirmationSchema,
    handler: ({ caller: { userId }, body: { pin } }) =>
      restoreAccount(context, { userId, pin, source: 'device_session' }),
  });

  registerDeletionPages(app, context);
  context.jobs.registerCronJob('purge-accounts', '47 * * * *', () => runPurgeJob(context));
}
