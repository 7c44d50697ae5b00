import type { GeneratedAffirmation, Language } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Executor } from '../../database/database.ts';
import { registerRoute } from '../../http/routes.ts';
import { languageSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { registerAffirmationJobs } from './affirmation-jobs.ts';

async function listAffirmations(executor: Executor, language: Language): Promise<GeneratedAffirmation[]> {
  const rows = await executor
    .selectFrom('affirmations')
    .select(['date', 'category', 'text'])
    .where('language', '=', language)
    .execute();
  return rows.map((row) => ({ ...row, id: `${row.category}.${row.date}.${language}`, isAiGenerated: true }));
}

export function registerAffirmationsFeature(app: FastifyInstance, context: ServerContext): void {
  registerAffirmationJobs(context);

  registerRoute(app, 'GET /v1/affirmations', {
    access: { roles: ['youth'] },
    query: Joi.object<{ language: Language }, true>({ language: languageSchema }),
    handler: async ({ query }) => ({ affirmations: await listAffirmations(context.database, query.language) }),
  });
}
