import { ROLES } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../http/routes.ts';
import type { ServerContext } from '../../server-context.ts';
import { listGrants } from './entitlements.ts';

export function registerPremiumFeature(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, 'GET /v1/entitlements', {
    access: { roles: ROLES },
    handler: async ({ caller }) => ({ grants: await listGrants(context.database, caller.userId), stores: [] }),
  });
}
