import type { RecordType, SingletonRecordType } from '@wellness/domain';
import { useCallback, useMemo } from 'react';
import type { RecordFilter } from './record-reader';
import type { RecordStore } from './record-store';
import { useRecordQuery } from './use-record-query';

/** Lets a caller pass the filter as an object literal. */
function useStableFilter({ range, bookId, state }: RecordFilter): RecordFilter {
  const from = range?.from;
  const to = range?.to;
  return useMemo(() => ({ range: from && to ? { from, to } : undefined, bookId, state }), [from, to, bookId, state]);
}

/** Reads every matching value, so a type with a long history needs filter.range. */
export function useRecords<Type extends RecordType>(type: Type, filter: RecordFilter = {}) {
  const stableFilter = useStableFilter(filter);
  const read = useCallback((store: RecordStore) => store.listRecords(type, stableFilter), [type, stableFilter]);
  return useRecordQuery(type, read);
}

/** Reads no value. types must be a module constant. */
export function useRecordKeys(types: readonly RecordType[], filter: RecordFilter = {}) {
  const stableFilter = useStableFilter(filter);
  const read = useCallback((store: RecordStore) => store.listKeys(types, stableFilter), [types, stableFilter]);
  return useRecordQuery(types, read);
}

/** data is null when id is null, unknown or a tombstone. */
export function useRecord<Type extends RecordType>(type: Type, id: string | null) {
  const read = useCallback((store: RecordStore) => (id === null ? null : store.getRecord(type, id)), [type, id]);
  return useRecordQuery(type, read);
}

export function useSingletonRecord<Type extends SingletonRecordType>(type: Type) {
  return useRecord(type, type);
}

export function useRevisions<Type extends RecordType>(type: Type, id: string) {
  const read = useCallback((store: RecordStore) => store.listRevisions(type, id), [type, id]);
  return useRecordQuery(type, read);
}
