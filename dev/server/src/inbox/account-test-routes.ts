import { ACCOUNT_STATES, COUNTRY_CODES, getRegion, ROLES, US_SUBDIVISION_CODES } from '@wellness/domain';
import { createDeviceSession } from '@wellness/server/src/features/auth/device-sessions.ts';
import { requireEmail } from '@wellness/server/src/features/auth/email-codes.ts';
import { languageSchema, timeZoneSchema } from '@wellness/server/src/http/schemas.ts';
import { validateInput } from '@wellness/server/src/http/validation.ts';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { createSampleAccount, type SampleAccountOptions } from '../seed/sample-account.ts';
import { entitlementNameSchema } from './accounts-page.ts';
import { accountSelectorKeys, locateAccount, type AccountSelector, type InboxContext } from './inbox-context.ts';

const accountOptionsSchema = Joi.object<SampleAccountOptions>({
  email: Joi.string().custom(requireEmail),
  displayName: Joi.string(),
  role: Joi.valid(...ROLES),
  age: Joi.number().integer().min(0).max(120),
  state: Joi.valid(...ACCOUNT_STATES),
  countryCode: Joi.valid(...COUNTRY_CODES),
  subdivisionCode: Joi.valid(...US_SUBDIVISION_CODES, null),
  language: languageSchema,
  timeZone: timeZoneSchema,
  entitlements: Joi.array().items(entitlementNameSchema),
  hasHistory: Joi.boolean(),
})
  .prefs({ presence: 'optional' })
  .default({});

const accountSelectorSchema = Joi.object<AccountSelector, true>(accountSelectorKeys);

/** Lets a browser test start signed in, without going through sign-up. */
export function registerAccountTestRoutes(app: FastifyInstance, inboxContext: InboxContext): void {
  app.post('/api/accounts', async (request) => {
    const options = validateInput(accountOptionsSchema, request.body);
    const { context } = inboxContext.serverByRegion[getRegion(options.countryCode ?? 'IN')];
    return createDeviceSession(context, context.database, await createSampleAccount(context, options), 'Redmi Note 13');
  });

  app.post('/api/sessions', async (request) => {
    const { context, account } = await locateAccount(inboxContext, validateInput(accountSelectorSchema, request.body));
    return createDeviceSession(context, context.database, account, 'iPhone 13');
  });
}
