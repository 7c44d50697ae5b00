import { DAY_MS } from '@wellness/domain';
import { validateInput } from '@wellness/server/src/http/validation.ts';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { accountSelectorKeys, locateAccount, type AccountSelector, type InboxContext } from './inbox-context.ts';

const backdatingSchema = Joi.object<AccountSelector & { dayCount: number }, true>({
  ...accountSelectorKeys,
  dayCount: Joi.number().min(0).max(365),
});

/** Lets a browser test skip the wait after one account's deletion or PIN reset request. */
export function registerDeletionTestRoutes(app: FastifyInstance, inboxContext: InboxContext): void {
  app.post('/api/accounts/backdating', async (request, reply) => {
    const { dayCount, ...selector } = validateInput(backdatingSchema, request.body);
    const { context, account } = await locateAccount(inboxContext, selector);
    const subtractDays = (time: string | null) =>
      time === null ? null : new Date(Date.parse(time) - dayCount * DAY_MS);
    await context.database
      .updateTable('users')
      .set({ deletedAt: subtractDays(account.deletedAt), pinResetAt: subtractDays(account.pinResetAt) })
      .where('id', '=', account.id)
      .execute();
    return reply.code(204).send();
  });
}
