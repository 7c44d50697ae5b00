import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ApiError } from '../../../src/data/api/api-error';
import { getRetryDelayMs } from '../../../src/data/sync/retry-delay';
import { createSyncEngine } from '../../../src/data/sync/sync-engine';
import { ObservedStorage, openStore, saveEntry } from '../records/record-fixtures';

/** The API accepts everything unless onRequest throws. test/sync runs the engine against the real server. */
function createEngine({ onRequest = () => {}, onStepBefore = () => {} } = {}) {
  const calls = [];
  const batchSizes = [];
  const storage = new ObservedStorage();
  const recordStore = openStore(storage);
  const createStep = (name, onRun = () => {}) => ({
    countPending: () => 1,
    async run() {
      calls.push(name);
      onRun();
    },
  });
  async function handleRequest(_route, { body }) {
    calls.push(body.records ? 'push' : 'pull');
    await onRequest(body);
    if (!body.records) return { syncEpoch: 'epoch', records: [], removedRecords: [], cursor: {}, hasMore: false };
    batchSizes.push(body.records.length);
    return { syncEpoch: 'epoch', results: body.records.map(() => ({ status: 'accepted' })), cursorAdvances: [] };
  }
  const engine = createSyncEngine({
    recordStore,
    storage,
    apiClient: { request: handleRequest },
    stepsBeforeRecords: [createStep('before', onStepBefore)],
    stepsAfterRecords: [createStep('after')],
  });
  return { engine, recordStore, storage, calls, batchSizes };
}

function createFailure(code) {
  return () => {
    throw new ApiError(code, code);
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('order', () => {
  it('runs the steps around the records', async () => {
    const { engine, recordStore, calls } = createEngine();
    saveEntry(recordStore, 'text');
    await engine.syncNow();
    expect(calls).toEqual(['before', 'push', 'pull', 'after']);
  });

  it('sends the records although a step before them failed', async () => {
    const { engine, recordStore } = createEngine({ onStepBefore: createFailure('internal_error') });
    saveEntry(recordStore, 'text');
    await engine.syncNow();
    expect(recordStore.countRecords('synced')).toBe(1);
  });

  it('runs a step before the records while an earlier request is unanswered', async () => {
    const { engine, calls } = createEngine({ onRequest: () => new Promise(() => {}) });
    void engine.syncNow();
    await vi.advanceTimersByTimeAsync(0);
    void engine.syncNow();
    await vi.advanceTimersByTimeAsync(0);
    expect(calls).toEqual(['before', 'pull', 'before']);
  });

  it('keeps the records queued while consent is required', async () => {
    const { engine, recordStore } = createEngine({ onRequest: createFailure('consent_required') });
    saveEntry(recordStore, 'text');
    await engine.syncNow();
    expect(recordStore.countRecords('pending')).toBe(1);
  });
});

describe('batches', () => {
  it('sends at most 100 records in a request', async () => {
    const { engine, recordStore, batchSizes } = createEngine();
    for (let index = 0; index < 250; index += 1) saveEntry(recordStore, 'text');
    await engine.syncNow();
    expect(batchSizes).toEqual([100, 100, 50]);
  });

  it('sends long entries in smaller batches', async () => {
    const { engine, recordStore, batchSizes } = createEngine();
    for (let index = 0; index < 5; index += 1) saveEntry(recordStore, 'a'.repeat(60_000));
    await engine.syncNow();
    expect(batchSizes).toEqual([3, 2]);
  });

  it('rejects only the record that makes a request too large', async () => {
    const onRequest = (body) => JSON.stringify(body).includes('oversized') && createFailure('request_too_large')();
    const { engine, recordStore } = createEngine({ onRequest });
    const ids = ['a', 'oversized', 'c'].map((text) => saveEntry(recordStore, text).id);
    await engine.syncNow();
    expect(ids.map((id) => recordStore.findKey(id).syncStatus)).toEqual(['synced', 'rejected', 'synced']);
  });

  it('sends the records that follow an unreadable one', async () => {
    const { engine, recordStore, storage } = createEngine();
    saveEntry(recordStore, 'unreadable');
    storage.setString(storage.writtenKeys.at(-1), '{');
    const { id } = saveEntry(recordStore, 'readable');
    await engine.syncNow();
    expect(recordStore.findKey(id).syncStatus).toBe('synced');
  });
});

describe('scheduling', () => {
  it('syncs after a local write', async () => {
    const { engine, recordStore } = createEngine();
    engine.start();
    await vi.advanceTimersByTimeAsync(0);
    saveEntry(recordStore, 'text');
    await vi.advanceTimersByTimeAsync(500);
    expect(recordStore.countRecords('synced')).toBe(1);
  });

  it('retries after a failure', async () => {
    const onRequest = vi.fn().mockImplementationOnce(createFailure('network_unavailable'));
    const { engine } = createEngine({ onRequest });
    engine.start();
    await vi.advanceTimersByTimeAsync(2000);
    expect(engine.activity.getState()).toEqual({ isSyncing: false, errorCode: null, hasSynced: true });
  });

  it('writes nothing when a response arrives after stop', async () => {
    const { engine, recordStore, storage } = createEngine({ onRequest: () => engine.stop() });
    saveEntry(recordStore, 'text');
    storage.resetCounts();
    await engine.syncNow();
    expect(storage.writtenKeys).toEqual([]);
  });

  it("counts the steps' queues as unsynced", () => {
    const { engine, recordStore } = createEngine();
    saveEntry(recordStore, 'text');
    expect(engine.countUnsynced()).toBe(3);
  });

  it.each([
    [{ failureCount: 1, isUrgent: false, jitter: 0 }, 1000],
    [{ failureCount: 1, isUrgent: false, jitter: 1 }, 2000],
    [{ failureCount: 4, isUrgent: false, jitter: 1 }, 16_000],
    [{ failureCount: 2000, isUrgent: false, jitter: 1 }, 300_000],
    [{ failureCount: 2000, isUrgent: true, jitter: 1 }, 15_000],
  ])('delays the retry for %o by %i ms', (state, expectedMs) => {
    expect(getRetryDelayMs(state)).toBe(expectedMs);
  });
});
