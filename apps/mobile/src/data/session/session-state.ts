import type { Account } from '@wellness/domain';
import type { KeyValueStorage } from '../../ports/key-value-storage';
import type { ApiClient } from '../api/api-client';
import type { RecordStore } from '../records/record-store';
import type { SyncEngine } from '../sync/sync-engine';
import { DRAFT_KEY_PREFIX, type ValueStore } from '../values/value-store';

export interface AccountServices {
  userId: string;
  storage: KeyValueStorage;
  accountValues: ValueStore;
  apiClient: ApiClient;
  recordStore: RecordStore;
  syncEngine: SyncEngine;
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'storage_failed' }
  /** wasEndedByServer is true when the device session expired or was ended from elsewhere. */
  | { status: 'signed_out'; wasEndedByServer: boolean }
  | { status: 'signed_in'; account: Account; accountServices: AccountServices };

/** Counts the records, attachments and drafts that exist only on this phone. */
export function countLocalOnlyItems({ syncEngine, accountValues }: AccountServices): number {
  return syncEngine.countUnsynced() + accountValues.listKeys(DRAFT_KEY_PREFIX).length;
}
