import type { CursorAdvance, PushResult, SyncRecord } from '@wellness/domain';
import type { DataKey } from '../../database/data-key.ts';
import type { Executor } from '../../database/database.ts';
import { mergeRecord } from './merge-record.ts';
import { decryptRecord, encryptRecord } from './record-encryption.ts';
import { listRecordsById } from './record-read-repository.ts';
import { upsertRecords, type SequenceRange } from './record-write-repository.ts';

/** One for the attempt to insert it as new, one for its merged content and one for a revision. */
export const SEQUENCES_PER_PUSHED_RECORD = 3;

interface LockedScope {
  scopeId: string;
  dataKey: DataKey;
  reservedRange: SequenceRange;
  /** When false, only deletions, trash and revisions are stored. */
  acceptsWriting: boolean;
}

export interface ScopePushOutcome {
  resultByRecord: Map<SyncRecord, PushResult>;
  /** Null when the push created a revision, which the phone has yet to pull. */
  cursorAdvance: CursorAdvance | null;
  hasNewEntry: boolean;
}

/** Merges records with their stored versions in two statements. The transaction must hold the scope's counter lock. */
export async function mergeIntoScope(
  transaction: Executor,
  { scopeId, dataKey, reservedRange, acceptsWriting }: LockedScope,
  records: SyncRecord[],
  now: Date,
): Promise<ScopePushOutcome> {
  const rows =
    records.length === 0
      ? []
      : await listRecordsById(
          transaction,
          scopeId,
          records.map(({ id }) => id),
        );
  const storedById = new Map(rows.map((row) => [row.id, decryptRecord(dataKey, row)]));
  const outcome: ScopePushOutcome = {
    resultByRecord: new Map(),
    cursorAdvance: { scopeId, ...reservedRange },
    hasNewEntry: false,
  };
  const writes: SyncRecord[] = [];

  for (const record of records) {
    const stored = storedById.get(record.id);
    const { result, changed, revision } = mergeRecord(stored, record, now);
    const isRefused = changed !== null && record.state === 'live' && !acceptsWriting;
    outcome.resultByRecord.set(record, isRefused ? { status: 'refused_by_book' } : result);
    if (changed === null || isRefused) continue;
    outcome.hasNewEntry ||= stored === undefined && changed.state === 'live';
    if (revision !== null) {
      writes.push(revision);
      outcome.cursorAdvance = null;
    }
    // After its revision, so that a phone has stored the losing text before the winner replaces it.
    writes.push(changed);
  }

  await upsertRecords(
    transaction,
    writes.map((record) => encryptRecord(dataKey, record)),
    reservedRange,
    now,
  );
  return outcome;
}
