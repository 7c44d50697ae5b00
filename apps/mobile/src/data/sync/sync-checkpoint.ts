import type { SyncCursor } from '@wellness/domain';
import type { KeyValueStorage } from '../../ports/key-value-storage';
import { readStoredValue, skipMalformedValue, writeStoredValue } from '../records/stored-value';

const CHECKPOINT_KEY = 'sync/checkpoint';

interface SyncCheckpoint {
  /** Null until the server has answered once. */
  syncEpoch: string | null;
  cursor: SyncCursor;
}

/** A malformed checkpoint counts as none, so the next sync pulls from the start and replaces it. */
export function readCheckpoint(storage: KeyValueStorage): SyncCheckpoint {
  const checkpoint = skipMalformedValue(() => readStoredValue<SyncCheckpoint>(storage, CHECKPOINT_KEY));
  return checkpoint ?? { syncEpoch: null, cursor: {} };
}

/** Skips an unchanged checkpoint, so that an idle sync writes nothing. */
export function saveCheckpoint(storage: KeyValueStorage, checkpoint: SyncCheckpoint): void {
  if (JSON.stringify(checkpoint) !== JSON.stringify(readCheckpoint(storage))) {
    writeStoredValue(storage, CHECKPOINT_KEY, checkpoint);
  }
}
