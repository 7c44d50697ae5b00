import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { AppError } from '../../app-error.ts';
import { typedInputSchema } from '../../http/schemas.ts';
import { registerPageRoute, type PageResult } from '../../pages/page-routes.ts';
import type { ServerContext } from '../../server-context.ts';
import { verifyPin } from '../app-lock/verify-pin.ts';
import { setChildConsent } from './children-service.ts';
import {
  childPageParamsSchema,
  getChildPagePaths,
  respondToParent,
  type ChildPageParams,
  type ParentPageVisitor,
} from './parent-page-access.ts';

const consentFormSchema = Joi.object<{ change: 'withdraw' | 'restore'; pin?: string }, true>({
  change: Joi.string().valid('withdraw', 'restore'),
  pin: typedInputSchema.optional(),
});

function createConfirmationPage(
  { translator }: ServerContext,
  params: ChildPageParams,
  { parent, children, language }: ParentPageVisitor,
  errorCode?: ErrorCode,
): PageResult {
  const paths = getChildPagePaths(params, language);
  const child = children.find(({ id }) => id === params.childId);
  if (!child) return { redirectPath: paths.overview };
  const t = translator.getFixedT(language, 'consent-message');
  const change = child.hasConsent ? 'withdraw' : 'restore';
  return {
    templatePath: 'features/parents/consent-change',
    language,
    title: t(`consentChange.${change}.title`),
    statusCode: errorCode && HTTP_STATUS_BY_ERROR_CODE[errorCode],
    hasLanguageLinks: true,
    data: { t, child, change, paths, errorCode, hasPin: parent.pinId !== null },
  };
}

export function registerConsentChangePages(app: FastifyInstance, context: ServerContext): void {
  registerPageRoute(app, context, 'GET /parent/:token/children/:childId/consent', {
    access: 'public',
    params: childPageParamsSchema,
    handler: ({ params, request }) =>
      respondToParent(context, request, params.token, (visitor) => createConfirmationPage(context, params, visitor)),
  });

  registerPageRoute(app, context, 'POST /parent/:token/children/:childId/consent', {
    access: 'public',
    params: childPageParamsSchema,
    body: consentFormSchema,
    handler: ({ params, body: { change, pin = null }, request }) =>
      respondToParent(context, request, params.token, async (visitor) => {
        const ids = { parentId: visitor.parent.id, childId: params.childId };
        try {
          await verifyPin(context, { userId: ids.parentId, pin, source: 'email_code' });
        } catch (error) {
          if (!(error instanceof AppError)) throw error;
          return createConfirmationPage(context, params, visitor, error.code);
        }
        await setChildConsent(context, ids, { hasConsent: change === 'restore', method: 'parent_page' });
        return { redirectPath: `${getChildPagePaths(params, visitor.language).overview}&outcome=${change}` };
      }),
  });
}
