import { randomUUID } from 'node:crypto';
import { fastify } from 'fastify';
import { afterAll, describe, expect, it } from 'vitest';
import { connectDatabase } from '../../src/database/connection.ts';
import { buildMetricsServer } from '../../src/metrics/metrics-server.ts';
import { advanceAlertQueue, createUserWithContact } from '../contacts/alert-fixtures.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
const app = fastify().get('/notes/:noteId', () => 'note');
const metricsServer = buildMetricsServer(app, server.context);
afterAll(server.close);

async function scrapeLines(target = metricsServer) {
  return (await target.inject('/metrics')).body.split('\n');
}

/** Each test has its own year, and so its own total. */
function createUserInYear(year: number) {
  server.clock.setTime(`${year}-06-01T00:00:00.000Z`);
  return createUserWithContact(server, { autoNotify: false });
}

describe('request metrics', () => {
  it('label a request with its route pattern', async () => {
    await app.inject(`/notes/${randomUUID()}`);
    expect(await scrapeLines()).toContain(
      'wellness_http_request_duration_seconds_count{route="GET /notes/:noteId",status="200"} 1',
    );
  });

  it('omit the path of an unmatched request', async () => {
    await app.inject('/secret-token');
    expect((await scrapeLines()).join()).not.toContain('secret-token');
  });

  it('are served while the database is unavailable', async () => {
    const databaseUrl = new URL(server.config.databaseUrl);
    databaseUrl.pathname += '_absent';
    const database = connectDatabase(databaseUrl.href, 1, server.context.logger);
    const target = buildMetricsServer(fastify(), { ...server.context, database });
    expect(await scrapeLines(target)).toContain('wellness_database_up 0');
  });
});

describe('alert queue age', () => {
  it('counts from the time at which the alert became due', async () => {
    await (await createUserWithContact(server)).sendReport();
    server.clock.advanceTime(42_000);
    expect(await scrapeLines()).toContain('wellness_alert_queue_age_seconds 12');
  });

  it('is 0 once every alert is sent', async () => {
    await (await createUserWithContact(server)).sendReport();
    await advanceAlertQueue(server, 42_000);
    expect(await scrapeLines()).toContain('wellness_alert_queue_age_seconds 0');
  });
});

describe('crisis referrals', () => {
  it('count the merged reports of one event once', async () => {
    const user = await createUserInYear(2030);
    const report = { id: randomUUID(), source: 'chat' };
    await user.sendReports([{ ...report, severity: 'low' }, report]);
    expect(await scrapeLines()).toContain('wellness_crisis_referrals{year="2030",jurisdiction="IN",source="chat"} 1');
  });

  it('outlive the account', async () => {
    const user = await createUserInYear(2031);
    await user.sendReport();
    await server.database.deleteFrom('users').where('id', '=', user.userId).execute();
    expect(await scrapeLines()).toContain('wellness_crisis_referrals{year="2031",jurisdiction="IN",source="other"} 1');
  });

  it('are compacted into one row with their total', async () => {
    await (await createUserInYear(2032)).sendReports([{}, {}, {}]);
    await server.runCronJob('compact-crisis-referrals');
    const rows = await server.database.selectFrom('crisisReferrals').selectAll().where('year', '=', 2032).execute();
    expect(rows).toEqual([{ year: 2032, jurisdiction: 'IN', source: 'other', referralCount: 3 }]);
  });
});
