import { DAY_MS, REGIONS, type Region } from '@wellness/domain';
import { formatAccessCode, insertAccessCode } from '@wellness/server/src/features/premium/access-code-repository.ts';
import { instantSchema } from '@wellness/server/src/http/schemas.ts';
import { validateInput } from '@wellness/server/src/http/validation.ts';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { SubscriptionChanges } from '../fakes/purchase-verifier.ts';
import { accountSelectorKeys, locateAccount, type AccountSelector, type InboxContext } from './inbox-context.ts';

const accessCodeSchema = Joi.object<{ region: Region; schoolName: string; seatCount: number; expiresAt: string }, true>(
  {
    region: Joi.string().valid(...REGIONS),
    schoolName: Joi.string(),
    seatCount: Joi.number().integer().min(1),
    expiresAt: instantSchema,
  },
);

const subscriptionChangesSchema = Joi.object<AccountSelector & SubscriptionChanges, true>({
  ...accountSelectorKeys,
  state: Joi.string().valid('active', 'pending', 'inactive').optional(),
  willRenew: Joi.boolean().optional(),
  isFamilyShared: Joi.boolean().optional(),
});

export function registerPremiumTestRoutes(app: FastifyInstance, inboxContext: InboxContext): void {
  // Unlike the admin command, this accepts an expiresAt in the past.
  app.post('/api/access-codes', async (request) => {
    const { region, expiresAt, ...details } = validateInput(accessCodeSchema, request.body);
    const { database } = inboxContext.serverByRegion[region].context;
    const { code } = await insertAccessCode(database, { ...details, expiresAt: new Date(expiresAt) });
    return { code: formatAccessCode(code) };
  });

  app.post('/api/trials/end', async (request, reply) => {
    const selector = validateInput(Joi.object<AccountSelector, true>(accountSelectorKeys), request.body);
    const { context, account } = await locateAccount(inboxContext, selector);
    await context.database
      .updateTable('entitlements')
      .set({ expiresAt: new Date(context.clock.getCurrentTime().getTime() - DAY_MS) })
      .where('userId', '=', account.id)
      .where('source', '=', 'trial')
      .execute();
    return reply.code(204).send();
  });

  app.post('/api/subscriptions/change', async (request, reply) => {
    const { email, region, ...changes } = validateInput(subscriptionChangesSchema, request.body);
    const { fakes, account } = await locateAccount(inboxContext, { email, region });
    fakes.purchaseVerifier.changeSubscriptions(account.id, changes);
    return reply.code(204).send();
  });
}
