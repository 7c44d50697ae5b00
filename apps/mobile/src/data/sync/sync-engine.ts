import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../ports/key-value-storage';
import type { ApiClient } from '../api/api-client';
import { ApiError, type ApiErrorCode } from '../api/api-error';
import type { RecordStore } from '../records/record-store';
import { syncRecords } from './record-sync';
import { getRetryDelayMs } from './retry-delay';
import { createSerialRunner } from './serial-runner';
import type { SyncStep } from './sync-step';

/** Writes that follow each other within this time share a push. */
const WRITE_DELAY_MS = 500;

export interface SyncActivity {
  isSyncing: boolean;
  /** Why the last sync failed, or null. 'device_error' is a failure on the phone, such as unreadable storage. */
  errorCode: ApiErrorCode | 'device_error' | null;
  /** True once a sync has succeeded since the engine was created. */
  hasSynced: boolean;
}

export interface SyncEngine {
  /** Syncs now, after each local write or read of a malformed value, and with backoff after a failure. */
  start(): void;
  /** No response that arrives afterwards is written to the record store. */
  stop(): void;
  /** Resolves after a sync that started after the call. It never rejects: activity holds the outcome. */
  syncNow(): Promise<void>;
  /** Pending and rejected records, and everything that the steps have queued. */
  countUnsynced(): number;
  activity: Omit<StoreApi<SyncActivity>, 'setState'>;
}

interface Dependencies {
  recordStore: RecordStore;
  storage: KeyValueStorage;
  apiClient: Pick<ApiClient, 'request'>;
  stepsBeforeRecords: readonly SyncStep[];
  stepsAfterRecords: readonly SyncStep[];
}

/** Runs every task, in order, then throws the first failure. */
async function runAll(tasks: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const task of tasks) await task().catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

export function createSyncEngine(dependencies: Dependencies): SyncEngine {
  const { recordStore, storage, apiClient, stepsBeforeRecords, stepsAfterRecords } = dependencies;
  const activity = createStore<SyncActivity>(() => ({ isSyncing: false, errorCode: null, hasSynced: false }));
  let lifecycle: 'created' | 'started' | 'stopped' = 'created';
  let unsubscribeCallbacks: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRetryUrgent = false;
  let activeSyncCount = 0;

  function throwIfStopped(): void {
    if (lifecycle === 'stopped') throw new Error('The sync engine is stopped');
  }

  function createStage(steps: readonly Pick<SyncStep, 'run'>[]): () => Promise<void> {
    const tasks = steps.map((step) => async () => {
      throwIfStopped();
      await step.run();
    });
    return createSerialRunner(() => runAll(tasks));
  }

  // Each stage has its own queue, so a new crisis event never waits for a long import or an upload.
  const runStepsBefore = createStage(stepsBeforeRecords);
  const context = { replica: recordStore.replica, repair: recordStore.repair, storage, apiClient, throwIfStopped };
  const runRecordSync = createStage([{ run: () => syncRecords(context) }]);
  const runStepsAfter = createStage(stepsAfterRecords);

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (lifecycle === 'started') timer = setTimeout(() => void syncNow(), delayMs);
  }

  async function syncNow(): Promise<void> {
    clearTimeout(timer);
    activeSyncCount += 1;
    activity.setState({ isSyncing: true });

    const errors: unknown[] = [];
    await runStepsBefore().catch((error: unknown) => errors.push(error));
    isRetryUrgent = errors.length > 0;
    // Scheduled before the records are sent, which can take minutes.
    if (isRetryUrgent) scheduleRetry();
    try {
      await runRecordSync();
      await runStepsAfter();
    } catch (error) {
      if (errors.length === 0) scheduleRetry();
      errors.push(error);
    }

    activeSyncCount -= 1;
    reportOutcome(errors);
  }

  function scheduleRetry(): void {
    failureCount += 1;
    scheduleSync(getRetryDelayMs({ failureCount, isUrgent: isRetryUrgent, jitter: Math.random() }));
  }

  function reportOutcome(errors: unknown[]): void {
    const isSyncing = activeSyncCount > 0;
    if (errors.length === 0) {
      failureCount = 0;
      activity.setState({ isSyncing, errorCode: null, hasSynced: true });
    } else {
      activity.setState({ isSyncing, errorCode: errors[0] instanceof ApiError ? errors[0].code : 'device_error' });
    }
  }

  return {
    activity,
    syncNow,
    start() {
      if (lifecycle === 'started') return;
      lifecycle = 'started';
      unsubscribeCallbacks = [
        recordStore.subscribe((origin) => {
          if (origin === 'local') scheduleSync(WRITE_DELAY_MS);
        }),
        recordStore.subscribeToMalformedValues(() => scheduleSync(WRITE_DELAY_MS)),
      ];
      void syncNow();
    },
    stop() {
      lifecycle = 'stopped';
      unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
      clearTimeout(timer);
    },
    countUnsynced() {
      const recordCount = recordStore.countRecords('pending') + recordStore.countRecords('rejected');
      return [...stepsBeforeRecords, ...stepsAfterRecords].reduce(
        (sum, step) => sum + step.countPending(),
        recordCount,
      );
    },
  };
}
