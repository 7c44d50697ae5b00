import {
  CRISIS_CATEGORIES,
  CRISIS_EVENT_BATCH_MAX_COUNT,
  CRISIS_SEVERITIES,
  CRISIS_SOURCES,
  MINUTE_MS,
  ROLES,
  type CrisisReport,
  type CrisisReportBatch,
} from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { RateLimit } from '../../database/rate-limiter.ts';
import { runUserTransaction } from '../../database/user-transaction.ts';
import { registerRoute } from '../../http/routes.ts';
import { instantSchema, uuidSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { getAlertList } from '../contacts/alert-repository.ts';
import { listCrisisEvents } from './crisis-repository.ts';
import { recordCrisisEvent } from './crisis-service.ts';
import { compactReferrals } from './referral-repository.ts';

/** The window is short, so a refused batch is delayed by at most a minute. */
const BATCH_RATE_LIMIT: RateLimit = { name: 'crisis-event-batches', maxCount: 120, windowMs: MINUTE_MS };

const categorySchema = Joi.string().valid(...CRISIS_CATEGORIES);

const reportSchema = Joi.object<CrisisReport, true>({
  id: uuidSchema,
  source: Joi.string().valid(...CRISIS_SOURCES),
  primaryCategory: categorySchema,
  categories: Joi.array().max(CRISIS_CATEGORIES.length).items(categorySchema),
  severity: Joi.string().valid(...CRISIS_SEVERITIES),
  isOwnRisk: Joi.boolean(),
  canAlert: Joi.boolean(),
  createdAt: instantSchema,
});

const batchSchema = Joi.object<CrisisReportBatch, true>({
  reports: Joi.array().max(CRISIS_EVENT_BATCH_MAX_COUNT).items(reportSchema),
  sentAt: instantSchema,
});

/** Keeps the age that each report had on the phone's clock. */
function convertToServerTime({ reports, sentAt }: CrisisReportBatch, now: Date): CrisisReport[] {
  return reports.map((report) => {
    const ageMs = Math.max(0, Date.parse(sentAt) - Date.parse(report.createdAt));
    return { ...report, createdAt: new Date(Math.max(0, now.getTime() - ageMs)).toISOString() };
  });
}

export function registerCrisisFeature(app: FastifyInstance, context: ServerContext): void {
  const { database, clock, rateLimiter } = context;

  // Every role can write in a shared book, and that text is checked for its author.
  registerRoute(app, 'POST /v1/crisis-events', {
    access: { roles: ROLES },
    body: batchSchema,
    handler: ({ caller, body }) =>
      runUserTransaction(database, caller.userId, async (transaction) => {
        await rateLimiter.consumeQuota(transaction, BATCH_RATE_LIMIT, caller.userId);
        for (const report of convertToServerTime(body, clock.getCurrentTime())) {
          await recordCrisisEvent(context, transaction, caller, report);
        }
        return getAlertList(transaction, caller, clock.getCurrentTime());
      }),
  });

  registerRoute(app, 'GET /v1/crisis-events', {
    access: { roles: ROLES },
    handler: ({ caller }) =>
      runUserTransaction(database, caller.userId, async (transaction) => ({
        events: await listCrisisEvents(transaction, caller, { windowOpenAt: clock.getCurrentTime() }),
      })),
  });

  context.jobs.registerCronJob('compact-crisis-referrals', '11 3 * * *', () => compactReferrals(database));
}
