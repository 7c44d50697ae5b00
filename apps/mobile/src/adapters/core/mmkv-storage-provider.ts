import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import type { StorageProvider } from '../../ports/key-value-storage';

export function createMmkvStorageProvider(): StorageProvider {
  const instanceByName = new Map<string, ReturnType<typeof createMMKV>>();

  return {
    hasStorage: existsMMKV,

    openStorage(name, encryptionKey) {
      const instance = createMMKV({
        id: name,
        encryptionKey,
        encryptionType: 'AES-256',
        // The default strategy discards the whole file after a checksum error.
        recoveryStrategy: 'recover-on-error',
      });
      instanceByName.set(name, instance);

      // deleteMMKV frees the native instance, so a late call, such as a sync response after sign-out, must not reach it.
      function getOpenInstance() {
        if (instanceByName.get(name) !== instance) throw new Error(`Storage name=${name} is closed`);
        return instance;
      }

      return {
        getString: (key) => getOpenInstance().getString(key),
        setString: (key, value) => getOpenInstance().set(key, value),
        removeKey: (key) => void getOpenInstance().remove(key),
        listKeys: () => getOpenInstance().getAllKeys(),
      };
    },

    deleteStorage(name) {
      instanceByName.delete(name);
      deleteMMKV(name);
    },
  };
}
