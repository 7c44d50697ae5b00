/** Synchronous storage without transactions. Each method throws when the operation fails. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  /** Costs time linear in the key count. */
  listKeys(): string[];
}

export interface StorageProvider {
  hasStorage(name: string): boolean;
  /** encryptionKey has 32 ASCII characters. Without it, the storage is not encrypted. */
  openStorage(name: string, encryptionKey?: string): KeyValueStorage;
  deleteStorage(name: string): void;
}
