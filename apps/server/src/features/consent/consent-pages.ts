import { LINK_ERROR_STATUS, type ConsentAnswer, type ErrorCode, type Language } from '@wellness/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Joi from 'joi';
import { prepareErrorReply } from '../../http/error-handler.ts';
import { languageSchema, typedInputSchema } from '../../http/schemas.ts';
import { getPageLanguage } from '../../pages/page-languages.ts';
import { createMessagePage, registerPageRoute, type Page } from '../../pages/page-routes.ts';
import type { ServerContext } from '../../server-context.ts';
import { displayNameSchema } from '../account/account-schemas.ts';
import { linkParamsSchema } from '../links/link-tokens.ts';
import { answerConsentRequest, previewConsentLink } from './consent-answer-service.ts';

interface AnswerForm extends Omit<ConsentAnswer, 'isAdultConfirmed'> {
  adultConfirmation?: string;
}

interface FormState extends Partial<AnswerForm> {
  errorCode?: ErrorCode;
  statusCode?: number;
}

const answerFormSchema = Joi.object<AnswerForm, true>({
  decision: Joi.string().valid('approved', 'declined'),
  adultConfirmation: Joi.string().valid('on').optional(),
  parentName: typedInputSchema.optional().default(''),
  language: languageSchema,
});

/** The button and footnote below the outcome of a request. */
function getNextStep(
  context: ServerContext,
  language: Language,
  { mayHaveParentPage }: { mayHaveParentPage: boolean },
) {
  const t = context.translator.getFixedT(language, 'consent-message');
  if (mayHaveParentPage) return { link: { label: t('parents:openPage'), path: `/parent?language=${language}` } };
  return {
    link: { label: t('approval.storage.link'), path: `/legal/privacy?language=${language}` },
    footnote: t('result.closePage'),
  };
}

/** The form of an open link, otherwise what happened to the link and what to do. */
async function createConsentPage(
  context: ServerContext,
  request: FastifyRequest,
  token: string,
  form: FormState,
): Promise<Page> {
  const preview = await previewConsentLink(context, token);
  const language = getPageLanguage(request, preview.language);
  const t = context.translator.getFixedT(language, 'consent-message');

  if (preview.errorCode !== null) {
    const isUsed = preview.errorCode === 'link_used';
    return createMessagePage({
      language,
      statusCode: LINK_ERROR_STATUS[preview.errorCode],
      title: t(`linkErrors.${preview.errorCode}.title`),
      body: t(`linkErrors.${preview.errorCode}.body`),
      illustration: isUsed ? 'illustration-mail' : 'empty-error',
      ...getNextStep(context, language, { mayHaveParentPage: isUsed }),
    });
  }

  // errorCode names only the first invalid field, and the form marks all of them.
  const isNameInvalid = form.decision === 'approved' && displayNameSchema.validate(form.parentName).error !== undefined;
  return {
    templatePath: 'features/consent/approval',
    language,
    statusCode: form.statusCode,
    title: t('request.title', { name: preview.childName }),
    data: { ...preview, t, language, form, isNameInvalid },
  };
}

export function registerConsentPages(app: FastifyInstance, context: ServerContext): void {
  registerPageRoute(app, context, 'GET /consent/:token', {
    access: 'public',
    params: linkParamsSchema,
    handler: ({ params, request }) => createConsentPage(context, request, params.token, {}),
  });

  registerPageRoute(app, context, 'POST /consent/:token', {
    access: 'public',
    params: linkParamsSchema,
    body: answerFormSchema,
    async handler({ params: { token }, body, request, reply }) {
      const { decision, language } = body;
      const answer = { ...body, isAdultConfirmed: body.adultConfirmation !== undefined };
      const t = context.translator.getFixedT(language, 'consent-message');
      try {
        const name = await answerConsentRequest(context, token, answer, 'email_link_in_browser');
        return createMessagePage({
          language,
          title: t(`result.${decision}.title`, { name }),
          body: t(`result.${decision}.body`, { name }),
          illustration: decision === 'approved' ? 'illustration-mail' : 'empty-permission',
          ...getNextStep(context, language, { mayHaveParentPage: decision === 'approved' }),
        });
      } catch (error) {
        const errorCode = prepareErrorReply(error, request, reply).code;
        return createConsentPage(context, request, token, { ...body, errorCode, statusCode: reply.statusCode });
      }
    },
  });
}
