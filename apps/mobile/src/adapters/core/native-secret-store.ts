import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '../../ports/secret-store';

// THIS_DEVICE_ONLY excludes the items from backups. AFTER_FIRST_UNLOCK lets a token rotate during background audio.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecretStore: SecretStore = {
  getSecret: (name) => SecureStore.getItemAsync(name, OPTIONS),
  setSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  deleteSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
