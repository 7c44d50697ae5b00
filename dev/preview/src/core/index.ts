import type { CorePorts } from '@wellness/mobile/src/ports/core-ports';
import type { NetworkMonitor } from '@wellness/mobile/src/ports/network-monitor';
import type { SecretStore } from '@wellness/mobile/src/ports/secret-store';
import { readPreviewSetting, recordPreviewEvent } from '../preview-controls';
import { browserStorageProvider } from './browser-storage-provider';
import { importTranslations } from './import-translations';

const isOnline = () => navigator.onLine && !readPreviewSetting('isAirplaneMode', false);

const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(isOnline());
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

const browserSecretStore: SecretStore = {
  getSecret: (name) => Promise.resolve(localStorage.getItem(`secret/${name}`)),
  setSecret: (name, value) => Promise.resolve(localStorage.setItem(`secret/${name}`, value)),
  deleteSecret: (name) => Promise.resolve(localStorage.removeItem(`secret/${name}`)),
};

export function createPreviewCorePorts(): CorePorts {
  const locale = new Intl.Locale(navigator.language);
  return {
    clock: {
      getCurrentTime: () => new Date(),
      getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    deviceSystem: {
      getDeviceName: () => 'Browser preview',
      getLocale: () => ({ languageCode: locale.language, regionCode: locale.region ?? null }),
      openAppSettings: () => Promise.resolve(recordPreviewEvent('openAppSettings')),
    },
    fetch: (url, init) => (isOnline() ? fetch(url, init) : Promise.reject(new TypeError('Network request failed'))),
    loadTranslations: importTranslations,
    networkMonitor: browserNetworkMonitor,
    random: {
      generateId: () => crypto.randomUUID(),
      generateBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    secretStore: browserSecretStore,
    storageProvider: browserStorageProvider,
  };
}
