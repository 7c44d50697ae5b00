import type { RecordType } from '@wellness/domain';
import type { RecordStore } from './record-store';

/** A failed read has no data, so a screen cannot mistake it for an empty history. */
export type RecordQueryResult<Data> = { retry: () => void } & (
  { isError: false; data: Data } | { isError: true; data: undefined }
);

interface RecordQuery<Data> {
  subscribe: (listener: () => void) => () => void;
  getResult: () => RecordQueryResult<Data>;
}

/** Caches the result of read until a record of one of types changes, or retry is called. It takes one subscriber. */
export function createRecordQuery<Data>(
  recordStore: RecordStore,
  types: readonly RecordType[],
  read: (recordStore: RecordStore) => Data,
): RecordQuery<Data> {
  let cache: { changeCount: number; result: RecordQueryResult<Data> } | null = null;
  let notifySubscriber: (() => void) | null = null;

  function retryRead(): void {
    cache = null;
    notifySubscriber?.();
  }

  function readResult(): RecordQueryResult<Data> {
    try {
      return { isError: false, data: read(recordStore), retry: retryRead };
    } catch {
      return { isError: true, data: undefined, retry: retryRead };
    }
  }

  return {
    subscribe(listener) {
      notifySubscriber = listener;
      return recordStore.subscribe(listener);
    },
    getResult() {
      const changeCount = types.reduce((sum, type) => sum + recordStore.getChangeCount(type), 0);
      if (cache?.changeCount !== changeCount) cache = { changeCount, result: readResult() };
      return cache.result;
    },
  };
}
