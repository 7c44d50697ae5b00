import type { KeyValueStorage, StorageProvider } from '../../ports/key-value-storage';

/** Opens the storage on first use, so that a failure reaches an error screen instead of stopping the entry module. */
export function createDeviceStorage(storageProvider: StorageProvider): KeyValueStorage {
  let storage: KeyValueStorage | undefined;
  const getStorage = () => (storage ??= storageProvider.openStorage('device'));
  return {
    getString: (key) => getStorage().getString(key),
    setString: (key, value) => getStorage().setString(key, value),
    removeKey: (key) => getStorage().removeKey(key),
    listKeys: () => getStorage().listKeys(),
  };
}
