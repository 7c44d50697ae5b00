import type { SavedItem } from '../affirmations/index.ts';
import type { ExamDate, ExerciseSession } from '../exercises/index.ts';
import type { JournalEntry } from '../journal/index.ts';
import type { CheckIn } from '../mood/index.ts';
import type { SafetyPlan } from '../safety-plan/index.ts';
import type { ScreeningResult } from '../screenings/index.ts';
import type { Instant, LocalDate } from '../time/index.ts';
import type { PreferenceData } from './preference.ts';
import type { VersionVector } from './version-vector.ts';

export const TRASH_RETENTION_DAY_COUNT = 30;

export const RECORD_ID_PATTERN = /^[\w.:-]{1,128}$/;

export const RECORD_TYPES = [
  'check_in',
  'journal_entry',
  'screening_result',
  'exercise_session',
  'exam_date',
  'saved_item',
  'safety_plan',
  'preference',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** A user has one record of such a type, and its id is the type's name. */
export type SingletonRecordType = 'safety_plan';

export interface RecordDataByType {
  check_in: CheckIn;
  journal_entry: JournalEntry;
  screening_result: ScreeningResult;
  exercise_session: ExerciseSession;
  exam_date: ExamDate;
  saved_item: SavedItem;
  safety_plan: SafetyPlan;
  preference: PreferenceData;
}

/** A revision is the losing version of a conflict, under its own id. A deleted record is a tombstone. */
export const RECORD_STATES = ['live', 'trashed', 'revision', 'deleted'] as const;
export type RecordState = (typeof RECORD_STATES)[number];

export interface RecordMetadata<Type extends RecordType = RecordType> {
  id: string;
  type: Type;
  /** The shared book, or null for a personal record. It never changes. */
  bookId: string | null;
  authorId: string;
  state: RecordState;
  /** The id of the record of which this is a revision. */
  revisionOf: string | null;
  localDate: LocalDate;
  createdAt: Instant;
  /** For a trashed record, the time at which it entered the trash. */
  updatedAt: Instant;
  version: VersionVector;
}

export interface SyncRecord extends RecordMetadata {
  /** Null exactly when state is 'deleted'. */
  data: RecordDataByType[RecordType] | null;
}

/** A scope is what one cursor position covers: a shared book, or a user's personal records. */
export function getRecordScopeId({ bookId, authorId }: RecordMetadata): string {
  return bookId ?? authorId;
}

export function listRecordAttachmentIds({ data }: Pick<SyncRecord, 'data'>): string[] {
  if (data === null) return [];
  const content = 'journalEntry' in data ? data.journalEntry : data;
  return 'attachments' in content ? content.attachments.map(({ id }) => id) : [];
}
