import type { Clock } from '@wellness/domain';
import { fromKysely, PgBoss, type ConstructorOptions, type JobWithMetadata, type QueueOptions } from 'pg-boss';
import type { Logger } from 'pino';
import type { Executor } from './database.ts';

const POOL_SIZE = 2;
/** Bounds how long the expired job of a crashed replica waits to be retried. */
const SUPERVISE_INTERVAL_SECONDS = 5;
const DEFAULT_POLLING_INTERVAL_SECONDS = 10;
const DEFAULT_JOB_OPTIONS: QueueOptions = { retryLimit: 8, retryDelay: 5, retryBackoff: true };

export interface JobQueue<Payload extends object> {
  name: string;
  /** Expiry, retry and retention of each job. */
  jobOptions?: QueueOptions;
  /** Jobs that one replica runs at a time. Defaults to 1. */
  concurrency?: number;
  /** Bounds the delay of a due job whose NOTIFY was missed. */
  pollingIntervalSeconds?: number;
  /** Never set. It ties the payload type of enqueueJob to that of the worker. */
  payloadType?: Payload;
}

/** A rejection schedules a retry, and a job can run twice after a crash, so a handler must be idempotent. */
type JobHandler<Payload> = (payload: Payload, attempt: { isLastAttempt: boolean }) => Promise<void>;

export interface Jobs {
  registerWorker<Payload extends object>(queue: JobQueue<Payload>, handleJob: JobHandler<Payload>): void;
  /** cronExpression is in UTC. One replica runs each occurrence. */
  registerCronJob(name: string, cronExpression: string, handleJob: () => Promise<void>): void;
  /** The job exists only if executor commits. payload is stored unencrypted, so it must hold ids only. */
  enqueueJob<Payload extends object>(
    executor: Executor,
    queue: JobQueue<Payload>,
    payload: NoInfer<Payload>,
    options?: { startAfter?: Date },
  ): Promise<void>;
  startWorkers(): Promise<void>;
  /** Waits for running jobs. */
  stopWorkers(): Promise<void>;
}

export function createPgBoss(databaseUrl: string, overrides: ConstructorOptions = {}): PgBoss {
  return new PgBoss({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    useListenNotify: true,
    superviseIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
    monitorIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
    ...overrides,
  });
}

export function createJobs(pgBoss: PgBoss, clock: Clock, logger: Logger): Jobs {
  const startupSteps: (() => Promise<unknown>)[] = [];
  pgBoss.on('error', (error) => logger.error({ err: error }, 'job queue error'));

  function registerWorker<Payload extends object>(queue: JobQueue<Payload>, handleJob: JobHandler<Payload>): void {
    const workOptions = {
      includeMetadata: true,
      burstWhenBatchFull: true,
      localConcurrency: queue.concurrency ?? 1,
      notifyPollingIntervalSeconds: queue.pollingIntervalSeconds ?? DEFAULT_POLLING_INTERVAL_SECONDS,
    } as const;

    async function runJob({ data, retryCount, retryLimit }: JobWithMetadata<Payload>): Promise<void> {
      await handleJob(data, { isLastAttempt: retryCount >= retryLimit }).catch((error: unknown) => {
        logger.error({ err: error, queue: queue.name, retryCount }, 'job failed');
        // pg-boss stores the thrown error in the job row, and the original can quote user data.
        throw new Error(`Job failed in queue=${queue.name}; see the server log`);
      });
    }

    startupSteps.push(
      () => pgBoss.createQueue(queue.name, { notify: true }),
      () =>
        pgBoss.work<Payload, void, typeof workOptions>(queue.name, workOptions, async (jobs) => {
          await Promise.all(jobs.map(runJob));
        }),
    );
  }

  return {
    registerWorker,

    registerCronJob(name, cronExpression, handleJob) {
      registerWorker({ name, pollingIntervalSeconds: 60 }, handleJob);
      startupSteps.push(() => pgBoss.schedule(name, cronExpression, {}, { ...DEFAULT_JOB_OPTIONS, missed: 'once' }));
    },

    async enqueueJob(executor, queue, payload, { startAfter = clock.getCurrentTime() } = {}) {
      const options = { ...DEFAULT_JOB_OPTIONS, ...queue.jobOptions, startAfter, db: fromKysely(executor) };
      await pgBoss.send(queue.name, payload, options);
    },

    async startWorkers() {
      await pgBoss.start();
      for (const runStep of startupSteps) await runStep();
    },

    stopWorkers: () => pgBoss.stop(),
  };
}
