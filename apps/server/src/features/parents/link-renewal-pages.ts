import { LINK_ERROR_STATUS, parseEmail, type Language, type LinkErrorCode } from '@wellness/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Joi from 'joi';
import { languageSchema, typedInputSchema } from '../../http/schemas.ts';
import { getPageLanguage } from '../../pages/page-languages.ts';
import { createMessagePage, registerPageRoute, type Page } from '../../pages/page-routes.ts';
import type { ServerContext } from '../../server-context.ts';
import { loadAccount } from '../account/account-repository.ts';
import { linkParamsSchema } from '../links/link-tokens.ts';
import { requestParentPageLink, resolveParentPageLink } from './parent-page-links.ts';

const TEMPLATE_PATH = 'features/parents/link-renewal';

export function getParentPagePath(token: string): string {
  return `/parent/${encodeURIComponent(token)}`;
}

/** Says why a link does not work. An expired link is renewed with one button, any other by e-mail address. */
export function createUnusableLinkPage(
  { translator }: ServerContext,
  request: FastifyRequest,
  token: string,
  { errorCode, link }: { errorCode: LinkErrorCode; link?: { language: Language } },
): Page {
  const language = getPageLanguage(request, link?.language);
  const t = translator.getFixedT(language, 'parents');
  const renewalPath =
    errorCode === 'link_expired' ? `${getParentPagePath(token)}/renewal?language=${language}` : undefined;
  return {
    templatePath: TEMPLATE_PATH,
    language,
    statusCode: LINK_ERROR_STATUS[errorCode],
    title: t(`linkErrors.${errorCode}.title`),
    data: {
      t,
      language,
      body: t(`linkErrors.${errorCode}.body`),
      renewalPath,
      hasEmailForm: errorCode === 'link_invalid',
    },
  };
}

export function registerLinkRenewalPages(app: FastifyInstance, context: ServerContext): void {
  function createEmailFormPage(language: Language, invalidEmail?: string): Page {
    const t = context.translator.getFixedT(language, 'parents');
    const data = { t, language, body: t('renewal.introduction'), hasEmailForm: true, invalidEmail };
    return { templatePath: TEMPLATE_PATH, language, title: t('title'), data, hasLanguageLinks: true };
  }

  function createSentPage(language: Language, { isEmailTyped }: { isEmailTyped: boolean }): Page {
    const t = context.translator.getFixedT(language, 'parents');
    const nextStep = isEmailTyped
      ? { link: { label: t('renewal.changeEmail'), path: `/parent?language=${language}` } }
      : { footnote: t('consent-message:result.closePage') };
    return createMessagePage({ language, title: t('renewal.sentTitle'), body: t('renewal.sentBody'), ...nextStep });
  }

  registerPageRoute(app, context, 'GET /parent', {
    access: 'public',
    handler: ({ request }) => createEmailFormPage(getPageLanguage(request)),
  });

  registerPageRoute(app, context, 'POST /parent', {
    access: 'public',
    body: Joi.object<{ email: string; language: Language }, true>({
      email: typedInputSchema,
      language: languageSchema,
    }),
    async handler({ body, request }) {
      const email = parseEmail(body.email);
      if (email === null) return { ...createEmailFormPage(body.language, body.email), statusCode: 400 };
      await requestParentPageLink(context, email, request.ip);
      return createSentPage(body.language, { isEmailTyped: true });
    },
  });

  registerPageRoute(app, context, 'POST /parent/:token/renewal', {
    access: 'public',
    params: linkParamsSchema,
    async handler({ params: { token }, request }) {
      const { link } = await resolveParentPageLink(context, token);
      if (!link) return { redirectPath: getParentPagePath(token) };
      const { account } = await loadAccount(context, context.database, link.parentId);
      await requestParentPageLink(context, account.email, request.ip);
      return createSentPage(getPageLanguage(request, account.language), { isEmailTyped: false });
    },
  });
}
