import { randomUUID } from 'node:crypto';
import { ALERT_GUIDE_STEPS, getNameInitial, PARENT_NOTE_OPENINGS } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { uuidSchema } from '../../http/schemas.ts';
import { registerPageRoute } from '../../pages/page-routes.ts';
import type { ServerContext } from '../../server-context.ts';
import { linkParamsSchema } from '../links/link-tokens.ts';
import { NOTE_FORM_ID } from './note-page.ts';
import { getChildPagePaths, respondToParent } from './parent-page-access.ts';

const TEXT_KEY_BY_OUTCOME = {
  sent: 'note.sent',
  withdraw: 'consentChange.withdraw.done',
  restore: 'consentChange.restore.done',
};

/** Ignores other parameters, which mail clients append to links. */
const overviewQuerySchema = Joi.object<{ childId?: string; outcome?: keyof typeof TEXT_KEY_BY_OUTCOME }, true>({
  childId: uuidSchema.optional(),
  outcome: Joi.string()
    .valid(...Object.keys(TEXT_KEY_BY_OUTCOME))
    .optional(),
}).unknown();

/** The dashboard of a parent without the app. */
export function registerOverviewPage(app: FastifyInstance, context: ServerContext): void {
  registerPageRoute(app, context, 'GET /parent/:token', {
    access: 'public',
    params: linkParamsSchema,
    query: overviewQuerySchema,
    handler: ({ params: { token }, query, request }) =>
      respondToParent(context, request, token, ({ parent, children, language }) => {
        const t = context.translator.getFixedT(language, 'consent-message');
        const child = children.find(({ id }) => id === query.childId) ?? children[0];
        return {
          templatePath: 'features/parents/overview',
          language,
          title: t('dashboard.greeting', { name: parent.displayName }),
          languageFormId: child?.hasConsent ? NOTE_FORM_ID : undefined,
          data: {
            t,
            children,
            child,
            childInitial: child && getNameInitial(child.name),
            hasPin: parent.pinId !== null,
            outcomeText: query.outcome && t(TEXT_KEY_BY_OUTCOME[query.outcome]),
            paths: child && getChildPagePaths({ token, childId: child.id }, language),
            form: { id: randomUUID(), text: '', language },
            formId: NOTE_FORM_ID,
            openings: PARENT_NOTE_OPENINGS,
            guideSteps: ALERT_GUIDE_STEPS,
          },
        };
      }),
  });
}
