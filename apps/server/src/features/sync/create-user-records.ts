import { randomUUID } from 'node:crypto';
import type { RecordDataByType, RecordMetadata, RecordType, SyncRecord } from '@wellness/domain';
import { pushRecords, type PushDependencies } from './push-service.ts';
import { SERVER_DEVICE_ID } from './record-validation.ts';

export type NewUserRecord = Pick<RecordMetadata, 'localDate' | 'createdAt'> &
  Partial<Pick<RecordMetadata, 'id' | 'bookId'>> &
  { [Type in RecordType]: { type: Type; data: RecordDataByType[Type] } }[RecordType];

/** Stores records as if a phone of userId had pushed them. Rejects if any is not stored; the others are kept. */
export async function createUserRecords(
  dependencies: PushDependencies,
  userId: string,
  newRecords: NewUserRecord[],
): Promise<void> {
  const records = newRecords.map(({ id = randomUUID(), bookId = null, ...content }): SyncRecord => ({
    ...content,
    id,
    bookId,
    authorId: userId,
    state: 'live',
    revisionOf: null,
    updatedAt: content.createdAt,
    version: { [SERVER_DEVICE_ID]: 1 },
  }));
  const dataKey = await dependencies.contentCipher.loadDataKey(dependencies.database, userId);
  const { results } = await pushRecords(dependencies, { userId, dataKey }, { records, byteCount: 0 });
  const failedIndex = results.findIndex(({ status }) => status === 'rejected' || status === 'refused_by_book');
  if (failedIndex !== -1) {
    throw new Error(`newRecords[${failedIndex}] was not stored: result=${JSON.stringify(results[failedIndex])}`);
  }
}
