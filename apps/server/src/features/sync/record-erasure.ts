import { incrementVersion } from '@wellness/domain';
import type { DataKey } from '../../database/data-key.ts';
import { decryptRecord, encryptRecord, type EncryptedRecord } from './record-encryption.ts';
import { SERVER_DEVICE_ID } from './record-validation.ts';

/** The server's own deletion of row. Phones learn of it once it is stored under a new sequence number. */
export function createTombstone(dataKey: DataKey, row: EncryptedRecord, now: Date): EncryptedRecord {
  const record = decryptRecord(dataKey, row);
  const version = incrementVersion(record.version, SERVER_DEVICE_ID);
  return encryptRecord(dataKey, { ...record, state: 'deleted', data: null, updatedAt: now.toISOString(), version });
}
