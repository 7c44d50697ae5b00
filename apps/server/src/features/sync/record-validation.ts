import {
  getPreferenceRecordId,
  RECORD_ID_PATTERN,
  RECORD_STATES,
  RECORD_TYPES,
  type RecordDataByType,
  type RecordRejectionReason,
  type RecordType,
  type SyncRecord,
} from '@wellness/domain';
import Joi from 'joi';
import { instantSchema, localDateSchema, uuidSchema } from '../../http/schemas.ts';
import { checkInSchema } from './record-schemas/check-in-schema.ts';
import { examDateSchema } from './record-schemas/exam-date-schema.ts';
import { exerciseSessionSchema } from './record-schemas/exercise-session-schema.ts';
import { journalEntrySchema } from './record-schemas/journal-entry-schema.ts';
import { preferenceSchema } from './record-schemas/preference-schema.ts';
import { safetyPlanSchema } from './record-schemas/safety-plan-schema.ts';
import { savedItemSchema } from './record-schemas/saved-item-schema.ts';
import { screeningResultSchema } from './record-schemas/screening-result-schema.ts';

/** The server's own entry in a version vector. */
export const SERVER_DEVICE_ID = '0';

const DEVICE_ID_PATTERN = /^[0-9a-f]{1,32}$/;
/** Each sign-in is a new device, and on a shared phone that can happen daily. */
const VERSION_MAX_DEVICE_COUNT = 5000;
const VALIDATION_OPTIONS: Joi.ValidationOptions = { presence: 'required', convert: false };

const DATA_SCHEMA_BY_TYPE: { [Type in RecordType]: Joi.AnySchema<RecordDataByType[Type]> } = {
  check_in: checkInSchema,
  journal_entry: journalEntrySchema,
  screening_result: screeningResultSchema,
  exercise_session: exerciseSessionSchema,
  exam_date: examDateSchema,
  saved_item: savedItemSchema,
  safety_plan: safetyPlanSchema,
  preference: preferenceSchema,
};

/** Joi caches the preferences of a schema, but merges an options argument again on every call. */
const CONFIGURED_SCHEMA_BY_TYPE = Object.fromEntries(
  RECORD_TYPES.map((type) => [type, DATA_SCHEMA_BY_TYPE[type].prefs(VALIDATION_OPTIONS)]),
) as Record<RecordType, Joi.AnySchema>;

const recordIdSchema = Joi.string().pattern(RECORD_ID_PATTERN);

const envelopeSchema = Joi.object<SyncRecord>({
  id: recordIdSchema,
  type: Joi.string().valid(...RECORD_TYPES),
  bookId: uuidSchema.allow(null),
  authorId: Joi.string(),
  state: Joi.string().valid(...RECORD_STATES),
  revisionOf: recordIdSchema.allow(null),
  localDate: localDateSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  version: Joi.object().max(VERSION_MAX_DEVICE_COUNT).pattern(DEVICE_ID_PATTERN, Joi.number().integer().min(1)),
  data: Joi.any(),
}).prefs(VALIDATION_OPTIONS);

function hasValidId({ id, type, bookId, revisionOf }: SyncRecord): boolean {
  // A phone has one id namespace, so a member must not be able to choose the id of another's personal record.
  if (bookId !== null) return uuidSchema.validate(id).error === undefined;
  if (type === 'safety_plan') return (revisionOf ?? id) === type;
  return type !== 'preference' || id.startsWith(getPreferenceRecordId(''));
}

function hasConsistentFields({ type, bookId, state, revisionOf, data }: SyncRecord): boolean {
  if (bookId !== null && type !== 'journal_entry') return false;
  return state === 'deleted' ? data === null : (state === 'revision') === (revisionOf !== null);
}

/** Returns the record, or the reason to reject it. */
export function validateRecord(input: unknown, userId: string): SyncRecord | RecordRejectionReason {
  const envelope = envelopeSchema.validate(input);
  if (envelope.error) return 'invalid';
  const record = envelope.value;
  if (record.authorId !== userId || !hasValidId(record) || !hasConsistentFields(record)) return 'invalid';
  if (record.state === 'deleted') return record;

  const { error } = CONFIGURED_SCHEMA_BY_TYPE[record.type].validate(record.data);
  if (error) return error.details[0]?.type === 'string.max' ? 'too_large' : 'invalid';
  return record;
}
