import { createHmac, randomBytes } from 'node:crypto';
import type { StorageConfig } from '../config/server-config.ts';
import { DataKey } from './data-key.ts';
import type { Database, Executor } from './database.ts';

const KEY_BYTE_COUNT = 32;

export type DataKeyRow = Database['dataKeys'];

/** No data key is cached, so deleting its row takes effect on every replica at once. */
export interface ContentCipher {
  /** The version that wraps new data keys: the first in MASTER_KEYS. The others only unwrap. */
  activeMasterKeyVersion: number;
  /** Rejects with a unique violation when ownerId already has a key. */
  createDataKey(executor: Executor, ownerId: string): Promise<DataKey>;
  /** Makes one query. Rejects when ownerId has no key. */
  loadDataKey(executor: Executor, ownerId: string): Promise<DataKey>;
  /** For a dataKeys row that another query has joined. */
  unwrapDataKey(row: DataKeyRow): DataKey;
  /** Returns the same data key, wrapped with the active master key. */
  rewrapDataKey(row: DataKeyRow): DataKeyRow;
  /** HMAC-SHA-256, for finding or comparing a value without storing it. Equal values differ between purposes. */
  computeKeyedHash(purpose: string, value: string): Buffer;
}

export function createContentCipher({
  masterKeyByVersion,
  hashKey,
}: Pick<StorageConfig, 'masterKeyByVersion' | 'hashKey'>): ContentCipher {
  const [activeMasterKeyVersion] = [...masterKeyByVersion.keys()] as [number];

  function getMasterKey(version: number): DataKey {
    const masterKey = masterKeyByVersion.get(version);
    if (!masterKey) throw new Error(`MASTER_KEYS has no key with version=${version}`);
    return new DataKey(masterKey);
  }

  function wrapKey(ownerId: string, key: Buffer): DataKeyRow {
    const wrappedKey = getMasterKey(activeMasterKeyVersion).encryptBytes(ownerId, key);
    return { ownerId, masterKeyVersion: activeMasterKeyVersion, wrappedKey };
  }

  function unwrapKey({ ownerId, masterKeyVersion, wrappedKey }: DataKeyRow): Buffer {
    return getMasterKey(masterKeyVersion).decryptBytes(ownerId, wrappedKey);
  }

  return {
    activeMasterKeyVersion,

    async createDataKey(executor, ownerId) {
      const key = randomBytes(KEY_BYTE_COUNT);
      await executor.insertInto('dataKeys').values(wrapKey(ownerId, key)).execute();
      return new DataKey(key);
    },

    async loadDataKey(executor, ownerId) {
      const row = await executor.selectFrom('dataKeys').selectAll().where('ownerId', '=', ownerId).executeTakeFirst();
      if (!row) throw new Error(`No data key for ownerId=${ownerId}`);
      return new DataKey(unwrapKey(row));
    },

    unwrapDataKey: (row) => new DataKey(unwrapKey(row)),

    rewrapDataKey: (row) => wrapKey(row.ownerId, unwrapKey(row)),

    computeKeyedHash: (purpose, value) => createHmac('sha256', hashKey).update(`${purpose}\0${value}`).digest(),
  };
}
