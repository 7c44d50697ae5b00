import { randomUUID } from 'expo-crypto';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import type { StorageProvider } from '../../ports/key-value-storage';

const DELETED_KEY_PREFIX = 'deleted/';

function openFile(id: string, encryptionKey?: string): MMKV {
  // The default recoveryStrategy discards the whole file after a checksum error.
  return createMMKV({ id, encryptionKey, encryptionType: 'AES-256', recoveryStrategy: 'recover-on-error' });
}

/** The index maps each storage name to a file id. Opening it removes the files that an earlier process emptied. */
function openIndex(): MMKV {
  const index = openFile('index');
  for (const key of index.getAllKeys().filter((key) => key.startsWith(DELETED_KEY_PREFIX))) {
    deleteMMKV(key.slice(DELETED_KEY_PREFIX.length));
    index.remove(key);
  }
  return index;
}

/**
 * deleteMMKV frees the native instance, which the library's own AppState listener then uses on the next foreground.
 * So deleteStorage only empties the file, and a storage that is created again gets a new file.
 */
export function createMmkvStorageProvider(): StorageProvider {
  const instanceByName = new Map<string, MMKV>();
  let index: MMKV | undefined;
  const getIndex = () => (index ??= openIndex());

  return {
    hasStorage: (name) => getIndex().contains(name),

    openStorage(name, encryptionKey) {
      const storedFileId = getIndex().getString(name);
      const fileId = storedFileId ?? randomUUID();
      if (storedFileId === undefined) getIndex().set(name, fileId);
      const instance = openFile(fileId, encryptionKey);
      instanceByName.set(name, instance);

      // A late call, such as a sync response after sign-out, must not write to a deleted storage.
      function getOpenInstance(): MMKV {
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
      const fileId = getIndex().getString(name);
      if (fileId === undefined) return;
      instanceByName.get(name)?.clearAll();
      instanceByName.delete(name);
      getIndex().remove(name);
      getIndex().set(DELETED_KEY_PREFIX + fileId, true);
    },
  };
}
