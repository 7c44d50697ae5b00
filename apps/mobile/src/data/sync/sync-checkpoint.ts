import type { SyncCursor } from '@wellness/domain';
import type { KeyValueStorage } from '../../ports/key-value-storage';
import { readStoredValue, writeStoredValue } from '../records/stored-value';

const CHECKPOINT_KEY = 'sync/checkpoint';

interface SyncCheckpoint {
  /** Null until the server has answered once. */
  syncEpoch: string | null;
  cursor: SyncCursor;
}

export function readCheckpoint(storage: KeyValueStorage): SyncCheckpoint {
  return readStoredValue<SyncCheckpoint>(storage, CHECKPOINT_KEY) ?? { syncEpoch: null, cursor: {} };
}

/** Skips an unchanged checkpoint, so that an idle sync writes nothing. */
export function saveCheckpoint(storage: KeyValueStorage, checkpoint: SyncCheckpoint): void {
  if (JSON.stringify(checkpoint) !== JSON.stringify(readCheckpoint(storage))) {
    writeStoredValue(storage, CHECKPOINT_KEY, checkpoint);
  }
}
