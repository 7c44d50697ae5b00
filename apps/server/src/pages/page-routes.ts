import { APP_NAME, type Language } from '@wellness/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { prepareErrorReply } from '../http/error-handler.ts';
import { registerRawRoute, type RawRouteOptions } from '../http/routes.ts';
import { renderTemplate } from '../render-template.ts';
import type { ServerContext } from '../server-context.ts';
import type { Translator } from '../translator.ts';
import { getPageLanguage, listLanguageLinks } from './page-languages.ts';

export interface Page {
  /** Relative to the server's source directory, without the .eta extension. */
  templatePath: string;
  language: Language;
  title: string;
  /** The template reads these fields, and title, from `it`. */
  data: object;
  statusCode?: number;
  /** The language menu submits this form with a selectedLanguage field, so that its typed text is kept. */
  languageFormId?: string;
  /** Keeps the language menu's links after a POST. The same URL must serve the form for GET. */
  hasLanguageLinks?: boolean;
}

export type PageResult = Page | { redirectPath: string };

interface MessagePageOptions extends Pick<Page, 'language' | 'title' | 'statusCode'> {
  body: string;
  link?: { label: string; path: string };
  /** For a page that needs no further action. With it, link is a text link instead of a button. */
  footnote?: string;
  /** The default depends on statusCode. */
  illustration?: 'empty-error' | 'empty-permission' | 'illustration-mail';
}

/** A page with an illustration, a title and one paragraph: a confirmation, or with an error status a refusal. */
export function createMessagePage({
  body,
  link,
  footnote,
  statusCode = 200,
  illustration = statusCode >= 400 ? 'empty-error' : 'illustration-mail',
  ...page
}: MessagePageOptions): Page {
  return { ...page, statusCode, templatePath: 'pages/message', data: { body, link, footnote, illustration } };
}

function sendPage(
  translator: Translator,
  reply: FastifyReply,
  { templatePath, language, title, data, statusCode = 200, languageFormId, hasLanguageLinks = false }: Page,
): FastifyReply {
  const contentHtml = renderTemplate(templatePath, { title, ...data });
  const t = translator.getFixedT(language, 'common');
  // After a POST, a link would discard the submitted form.
  const hasLanguageMenu = reply.request.method !== 'POST' || languageFormId !== undefined || hasLanguageLinks;
  const languageLinks = hasLanguageMenu ? listLanguageLinks(reply.request) : [];
  const html = renderTemplate('pages/layout', {
    t,
    language,
    languageLinks,
    languageFormId,
    title,
    contentHtml,
    appName: APP_NAME,
  });
  return reply.code(statusCode).type('text/html; charset=utf-8').send(html);
}

function getErrorTextKey(statusCode: number): string {
  if (statusCode >= 500) return 'errorPage.unavailable';
  return statusCode === 429 ? 'errorPage.rateLimited' : 'errorPage.invalid';
}

/** Registers a public HTML route. An error becomes a page too, where other routes send JSON. */
export function registerPageRoute<Params = undefined, Query = undefined, Body = undefined>(
  app: FastifyInstance,
  { translator }: Pick<ServerContext, 'translator'>,
  route: `${'GET' | 'POST'} /${string}`,
  options: RawRouteOptions<'public', Params, Query, Body, PageResult | Promise<PageResult>>,
): void {
  registerRawRoute<'public', Params, Query, Body>(app, route, {
    ...options,
    async handler(input) {
      const result = await options.handler(input);
      return 'redirectPath' in result
        ? input.reply.redirect(result.redirectPath, 303)
        : sendPage(translator, input.reply, result);
    },
    errorHandler(error, request, reply) {
      prepareErrorReply(error, request, reply);
      const { statusCode } = reply;
      const language = getPageLanguage(request);
      const t = translator.getFixedT(language, 'common');
      const textKey = getErrorTextKey(statusCode);
      sendPage(
        translator,
        reply,
        createMessagePage({ language, statusCode, title: t(`${textKey}.title`), body: t(`${textKey}.body`) }),
      );
    },
  });
}
