import type { Preference } from '@wellness/domain';
import { useCallback } from 'react';
import { useAccountServices } from '../services-context';
import type { RecordStore } from './record-store';
import { useRecordQuery } from './use-record-query';

/** preference must be a module constant. After a failed read, value is the default and setValue throws. */
export function usePreference<Value>(preference: Preference<Value>) {
  const { recordStore } = useAccountServices();
  const read = useCallback((store: RecordStore) => store.getPreference(preference), [preference]);
  const result = useRecordQuery('preference', read);
  const setValue = useCallback(
    (value: Value) => recordStore.setPreference(preference, value),
    [recordStore, preference],
  );
  const value = result.isError ? preference.defaultValue : result.data;
  return { value, setValue, isError: result.isError, retry: result.retry };
}
