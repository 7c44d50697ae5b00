import type { ConsentAnswer, ConsentRequestInput } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { registerRoute } from '../../http/routes.ts';
import { languageSchema, typedInputSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { linkParamsSchema } from '../links/link-tokens.ts';
import { answerConsentRequest, previewConsentLink } from './consent-answer-service.ts';
import { registerConsentPages } from './consent-pages.ts';
import { getConsentOverview, requestConsent } from './consent-request-service.ts';
import { endConsentOfAdults } from './consent-service.ts';

export function registerConsentFeature(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, 'GET /v1/consent', {
    // The waiting screen polls this route, and learns from it that the account has become active.
    access: { roles: ['youth'], states: ['pending_consent', 'active'] },
    handler: ({ caller }) => getConsentOverview(context, caller),
  });

  registerRoute(app, 'POST /v1/consent/requests', {
    access: { roles: ['youth'], states: ['pending_consent'] },
    body: Joi.object<ConsentRequestInput, true>({ parentEmail: typedInputSchema, language: languageSchema }),
    async handler({ caller, body }) {
      await requestConsent(context, caller, body);
      return getConsentOverview(context, caller);
    },
  });

  registerRoute(app, 'GET /v1/consent-links/:token', {
    access: 'public',
    params: linkParamsSchema,
    handler: ({ params }) => previewConsentLink(context, params.token),
  });

  registerRoute(app, 'POST /v1/consent-links/:token', {
    access: 'public',
    params: linkParamsSchema,
    body: Joi.object<ConsentAnswer, true>({
      decision: Joi.string().valid('approved', 'declined'),
      isAdultConfirmed: Joi.boolean(),
      parentName: typedInputSchema,
      language: languageSchema,
    }),
    async handler({ params, body }) {
      await answerConsentRequest(context, params.token, body, 'email_link_in_app');
    },
  });

  registerConsentPages(app, context);
  // Hourly, because the birthday begins at midnight in each user's time zone.
  context.jobs.registerCronJob('end-consent-of-adults', '35 * * * *', () => endConsentOfAdults(context));
}
