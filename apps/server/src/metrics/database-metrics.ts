import { SECOND_MS } from '@wellness/domain';
import { sql } from 'kysely';
import { Gauge, Registry } from 'prom-client';
import type { Executor } from '../database/database.ts';
import { listReferralTotals } from '../features/crisis/referral-repository.ts';

async function getAlertQueueAgeSeconds(executor: Executor, now: Date): Promise<number> {
  const { dueAt } = await executor
    .selectFrom('contactAlerts')
    .select(({ fn }) => fn.min<Date | null>('dueAt').as('dueAt'))
    .where('status', '=', 'scheduled')
    .where('dueAt', '<=', now)
    .executeTakeFirstOrThrow();
  return dueAt === null ? 0 : (now.getTime() - dueAt.getTime()) / SECOND_MS;
}

async function listJobCounts(executor: Executor): Promise<{ queue: string; state: string; jobCount: number }[]> {
  const { rows } = await sql<{ queue: string; state: string; jobCount: number }>`
    select name as queue, state, count(*) as job_count from pgboss.job where state <> 'completed' group by name, state
  `.execute(executor);
  return rows;
}

/** These describe the whole region, so every replica reports the same values. */
export async function collectDatabaseMetrics(executor: Executor, now: Date): Promise<Registry> {
  const registry = new Registry();

  new Gauge({
    name: 'wellness_alert_queue_age_seconds',
    help: 'Time since the oldest unsent contact alert became due; 0 when none is due',
    registers: [registry],
  }).set(await getAlertQueueAgeSeconds(executor, now));

  const jobGauge = new Gauge({
    name: 'wellness_jobs',
    help: 'Jobs that have not completed',
    labelNames: ['queue', 'state'],
    registers: [registry],
  });
  for (const { jobCount, ...labels } of await listJobCounts(executor)) jobGauge.set(labels, jobCount);

  const referralGauge = new Gauge({
    name: 'wellness_crisis_referrals',
    help: 'Crisis events for which the app showed help, by UTC year',
    labelNames: ['year', 'jurisdiction', 'source'],
    registers: [registry],
  });
  for (const { referralCount, ...labels } of await listReferralTotals(executor)) {
    referralGauge.set(labels, referralCount);
  }
  return registry;
}
