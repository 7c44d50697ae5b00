import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import type { CorePorts } from '../../ports/core-ports';
import { loadTranslationAsset } from './asset-translation-loader';
import { createMmkvStorageProvider } from './mmkv-storage-provider';
import { nativeNetworkMonitor } from './native-network-monitor';
import { nativeSecretStore } from './native-secret-store';

export function createNativeCorePorts(): CorePorts {
  return {
    clock: {
      getCurrentTime: () => new Date(),
      getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    deviceSystem: {
      getDeviceName: () => Constants.deviceName ?? Platform.OS,
      getLocale: () => getLocales()[0],
      openAppSettings: () => Linking.openSettings(),
    },
    fetch: (url, init) => fetch(url, init),
    loadTranslations: loadTranslationAsset,
    networkMonitor: nativeNetworkMonitor,
    random: { generateId: randomUUID, generateBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)) },
    secretStore: nativeSecretStore,
    storageProvider: createMmkvStorageProvider(),
  };
}
