import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { connectDatabase } from '../../src/database/connection.ts';
import { createJobs } from '../../src/database/jobs.ts';
import { runUserTransaction } from '../../src/database/user-transaction.ts';
import { createLogger } from '../../src/logger.ts';
import { FakeClock } from '../support/fake-clock.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { createTestPgBoss } from '../support/test-pg-boss.ts';

const QUEUE = { name: 'example', jobOptions: { retryLimit: 1, retryDelay: 10, retryBackoff: false } };

const { databaseUrl, drop } = await createTestDatabase();
const logger = createLogger('silent');
const database = connectDatabase(databaseUrl, 2, logger);
const clock = new FakeClock('2020-03-01T00:00:00.000Z');
const { pgBoss, runDueJobs } = createTestPgBoss(databaseUrl, clock);
const jobs = createJobs(pgBoss, clock, logger);
const handleJob = vi.fn(async () => {});
jobs.registerWorker(QUEUE, handleJob);
await jobs.startWorkers();
await runDueJobs();

beforeEach(async () => {
  handleJob.mockReset();
  await pgBoss.deleteAllJobs(QUEUE.name);
});

afterAll(async () => {
  await jobs.stopWorkers();
  await database.destroy();
  await drop();
});

describe('jobs', () => {
  it('runs a job that a user transaction enqueued', async () => {
    await runUserTransaction(database, randomUUID(), (transaction) => jobs.enqueueJob(transaction, QUEUE, { id: 'a' }));
    await runDueJobs();
    expect(handleJob.mock.calls).toEqual([[{ id: 'a' }, { isLastAttempt: false }]]);
  });

  it('runs no job of a transaction that rolled back', async () => {
    const transaction = await database.startTransaction().execute();
    await jobs.enqueueJob(transaction, QUEUE, {});
    await transaction.rollback().execute();
    expect(await runDueJobs()).toMatchObject({ processedCount: 0 });
  });

  it.each([
    [29_000, 0],
    [30_000, 1],
  ])('after %i ms, has run a job with a 30 s delay %i times', async (elapsedMs, processedCount) => {
    await jobs.enqueueJob(database, QUEUE, {}, { startAfter: new Date(clock.getCurrentTime().getTime() + 30_000) });
    clock.advanceTime(elapsedMs);
    expect(await runDueJobs()).toMatchObject({ processedCount });
  });

  it('marks the final retry as the last attempt', async () => {
    handleJob.mockRejectedValueOnce(new Error('provider unavailable'));
    await jobs.enqueueJob(database, QUEUE, {});
    await runDueJobs();
    clock.advanceTime(10_000);
    await runDueJobs();
    expect(handleJob).toHaveBeenLastCalledWith({}, { isLastAttempt: true });
  });

  it('does not store the error message of a handler', async () => {
    handleJob.mockRejectedValueOnce(new Error('cannot reach +919876543210'));
    await jobs.enqueueJob(database, QUEUE, {});
    await runDueJobs();
    const { rows } = await sql`select output from pgboss.job where output is not null`.execute(database);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain('9876543210');
  });
});
