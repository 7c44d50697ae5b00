import type { CursorAdvance, PushResult, SyncRecord } from '@wellness/domain';
import type { DataKey } from '../../database/data-key.ts';
import type { Executor } from '../../database/database.ts';
import { mergeRecord } from './merge-record.ts';
import { decryptRecord, encryptRecord } from './record-encryption.ts';
import { listRecordsWithRevisions } from './record-read-repository.ts';
import { upsertRecords, type SequenceRange } from './record-write-repository.ts';

/** One for its merged content and one for a revision. */
export const SEQUENCES_PER_PUSHED_RECORD = 2;

interface LockedScope {
  scopeId: string;
  dataKey: DataKey;
  reservedRange: SequenceRange;
  /** When false, only deletions, trash and revisions are stored. */
  acceptsWriting: boolean;
}

export interface ScopePushOutcome {
  resultByRecord: Map<SyncRecord, PushResult>;
  /** Null when the user has no access to the scope. */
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
  const ids = records.map(({ id }) => id);
  const rows = ids.length === 0 ? [] : await listRecordsWithRevisions(transaction, scopeId, ids);
  const storedRecords = rows.map((row) => decryptRecord(dataKey, row));
  // A revision that is in the batch itself gets its own result.
  const storedRevisions = storedRecords.filter(({ id }) => !ids.includes(id));
  const resultByRecord = new Map<SyncRecord, PushResult>();
  const writes: SyncRecord[] = [];
  let hasNewEntry = false;

  for (const record of records) {
    const stored = storedRecords.find(({ id }) => id === record.id);
    const { result, changed, revision } = mergeRecord(stored, record, now);
    if (result.status === 'replaced') {
      result.revisions.push(...storedRevisions.filter(({ revisionOf }) => revisionOf === record.id));
    }
    const isRefused = changed !== null && record.state === 'live' && !acceptsWriting;
    resultByRecord.set(record, isRefused ? { status: 'refused_by_book' } : result);
    if (changed === null || isRefused) continue;
    // The revision is first, so that a pulling phone has stored the losing text before the winner replaces it.
    if (revision !== null) writes.push(revision);
    writes.push(changed);
    hasNewEntry ||= stored === undefined && changed.state === 'live';
  }

  await upsertRecords(
    transaction,
    writes.map((record) => encryptRecord(dataKey, record)),
    reservedRange,
    now,
  );
  return { resultByRecord, cursorAdvance: { scopeId, ...reservedRange }, hasNewEntry };
}
