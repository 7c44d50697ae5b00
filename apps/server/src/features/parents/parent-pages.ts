import { randomUUID } from 'node:crypto';
import {
  ALERT_GUIDE_STEPS,
  appendNoteOpening,
  PARENT_NOTE_OPENINGS,
  type Account,
  type Language,
  type LinkedChild,
  type ParentNoteInput,
} from '@wellness/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Joi from 'joi';
import { prepareErrorReply } from '../../http/error-handler.ts';
import { languageSchema, uuidSchema } from '../../http/schemas.ts';
import { registerPageRoute, type Page, type PageResult } from '../../pages/page-routes.ts';
import type { ServerContext } from '../../server-context.ts';
import { loadAccount } from '../account/account-repository.ts';
import { linkParamsSchema, requireUsableLink } from '../links/link-tokens.ts';
import { listChildren, setChildConsent } from './children-service.ts';
import { createUnusableLinkPage, getParentPagePath } from './link-renewal-pages.ts';
import { sendParentNote } from './parent-note-service.ts';
import { resolveParentPageLink } from './parent-page-links.ts';

const TEXT_KEY_BY_OUTCOME = {
  sent: 'note.sent',
  withdraw: 'consentChange.withdraw.done',
  restore: 'consentChange.restore.done',
};

interface ChildParams {
  token: string;
  childId: string;
}

interface NoteForm extends ParentNoteInput {
  language: Language;
  /** Set by a suggestion's button, which adds its text and sends nothing. */
  opening?: string;
}

const childParamsSchema = Joi.object<ChildParams, true>({ token: Joi.string(), childId: uuidSchema });

const overviewQuerySchema = Joi.object<{ childId?: string; outcome?: keyof typeof TEXT_KEY_BY_OUTCOME }, true>({
  childId: uuidSchema.optional(),
  outcome: Joi.string()
    .valid(...Object.keys(TEXT_KEY_BY_OUTCOME))
    .optional(),
}).unknown();

const noteFormSchema = Joi.object<NoteForm, true>({
  id: uuidSchema,
  text: Joi.string().allow(''),
  language: languageSchema,
  opening: Joi.string()
    .valid(...PARENT_NOTE_OPENINGS)
    .optional(),
});

function getChildPaths({ token, childId }: ChildParams): Record<'overview' | 'note' | 'consent', string> {
  const pagePath = getParentPagePath(token);
  return {
    overview: `${pagePath}?childId=${childId}`,
    note: `${pagePath}/children/${childId}/note`,
    consent: `${pagePath}/children/${childId}/consent`,
  };
}

/** The pages of a parent without the app. The token in the path is their only credential, so they use no cookie. */
export function registerParentPages(app: FastifyInstance, context: ServerContext): void {
  const getTranslation = (language: Language) => context.translator.getFixedT(language, 'consent-message');

  async function respondToParent(
    request: FastifyRequest,
    token: string,
    createResult: (parent: Account, children: LinkedChild[]) => PageResult | Promise<PageResult>,
  ): Promise<PageResult> {
    const resolution = await resolveParentPageLink(context, token);
    if (resolution.errorCode !== null) return createUnusableLinkPage(context, request, token, resolution);
    const parent = await loadAccount(context, context.database, resolution.link.parentId);
    return createResult(parent.account, await listChildren(context, parent));
  }

  /** Reads nothing from the database, so it returns the typed text after any failure. */
  function createNotePage(params: ChildParams, form: NoteForm, errorText?: string): Page {
    const t = getTranslation(form.language);
    const data = { t, form, errorText, paths: getChildPaths(params), openings: PARENT_NOTE_OPENINGS };
    return { templatePath: 'features/parents/note', language: form.language, title: t('note.title'), data };
  }

  registerPageRoute(app, context, 'GET /parent/:token', {
    access: 'public',
    params: linkParamsSchema,
    query: overviewQuerySchema,
    handler: ({ params: { token }, query, request }) =>
      respondToParent(request, token, ({ displayName, language }, children) => {
        const t = getTranslation(language);
        const child = children.find(({ id }) => id === query.childId) ?? children[0];
        return {
          templatePath: 'features/parents/overview',
          language,
          title: t('dashboard.greeting', { name: displayName }),
          data: {
            t,
            children,
            child,
            outcomeText: query.outcome && t(TEXT_KEY_BY_OUTCOME[query.outcome]),
            paths: child && getChildPaths({ token, childId: child.id }),
            form: { id: randomUUID(), text: '', language },
            openings: PARENT_NOTE_OPENINGS,
            guideSteps: ALERT_GUIDE_STEPS,
          },
        };
      }),
  });

  registerPageRoute(app, context, 'POST /parent/:token/children/:childId/note', {
    access: 'public',
    params: childParamsSchema,
    body: noteFormSchema,
    async handler({ params, body: form, request, reply }) {
      const t = getTranslation(form.language);
      if (form.opening !== undefined) {
        const text = appendNoteOpening(form.text, t(`note.openings.${form.opening}.text`));
        return createNotePage(params, { ...form, text });
      }
      try {
        const { parentId } = requireUsableLink(await resolveParentPageLink(context, params.token));
        const { account } = await loadAccount(context, context.database, parentId);
        await sendParentNote(context, account, params.childId, form);
        return { redirectPath: `${getChildPaths(params).overview}&outcome=sent` };
      } catch (error) {
        const { code } = prepareErrorReply(error, request, reply);
        const errorKey = code === 'rate_limited' ? 'note.dailyLimit' : `errors.${code}`;
        const errorText = t([errorKey, `parents:linkErrors.${code}.title`, 'parents:submissionFailed']);
        return { ...createNotePage(params, form, errorText), statusCode: reply.statusCode };
      }
    },
  });

  registerPageRoute(app, context, 'GET /parent/:token/children/:childId/consent', {
    access: 'public',
    params: childParamsSchema,
    handler: ({ params, request }) =>
      respondToParent(request, params.token, ({ language }, children) => {
        const paths = getChildPaths(params);
        const child = children.find(({ id }) => id === params.childId);
        if (!child) return { redirectPath: paths.overview };
        const t = getTranslation(language);
        const change = child.hasConsent ? 'withdraw' : 'restore';
        const title = t(`consentChange.${change}.title`);
        return { templatePath: 'features/parents/consent-change', language, title, data: { t, child, change, paths } };
      }),
  });

  registerPageRoute(app, context, 'POST /parent/:token/children/:childId/consent', {
    access: 'public',
    params: childParamsSchema,
    body: Joi.object<{ change: 'withdraw' | 'restore' }, true>({ change: Joi.string().valid('withdraw', 'restore') }),
    handler: ({ params, body: { change }, request }) =>
      respondToParent(request, params.token, async (parent) => {
        const ids = { parentId: parent.id, childId: params.childId };
        await setChildConsent(context, ids, { hasConsent: change === 'restore', method: 'parent_page' });
        return { redirectPath: `${getChildPaths(params).overview}&outcome=${change}` };
      }),
  });
}
