import type { RecordType } from '@wellness/domain';

type ChangeOrigin = 'local' | 'sync';

export interface ChangeNotifier {
  subscribe: (listener: (origin: ChangeOrigin) => void) => () => void;
  /** Increases with each change to a record of type, or to any record when type is omitted. */
  getChangeCount: (type?: RecordType) => number;
  markChanged: (type: RecordType) => void;
  /** Notifies the listeners once if write changed anything, also when it then threw. */
  runBatch: <Result>(origin: ChangeOrigin, write: () => Result) => Result;
}

export function createChangeNotifier(): ChangeNotifier {
  const listeners = new Set<(origin: ChangeOrigin) => void>();
  const changeCountByType = new Map<RecordType, number>();
  let totalChangeCount = 0;

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getChangeCount: (type) => (type === undefined ? totalChangeCount : (changeCountByType.get(type) ?? 0)),
    markChanged(type) {
      totalChangeCount += 1;
      changeCountByType.set(type, (changeCountByType.get(type) ?? 0) + 1);
    },
    runBatch(origin, write) {
      const initialChangeCount = totalChangeCount;
      try {
        return write();
      } finally {
        if (totalChangeCount !== initialChangeCount) listeners.forEach((listener) => listener(origin));
      }
    },
  };
}
