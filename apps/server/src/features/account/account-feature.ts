import { ROLES } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import { runUserTransaction } from '../../database/user-transaction.ts';
import { ANY_ACCOUNT_ACCESS } from '../../http/route-access.ts';
import { registerRoute } from '../../http/routes.ts';
import type { ServerContext } from '../../server-context.ts';
import { updateAccount } from './account-repository.ts';
import { accountChangesSchema } from './account-schemas.ts';

export function registerAccountFeature(app: FastifyInstance, { database }: ServerContext): void {
  registerRoute(app, 'GET /v1/account', {
    access: ANY_ACCOUNT_ACCESS,
    handler: ({ caller }) => caller.account,
  });

  registerRoute(app, 'PATCH /v1/account', {
    access: { roles: ROLES },
    body: accountChangesSchema,
    handler: ({ caller, body }) =>
      runUserTransaction(database, caller.userId, (transaction) => updateAccount(transaction, caller, body)),
  });
}
