import { listRecordAttachmentIds, type SyncRecord } from '@wellness/domain';
import type { Selectable } from 'kysely';
import type { DataKey } from '../../database/data-key.ts';
import type { SyncTables } from './sync-tables.ts';

type PlainField = 'id' | 'authorId' | 'bookId' | 'state' | 'revisionOf';

export type EncryptedRecord = Pick<
  Selectable<SyncTables['syncRecords']>,
  PlainField | 'attachmentIds' | 'encryptedContent'
>;

/** Only what access checks and jobs need stays readable. The type and the dates are encrypted with the data. */
export function encryptRecord(dataKey: DataKey, record: SyncRecord): EncryptedRecord {
  const { id, authorId, bookId, state, revisionOf, ...content } = record;
  const attachmentIds = listRecordAttachmentIds(record);
  return { id, authorId, bookId, state, revisionOf, attachmentIds, encryptedContent: dataKey.encryptJson(id, content) };
}

/** dataKey is the key of the row's scope: its book, or else its author. */
export function decryptRecord(dataKey: DataKey, row: EncryptedRecord): SyncRecord {
  const { id, authorId, bookId, state, revisionOf, encryptedContent } = row;
  if (authorId === null) throw new Error(`The record with id=${id} was erased with its author`);
  const content = dataKey.decryptJson<Omit<SyncRecord, PlainField>>(id, encryptedContent);
  return { id, authorId, bookId, state, revisionOf, ...content };
}
