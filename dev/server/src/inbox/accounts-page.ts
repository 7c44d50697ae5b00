import { decryptAccount, selectUsersWithDataKey } from '@wellness/server/src/features/account/account-repository.ts';
import { validateInput } from '@wellness/server/src/http/validation.ts';
import type { Entitlement } from '@wellness/server/src/ports/entitlements.ts';
import type { ServerContext } from '@wellness/server/src/server-context.ts';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { grantSampleEntitlement } from '../seed/sample-account.ts';
import { accountSelectorKeys, locateAccount, type AccountSelector, type InboxContext } from './inbox-context.ts';
import { sendInboxPage } from './send-inbox-page.ts';

const LISTED_ACCOUNT_COUNT_PER_REGION = 100;
const LABEL_BY_ENTITLEMENT: Record<Entitlement['name'], string> = {
  premium: 'Premium',
  shared_journals: 'Shared journals',
};

interface EntitlementChange extends AccountSelector {
  name: Entitlement['name'];
  operation: 'grant' | 'revoke';
}

export const entitlementNameSchema = Joi.string().valid(...Object.keys(LABEL_BY_ENTITLEMENT));

const entitlementChangeSchema = Joi.object<EntitlementChange, true>({
  ...accountSelectorKeys,
  name: entitlementNameSchema,
  operation: Joi.string().valid('grant', 'revoke'),
});

async function listAccounts({ database, contentCipher, clock }: ServerContext) {
  const rows = await selectUsersWithDataKey(database)
    .orderBy('users.createdAt', 'desc')
    .limit(LISTED_ACCOUNT_COUNT_PER_REGION)
    .execute();
  const grants = await database
    .selectFrom('entitlements')
    .select(['userId', 'name'])
    .where('expiresAt', '>', clock.getCurrentTime())
    .execute();
  return rows.map((row) => ({
    ...decryptAccount(row, contentCipher.unwrapDataKey(row)),
    entitlementNames: grants.filter((grant) => grant.userId === row.id).map((grant) => grant.name),
  }));
}

export function registerAccountsPage(app: FastifyInstance, inboxContext: InboxContext): void {
  app.get('/accounts', async (_request, reply) => {
    const servers = Object.values(inboxContext.serverByRegion);
    const accounts = (await Promise.all(servers.map(({ context }) => listAccounts(context)))).flat();
    return sendInboxPage(reply, 'accounts', { accounts, labelByEntitlement: LABEL_BY_ENTITLEMENT });
  });

  app.post('/accounts/entitlements', async (request, reply) => {
    const { name, operation, ...selector } = validateInput(entitlementChangeSchema, request.body);
    const { context, account } = await locateAccount(inboxContext, selector);
    if (operation === 'grant') {
      await grantSampleEntitlement(context, account.id, name);
    } else {
      // Expires the grants of every source, as a lapsed subscription or trial would.
      await context.database
        .updateTable('entitlements')
        .set({ expiresAt: context.clock.getCurrentTime() })
        .where('userId', '=', account.id)
        .where('name', '=', name)
        .execute();
    }
    return reply.redirect('/accounts', 303);
  });
}
