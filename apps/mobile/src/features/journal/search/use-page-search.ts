import { useCallback, useEffect, useState } from 'react';
import type { RecordKey } from '../../../data/records/record-key';
import { useAccountServices } from '../../../data/services-context';
import { useRecordTitle } from '../use-record-title';
import { buildSearchIndex, findMatchingKeys, type SearchCriteria } from './search-index';

/** Returns the result of the latest task that has finished. A new task aborts the running one. */
function useTaskResult<Result>(task: (signal: AbortSignal) => Promise<Result | null>): Result | null {
  const [result, setResult] = useState<Result | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    task(controller.signal).then(setResult, (error: unknown) => {
      if (!controller.signal.aborted) throw error;
    });
    return () => controller.abort();
  }, [task]);
  return result;
}

/**
 * keys and criteria must keep their identity between renders. No value is read until isEnabled. The query cache is
 * not used, so that the search terms and the index leave memory with the screen.
 */
export function usePageSearch(keys: readonly RecordKey[], criteria: SearchCriteria | null, isEnabled: boolean) {
  const { recordStore } = useAccountServices();
  const getRecordTitle = useRecordTitle();

  const buildIndex = useCallback(
    async (signal: AbortSignal) =>
      isEnabled ? await buildSearchIndex({ store: recordStore, keys, getRecordTitle }, signal) : null,
    [isEnabled, recordStore, keys, getRecordTitle],
  );
  const index = useTaskResult(buildIndex);

  const findMatches = useCallback(
    async (signal: AbortSignal) => {
      if (index === null || criteria === null) return null;
      return {
        criteria,
        keys: await findMatchingKeys(index, criteria, signal),
        unreadableCount: index.unreadableCount,
      };
    },
    [index, criteria],
  );
  return useTaskResult(findMatches);
}
