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

function createPrivacyLink({ translator }: ServerContext, language: Language): { label: string; path: string } {
  const t = translator.getFixedT(language, 'consent-message');
  return { label: t('approval.storage.link'), path: `/legal/privacy?language=${language}` };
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
    const parentPageLink = { label: t('parents:openPage'), path: `/parent?language=${language}` };
    const privacyLink = createPrivacyLink(context, language);
    return createMessagePage({
      language,
      statusCode: LINK_ERROR_STATUS[preview.errorCode],
      title: t(`linkErrors.${preview.errorCode}.title`),
      body: t(`linkErrors.${preview.errorCode}.body`),
      illustration: isUsed ? 'illustration-mail' : 'empty-error',
      ...(isUsed ? { link: parentPageLink } : { link: privacyLink, footnote: t('result.closePage') }),
    });
  }

  // errorCode names only the first invalid field, and the form marks all of them.
  const isNameInvalid = form.decision === 'approved' && displayNameSchema.validate(form.parentName).error !== undefined;
  return {
    templatePath: 'features/consent/approval',
    language,
    statusCode: form.statusCode,
    hasLanguageLinks: true,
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
        const renewalLink = { label: t('parents:renewal.send'), path: `/parent?language=${language}` };
        return createMessagePage({
          language,
          title: t(`result.${decision}.title`, { name }),
          body: t(`result.${decision}.body`, { name }),
          illustration: decision === 'approved' ? 'illustration-mail' : 'empty-permission',
          link: decision === 'approved' ? renewalLink : createPrivacyLink(context, language),
          footnote: t('result.closePage'),
        });
      } catch (error) {
        const errorCode = prepareErrorReply(error, request, reply).code;
        return createConsentPage(context, request, token, { ...body, errorCode, statusCode: reply.statusCode });
      }
    },
  });
}
