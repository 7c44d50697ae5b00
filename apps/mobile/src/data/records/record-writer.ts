import {
  createRevision,
  getLocalDate,
  incrementVersion,
  isLocalDate,
  needsRevision,
  RECORD_ID_PATTERN,
  type Instant,
  type LocalDate,
  type RecordDataByType,
  type RecordState,
  type RecordType,
  type SyncRecord,
  type VersionVector,
} from '@wellness/domain';
import type { DeviceClock } from '../../ports/device-clock';
import type { RandomSource } from '../../ports/random-source';
import { listRevisionKeys, type LocalRecord } from './record-reader';
import type { RecordTable } from './record-table';

/** An omitted field keeps its stored value. For a new record it defaults to a new id, now, today and no book. */
export interface RecordInput<Type extends RecordType = RecordType> {
  type: Type;
  data: RecordDataByType[Type];
  id?: string;
  createdAt?: Instant;
  localDate?: LocalDate;
  /** Ignored for an existing record. */
  bookId?: string | null;
  /** The version that an editor loaded. If sync has replaced it since, the replacement is kept as a revision. */
  baseVersion?: VersionVector;
}

export interface RecordWriter {
  /** Creates or replaces a live record. */
  saveRecord<Type extends RecordType>(input: RecordInput<Type>): LocalRecord<Type>;
  trashRecord(id: string): void;
  restoreFromTrash(id: string): void;
  /** Replaces the record and its revisions with tombstones. */
  deleteForever(id: string): void;
  /** Makes a revision the current content. The content that it replaces becomes a revision. */
  restoreRevision(revisionId: string): void;
}

interface Dependencies {
  table: RecordTable;
  clock: DeviceClock;
  random: Pick<RandomSource, 'generateId'>;
  userId: string;
  getDeviceId: () => string;
}

export function createRecordWriter({ table, clock, random, userId, getDeviceId }: Dependencies): RecordWriter {
  function findOwnRecord(id: string): SyncRecord | undefined {
    const key = table.findKey(id);
    if (key === undefined) return undefined;
    const { record } = table.readRow(key);
    if (record.authorId !== userId) throw new Error(`The record with id=${id} has another author`);
    return record;
  }

  function requireOwnRecord(id: string): SyncRecord {
    const record = findOwnRecord(id);
    if (record === undefined || record.state === 'deleted') throw new Error(`No record with id=${id}`);
    return record;
  }

  function writeChange(record: Omit<SyncRecord, 'updatedAt'>): SyncRecord {
    const updatedAt = clock.getCurrentTime().toISOString();
    const changed = { ...record, updatedAt, version: incrementVersion(record.version, getDeviceId()) };
    table.writeRow(changed, 'pending');
    return changed;
  }

  function keepRevision(record: SyncRecord, replacement: Pick<SyncRecord, 'data'>): void {
    if (needsRevision(record, replacement)) table.writeRow(createRevision(record, random.generateId()), 'pending');
  }

  function hasRemoteChange({ version }: SyncRecord, baseVersion: VersionVector): boolean {
    return Object.keys(version).some((id) => id !== getDeviceId() && version[id] !== baseVersion[id]);
  }

  function changeState(id: string, fromState: RecordState, toState: RecordState): void {
    const record = requireOwnRecord(id);
    if (record.state === fromState) writeChange({ ...record, state: toState });
  }

  function writeTombstone(record: SyncRecord): void {
    writeChange({ ...record, state: 'deleted', data: null });
  }

  return {
    saveRecord<Type extends RecordType>(input: RecordInput<Type>) {
      const { type, data, id = random.generateId(), baseVersion } = input;
      if (!RECORD_ID_PATTERN.test(id)) throw new RangeError(`id=${id} must match ${RECORD_ID_PATTERN.source}`);
      const stored = findOwnRecord(id);
      if (stored && stored.type !== type) throw new TypeError(`The record with id=${id} has type=${stored.type}`);
      const createdAt = new Date(input.createdAt ?? stored?.createdAt ?? clock.getCurrentTime());
      const localDate = input.localDate ?? stored?.localDate ?? getLocalDate(createdAt, clock.getTimeZone());
      if (!isLocalDate(localDate)) throw new RangeError(`localDate=${localDate} must be a date as YYYY-MM-DD`);

      if (stored && baseVersion && hasRemoteChange(stored, baseVersion)) keepRevision(stored, input);
      return writeChange({
        id,
        type,
        bookId: (stored ?? input).bookId ?? null,
        authorId: userId,
        state: 'live',
        revisionOf: null,
        localDate,
        createdAt: createdAt.toISOString(),
        version: stored?.version ?? {},
        data,
      }) as LocalRecord<Type>;
    },
    trashRecord: (id) => changeState(id, 'live', 'trashed'),
    restoreFromTrash: (id) => changeState(id, 'trashed', 'live'),
    deleteForever(id) {
      const record = findOwnRecord(id);
      if (record === undefined || record.state === 'deleted') return;
      const revisions = listRevisionKeys(table, record.type, id).map((key) => table.readRow(key).record);
      [...revisions, record].forEach(writeTombstone);
    },
    restoreRevision(revisionId) {
      const revision = requireOwnRecord(revisionId);
      if (revision.revisionOf === null) throw new Error(`The record with id=${revisionId} is not a revision`);
      const current = requireOwnRecord(revision.revisionOf);
      // In this order, a crash after any write leaves both texts readable.
      keepRevision(current, revision);
      writeChange({ ...current, state: 'live', data: revision.data });
      writeTombstone(revision);
    },
  };
}
