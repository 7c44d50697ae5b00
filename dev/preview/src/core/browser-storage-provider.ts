import type { KeyValueStorage, StorageProvider } from '@wellness/mobile/src/ports/key-value-storage';

function openStorage(name: string): KeyValueStorage {
  const prefix = `storage/${name}/`;
  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    removeKey: (key) => localStorage.removeItem(prefix + key),
    listKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** Unencrypted, and limited by the localStorage quota of about 5 MB. */
export const browserStorageProvider: StorageProvider = {
  openStorage,
  hasStorage: (name) => openStorage(name).listKeys().length > 0,
  deleteStorage(name) {
    const storage = openStorage(name);
    for (const key of storage.listKeys()) storage.removeKey(key);
  },
};
