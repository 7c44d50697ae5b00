import { CONTACT_MAX_COUNT, type AlertList } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { AppError } from '../../app-error.ts';
import { runUserTransaction } from '../../database/user-transaction.ts';
import type { Caller } from '../../http/route-access.ts';
import { registerRawRoute, registerRoute } from '../../http/routes.ts';
import { uuidSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { lockUser } from '../account/account-repository.ts';
import { listCrisisEvents } from '../crisis/crisis-repository.ts';
import { getStatusCallbackUrl, recordDeliveryStatus } from './alert-delivery.ts';
import { cancelUnrequestedAlerts, getAlertList } from './alert-repository.ts';
import { scheduleManualAlert, sendAlertNow, type SchedulingScope } from './alert-scheduling.ts';

export function registerAlertRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database, clock, jobs, smsSender } = context;

  // A read takes the lock too, so of two responses the one with the later serverTime has the newer alerts.
  function runAlertTransaction(
    caller: Caller,
    applyChange?: (scope: SchedulingScope) => Promise<void>,
  ): Promise<AlertList> {
    return runUserTransaction(database, caller.userId, async (transaction) => {
      await lockUser(transaction, caller.userId);
      const now = clock.getCurrentTime();
      await applyChange?.({ jobs, transaction, owner: caller, now });
      return getAlertList(transaction, caller, now);
    });
  }

  registerRoute(app, 'GET /v1/alerts', {
    access: { roles: ['youth'] },
    handler: ({ caller }) => runAlertTransaction(caller),
  });

  registerRoute(app, 'POST /v1/alerts', {
    access: { roles: ['youth'] },
    body: Joi.object<{ id: string; contactId: string }, true>({ id: uuidSchema, contactId: uuidSchema }),
    handler: ({ caller, body }) =>
      runAlertTransaction(caller, async (scope) => {
        const [latestEvent] = await listCrisisEvents(scope.transaction, caller, { windowOpenAt: scope.now });
        await scheduleManualAlert(scope, { ...body, eventId: latestEvent?.id ?? null });
      }),
  });

  registerRoute(app, 'POST /v1/alerts/send-now', {
    access: { roles: ['youth'] },
    body: Joi.object<{ alertIds: string[] }, true>({ alertIds: Joi.array().max(CONTACT_MAX_COUNT).items(uuidSchema) }),
    handler: ({ caller, body }) =>
      runAlertTransaction(caller, async (scope) => {
        for (const alertId of body.alertIds) await sendAlertNow(scope, alertId);
      }),
  });

  registerRoute(app, 'POST /v1/alerts/cancel', {
    access: { roles: ['youth'] },
    handler: ({ caller }) =>
      runAlertTransaction(caller, ({ transaction }) =>
        cancelUnrequestedAlerts(transaction, caller.userId, 'user_request'),
      ),
  });

  registerRawRoute(app, 'POST /v1/sms-status/:alertId', {
    access: 'public',
    params: Joi.object<{ alertId: string }, true>({ alertId: uuidSchema }),
    body: Joi.object<Record<string, string>>().pattern(Joi.string(), Joi.string().allow('')),
    async handler({ params: { alertId }, body, request }) {
      const url = getStatusCallbackUrl(context, alertId);
      const deliveryStatus = smsSender.verifyStatusCallback({ url, headers: request.headers, fields: body });
      if (deliveryStatus === null) throw new AppError('forbidden', 'The signature of the status callback is invalid');
      await recordDeliveryStatus(context, alertId, deliveryStatus);
    },
  });
}
