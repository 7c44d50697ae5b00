import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useAccountServices } from '../../data/services-context';
import { findIndexedFile, isFileUnsynced } from './file-index';

/** 'unconfirmed': another device added a file, and the server has not confirmed that it holds it. */
type FileSyncStatus = 'pending' | 'unconfirmed' | 'synced';

/** The server knows the attachments of synced records only, so it is not asked until isRecordSynced. */
export function useFileSyncStatus(attachments: readonly { id: string }[], isRecordSynced: boolean): FileSyncStatus {
  const { accountValues, apiClient } = useAccountServices();
  const ids = attachments.map(({ id }) => id);
  const hasUnsyncedFile = useSyncExternalStore(accountValues.subscribe, () =>
    ids.some((id) => isFileUnsynced(findIndexedFile(accountValues, id))),
  );
  const remoteFileCount = useSyncExternalStore(
    accountValues.subscribe,
    () => ids.filter((id) => findIndexedFile(accountValues, id) === null).length,
  );
  const { data: areAllFilesStored } = useQuery({
    // A download changes remoteFileCount, which repeats the request for the remaining files.
    queryKey: ['attachments-stored', ids, remoteFileCount],
    async queryFn() {
      const { attachmentIds: missingIds } = await apiClient.request('GET /v1/attachments/missing');
      return !ids.some((id) => missingIds.includes(id));
    },
    enabled: isRecordSynced && !hasUnsyncedFile && remoteFileCount > 0,
  });

  if (hasUnsyncedFile) return 'pending';
  return remoteFileCount === 0 || areAllFilesStored ? 'synced' : 'unconfirmed';
}
