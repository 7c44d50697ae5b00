import { ADULT_AGE } from '@wellness/domain';
import { endConsentOfAdults } from '@wellness/server/src/features/consent/consent-service.ts';
import { validateInput } from '@wellness/server/src/http/validation.ts';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { linkSampleFamily } from '../seed/parents.ts';
import { accountSelectorKeys, locateAccount, type AccountSelector, type InboxContext } from './inbox-context.ts';

const PAST_TIME = new Date(0);

const accountSchema = Joi.object<AccountSelector, true>(accountSelectorKeys);
const familySchema = Joi.object<{ parentEmail: string; childEmail: string }, true>({
  parentEmail: Joi.string(),
  childEmail: Joi.string(),
});

/** Gives a browser test the states that take e-mails, days or years to reach. */
export function registerParentsTestRoutes(app: FastifyInstance, inboxContext: InboxContext): void {
  app.post('/api/families', async (request, reply) => {
    const { parentEmail, childEmail } = validateInput(familySchema, request.body);
    const { context, account: child } = await locateAccount(inboxContext, { email: childEmail });
    const { account: parent } = await locateAccount(inboxContext, { email: parentEmail, region: child.region });
    await linkSampleFamily(context, { parent, child });
    return reply.code(204).send();
  });

  // Expires a child's consent request, or a parent's links to their page.
  app.post('/api/families/expire-links', async (request, reply) => {
    const { context, account } = await locateAccount(inboxContext, validateInput(accountSchema, request.body));
    const { database } = context;
    const linkIds = database.selectFrom('consentLinks').select('id').where('childId', '=', account.id);
    await database.updateTable('consentLinks').set({ requestedAt: PAST_TIME }).where('id', 'in', linkIds).execute();
    await database.updateTable('consentTokens').set({ expiresAt: PAST_TIME }).where('linkId', 'in', linkIds).execute();
    await database
      .updateTable('parentPageTokens')
      .set({ expiresAt: PAST_TIME })
      .where('parentId', '=', account.id)
      .execute();
    return reply.code(204).send();
  });

  app.post('/api/families/turn-adult', async (request, reply) => {
    const { context, account } = await locateAccount(inboxContext, validateInput(accountSchema, request.body));
    const birthYear = context.clock.getCurrentTime().getUTCFullYear() - ADULT_AGE - 1;
    await context.database.updateTable('users').set({ birthYear }).where('id', '=', account.id).execute();
    await endConsentOfAdults(context);
    return reply.code(204).send();
  });
}
