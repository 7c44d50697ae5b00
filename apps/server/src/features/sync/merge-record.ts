import { randomUUID } from 'node:crypto';
import {
  compareVersions,
  createRevision,
  hasSameRecordData,
  needsRevision,
  resolveRecordConflict,
  type PushResult,
  type SyncRecord,
} from '@wellness/domain';

interface MergeOutcome {
  result: PushResult;
  /** The record's new content, or null when the stored content stands. */
  changed: SyncRecord | null;
  revision: SyncRecord | null;
}

function createResult(pushed: SyncRecord, current: SyncRecord): PushResult {
  const isUnchanged =
    current.updatedAt === pushed.updatedAt && compareVersions(current.version, pushed.version) === 'equal';
  return isUnchanged ? { status: 'accepted' } : { status: 'replaced', record: current, revisions: [] };
}

export function mergeRecord(stored: SyncRecord | undefined, pushed: SyncRecord, now: Date): MergeOutcome {
  const clamped = Date.parse(pushed.updatedAt) > now.getTime() ? { ...pushed, updatedAt: now.toISOString() } : pushed;
  const order = stored ? compareVersions(pushed.version, stored.version) : 'newer';
  if (stored && stored.type !== pushed.type) {
    return { result: { status: 'rejected', reason: 'invalid' }, changed: null, revision: null };
  }
  if (!stored || order === 'newer') return { result: createResult(pushed, clamped), changed: clamped, revision: null };

  // Equal versions differ in content only if a phone lost a write that it had already pushed. That is a conflict.
  const isRetry = order === 'equal' && stored.state === pushed.state && hasSameRecordData(stored, pushed);
  if (isRetry || order === 'older') return { result: createResult(pushed, stored), changed: null, revision: null };

  const { winner, loser } = resolveRecordConflict(stored, clamped);
  const revision = needsRevision(loser, winner) ? createRevision(loser, randomUUID()) : null;
  return {
    result: { status: 'replaced', record: winner, revisions: revision ? [revision] : [] },
    changed: winner,
    revision,
  };
}
