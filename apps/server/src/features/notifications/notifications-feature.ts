import { DAY_MS, NOTIFICATION_MAX_ITEM_COUNT, ROLES } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { runUserTransaction } from '../../database/user-transaction.ts';
import { registerRoute } from '../../http/routes.ts';
import { uuidSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { deleteNotificationsBefore, deleteNotificationsById, listNotifications } from './notification-repository.ts';

const RETENTION_MS = 90 * DAY_MS;

export function registerNotificationsFeature(app: FastifyInstance, { database, jobs, clock }: ServerContext): void {
  registerRoute(app, 'GET /v1/notifications', {
    access: { roles: ROLES },
    handler: async ({ caller: { userId } }) => ({
      items: await runUserTransaction(database, userId, (transaction) => listNotifications(transaction, userId)),
    }),
  });

  registerRoute(app, 'POST /v1/notifications/read', {
    access: { roles: ROLES },
    body: Joi.object<{ itemIds: string[] }, true>({
      itemIds: Joi.array().items(uuidSchema).min(1).max(NOTIFICATION_MAX_ITEM_COUNT),
    }),
    handler: ({ caller: { userId }, body }) =>
      runUserTransaction(database, userId, (transaction) => deleteNotificationsById(transaction, userId, body.itemIds)),
  });

  jobs.registerCronJob('delete-old-notifications', '23 2 * * *', () =>
    deleteNotificationsBefore(database, new Date(clock.getCurrentTime().getTime() - RETENTION_MS)),
  );
}
