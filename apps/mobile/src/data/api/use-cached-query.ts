import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccountServices } from '../services-context';
import { defineValue } from '../values/value-store';

type CachedQueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'initialData' | 'select'> & {
  queryKey: readonly string[];
};

/** useQuery whose last data is kept in the account's encrypted storage, so it is available offline after a restart. */
export function useCachedQuery<Data>(options: CachedQueryOptions<Data>): UseQueryResult<Data> {
  const { accountValues } = useAccountServices();
  const storageKey = `cache/${options.queryKey.join('/')}`;
  const query = useQuery({
    ...options,
    initialData: () => accountValues.getValue(defineValue<Data | undefined>(storageKey, undefined)),
    initialDataUpdatedAt: 0,
  });

  useEffect(() => {
    if (query.data === undefined) return;
    try {
      accountValues.setValue(defineValue<Data | undefined>(storageKey, undefined), query.data);
    } catch {
      // A full disk must not hide data that the server just returned.
    }
  }, [accountValues, storageKey, query.data]);

  return query;
}
