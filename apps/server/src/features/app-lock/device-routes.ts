import { ROLES, type SignedInDevice } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Executor } from '../../database/database.ts';
import { runUserTransaction } from '../../database/user-transaction.ts';
import type { Caller } from '../../http/route-access.ts';
import { registerRoute } from '../../http/routes.ts';
import { uuidSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';

const DEVICE_ACCESS = { roles: ROLES, states: ['active', 'pending_consent'] } as const;

export async function listDevices(
  executor: Executor,
  { userId, sessionId, dataKey }: Caller,
): Promise<SignedInDevice[]> {
  const rows = await executor
    .selectFrom('deviceSessions')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('refreshedAt', 'desc')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    name: dataKey.decryptText(row.id, row.encryptedDeviceName),
    signedInAt: row.createdAt.toISOString(),
    lastActiveAt: row.refreshedAt.toISOString(),
    isCurrent: row.id === sessionId,
  }));
}

async function signOutDevice(executor: Executor, userId: string, deviceId: string): Promise<void> {
  await executor.deleteFrom('deviceSessions').where('userId', '=', userId).where('id', '=', deviceId).execute();
}

export function registerDeviceRoutes(app: FastifyInstance, { database }: ServerContext): void {
  registerRoute(app, 'GET /v1/devices', {
    access: DEVICE_ACCESS,
    handler: async ({ caller }) => ({
      devices: await runUserTransaction(database, caller.userId, (transaction) => listDevices(transaction, caller)),
    }),
  });

  registerRoute(app, 'DELETE /v1/devices/:deviceId', {
    access: DEVICE_ACCESS,
    params: Joi.object<{ deviceId: string }, true>({ deviceId: uuidSchema }),
    handler: ({ caller: { userId }, params }) =>
      runUserTransaction(database, userId, (transaction) => signOutDevice(transaction, userId, params.deviceId)),
  });
}
