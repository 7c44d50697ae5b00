import type { RecordType } from '@wellness/domain';
import { useMemo, useSyncExternalStore } from 'react';
import { useAccountServices } from '../services-context';
import { createRecordQuery, type RecordQueryResult } from './record-query';
import type { RecordStore } from './record-store';

/** Calls read again when a record of types changes. Both arguments must keep their identity between renders. */
export function useRecordQuery<Data>(
  types: RecordType | readonly RecordType[],
  read: (recordStore: RecordStore) => Data,
): RecordQueryResult<Data> {
  const { recordStore } = useAccountServices();
  const query = useMemo(() => createRecordQuery(recordStore, [types].flat(), read), [recordStore, types, read]);
  return useSyncExternalStore(query.subscribe, query.getResult);
}
