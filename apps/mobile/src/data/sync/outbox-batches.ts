import { PUSH_MAX_RECORD_COUNT, type SyncRecord } from '@wellness/domain';
import type { RecordReplica } from '../records/record-replica';

/** In UTF-16 code units, so at most three times as many bytes. A larger record is sent alone. */
const BATCH_MAX_JSON_LENGTH = 200_000;

/** Reads one batch at a time. An unreadable record is passed to onReadError and skipped, so it blocks no other. */
export function* readOutboxBatches(
  replica: RecordReplica,
  onReadError: (error: unknown) => void,
): Generator<SyncRecord[]> {
  let batch: SyncRecord[] = [];
  let batchLength = 0;

  function readRecord(id: string): SyncRecord | null {
    try {
      return replica.readPendingRecord(id);
    } catch (error) {
      onReadError(error);
      return null;
    }
  }

  for (const id of replica.listPendingIds()) {
    const record = readRecord(id);
    if (record === null) continue;
    const recordLength = JSON.stringify(record).length;
    const isFull = batch.length === PUSH_MAX_RECORD_COUNT || batchLength + recordLength > BATCH_MAX_JSON_LENGTH;
    if (isFull && batch.length > 0) {
      yield batch;
      batch = [];
      batchLength = 0;
    }
    batch.push(record);
    batchLength += recordLength;
  }
  if (batch.length > 0) yield batch;
}
