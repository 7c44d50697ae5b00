import { CREDIT_GROUPS, LEGAL_PAGE_NAMES, type LegalPageName } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { getPageLanguage } from '../../pages/page-languages.ts';
import { registerPageRoute } from '../../pages/page-routes.ts';
import type { ServerContext } from '../../server-context.ts';

export function registerLegalFeature(app: FastifyInstance, context: ServerContext): void {
  registerPageRoute(app, context, 'GET /legal/:name', {
    access: 'public',
    params: Joi.object<{ name: LegalPageName }, true>({ name: Joi.string().valid(...LEGAL_PAGE_NAMES) }),
    handler({ params: { name }, request }) {
      const language = getPageLanguage(request);
      const t = context.translator.getFixedT(language, 'legal-notices');
      return {
        templatePath: 'features/legal/legal',
        language,
        title: t(`${name}.title`),
        data: {
          t,
          name,
          language,
          page: t(name, { returnObjects: true }),
          creditGroups: CREDIT_GROUPS,
          otherPageNames: LEGAL_PAGE_NAMES.filter((pageName) => pageName !== name),
        },
      };
    },
  });
}
