import type { KeyValueStorage, StorageProvider } from '../../src/ports/key-value-storage';

export class MemoryStorage implements KeyValueStorage {
  readonly valueByKey = new Map<string, string>();

  getString(key: string): string | undefined {
    return this.valueByKey.get(key);
  }

  setString(key: string, value: string): void {
    this.valueByKey.set(key, value);
  }

  removeKey(key: string): void {
    this.valueByKey.delete(key);
  }

  listKeys(): string[] {
    return [...this.valueByKey.keys()];
  }
}

export class MemoryStorageProvider implements StorageProvider {
  readonly storageByName = new Map<string, MemoryStorage>();

  hasStorage(name: string): boolean {
    return this.storageByName.has(name);
  }

  openStorage(name: string): MemoryStorage {
    const storage = this.storageByName.get(name) ?? new MemoryStorage();
    this.storageByName.set(name, storage);
    return storage;
  }

  deleteStorage(name: string): void {
    this.storageByName.delete(name);
  }
}
