import type { RecordState, RecordType, SyncRecord } from './sync-record.ts';
import { mergeVersions } from './version-vector.ts';

const TYPES_WITH_REVISIONS: readonly RecordType[] = ['check_in', 'journal_entry', 'safety_plan'];

/** An edit beats a concurrent deletion, whichever is later. */
const PRIORITY_BY_STATE: Record<RecordState, number> = { live: 3, revision: 2, trashed: 1, deleted: 0 };

export function hasSameRecordData(first: Pick<SyncRecord, 'data'>, second: Pick<SyncRecord, 'data'>): boolean {
  return JSON.stringify(first.data) === JSON.stringify(second.data);
}

/** True when replacing loser with winner would discard writing. */
export function needsRevision(loser: SyncRecord, winner: Pick<SyncRecord, 'data'>): boolean {
  return TYPES_WITH_REVISIONS.includes(loser.type) && loser.data !== null && !hasSameRecordData(loser, winner);
}

export function createRevision(record: SyncRecord, revisionId: string): SyncRecord {
  return { ...record, id: revisionId, state: 'revision', revisionOf: record.id };
}

/** The winner's version includes both inputs, so that every device accepts it as their successor. */
export function resolveRecordConflict(
  stored: SyncRecord,
  pushed: SyncRecord,
): { winner: SyncRecord; loser: SyncRecord } {
  const priorityDifference = PRIORITY_BY_STATE[pushed.state] - PRIORITY_BY_STATE[stored.state];
  const isPushedWinner = priorityDifference === 0 ? pushed.updatedAt >= stored.updatedAt : priorityDifference > 0;
  const [winner, loser] = isPushedWinner ? [pushed, stored] : [stored, pushed];
  return { winner: { ...winner, version: mergeVersions(stored.version, pushed.version) }, loser };
}
