import type { DeviceClock } from './device-clock';
import type { DeviceSystem } from './device-system';
import type { StorageProvider } from './key-value-storage';
import type { NetworkMonitor } from './network-monitor';
import type { RandomSource } from './random-source';
import type { SecretStore } from './secret-store';
import type { TranslationLoader } from './translation-loader';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface CorePorts {
  clock: DeviceClock;
  deviceSystem: DeviceSystem;
  fetch: Fetch;
  loadTranslations: TranslationLoader;
  networkMonitor: NetworkMonitor;
  random: RandomSource;
  secretStore: SecretStore;
  storageProvider: StorageProvider;
}
