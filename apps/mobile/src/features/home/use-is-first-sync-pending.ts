import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccountServices } from '../../data/services-context';
import { readCheckpoint } from '../../data/sync/sync-checkpoint';

/** On a slow connection, Home opens without the server's records after this time. */
const FIRST_SYNC_TIMEOUT_MS = 3000;

/** True while a phone that has never synced this account waits for its records. */
export function useIsFirstSyncPending(): boolean {
  const { storage, syncEngine } = useAccountServices();
  const [shouldWait, setShouldWait] = useState(() => readCheckpoint(storage).syncEpoch === null);
  const hasOutcome = useStore(syncEngine.activity, ({ hasSynced, errorCode }) => hasSynced || errorCode !== null);
  const isPending = shouldWait && !hasOutcome;

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setShouldWait(false), FIRST_SYNC_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPending]);

  return isPending;
}
