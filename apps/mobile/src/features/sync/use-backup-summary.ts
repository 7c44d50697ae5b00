import { RECORD_TYPES } from '@wellness/domain';
import { useCallback, useEffect } from 'react';
import type { RecordSyncStatus } from '../../data/records/record-key';
import type { RecordStore } from '../../data/records/record-store';
import { useRecordQuery } from '../../data/records/use-record-query';
import { useAccountServices } from '../../data/services-context';

export interface BackupSummary {
  /** The most serious status of anything on this phone. */
  status: RecordSyncStatus;
  /** The number of rejected items when status is 'rejected', otherwise of unsynced items. */
  itemCount: number;
  /** Unsynced records that cannot be read. */
  malformedCount: number;
}

export function useBackupSummary() {
  const { syncEngine } = useAccountServices();
  const readSummary = useCallback(
    (store: RecordStore): BackupSummary => {
      const rejectedCount = store.countRecords('rejected');
      const malformedCount = store.repair.countUnsynced();
      if (rejectedCount + malformedCount > 0) return { status: 'rejected', itemCount: rejectedCount, malformedCount };
      const itemCount = syncEngine.countUnsynced();
      return { status: itemCount > 0 ? 'pending' : 'synced', itemCount, malformedCount };
    },
    [syncEngine],
  );
  const summary = useRecordQuery(RECORD_TYPES, readSummary);

  // A sync step empties its queue without changing any record.
  useEffect(() => syncEngine.activity.subscribe(summary.retry), [syncEngine, summary.retry]);

  return summary;
}
