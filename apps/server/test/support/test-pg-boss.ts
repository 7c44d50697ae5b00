import type { Clock } from '@wellness/domain';
import { TestClock } from 'pg-boss';
import { createPgBoss } from '../../src/database/jobs.ts';

/** A real pg-boss whose timers never fire, so its workers take jobs only during runDueJobs. */
export function createTestPgBoss(databaseUrl: string, clock: Clock) {
  const jobClock = new TestClock(clock.getCurrentTime());
  const pgBoss = createPgBoss(databaseUrl, {
    clock: jobClock,
    max: 1,
    useListenNotify: false,
    supervise: false,
    schedule: false,
  });

  /** Runs the jobs and retries that are due at the time of clock, in one queue or in all. */
  async function runDueJobs(queue?: { name: string }) {
    await jobClock.setTime(clock.getCurrentTime());
    const { processed, failed } = await (queue ? pgBoss.drain(queue.name) : pgBoss.drain());
    return { processedCount: processed, failedCount: failed };
  }

  return { pgBoss, runDueJobs };
}
