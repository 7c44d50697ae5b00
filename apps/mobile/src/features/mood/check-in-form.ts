import type { CheckInTime, LocalDate, Mood, MoodTag, VersionVector } from '@wellness/domain';
import type { LocalRecord } from '../../data/records/record-reader';
import { defineValue, DRAFT_KEY_PREFIX, type ValueDefinition } from '../../data/values/value-store';

export type CheckInRecord = LocalRecord<'check_in'>;

export interface CheckInForm {
  mood: Mood | null;
  tags: MoodTag[];
  note: string;
  /** Null means the moment of saving. */
  time: CheckInTime | null;
  /** The version of the record that the form was created from. */
  baseVersion?: VersionVector;
}

export interface CheckInTarget {
  /** Null for a new check-in. */
  recordId: string | null;
  /** Also null when the record was deleted while it had a draft. Saving then creates it again. */
  record: CheckInRecord | null;
  /** Backdates a new check-in. */
  localDate: LocalDate | null;
}

export type CompleteCheckInForm = CheckInForm & { mood: Mood };

export function createCheckInForm(record: CheckInRecord | null): CheckInForm {
  if (record === null) return { mood: null, tags: [], note: '', time: null };
  const { localDate, createdAt, version, data } = record;
  return { ...data.moodEntry, time: { localDate, createdAt }, baseVersion: version };
}

export function defineCheckInDraft(recordId: string | null): ValueDefinition<CheckInForm | null> {
  return defineValue(`${DRAFT_KEY_PREFIX}check-in/${recordId ?? 'new'}`, null);
}
