import type { DeviceClock } from './device-clock';
import type { DeviceSystem } from './device-system';
import type { StorageProvider } from './key-value-storage';
import type { NetworkMonitor } from './network-monitor';
import type { RandomSource } from './random-source';
import type { SecretStore } from './secret-store';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface CorePorts {
  clock: DeviceClock;
  deviceSystem: DeviceSystem;
  fetch: Fetch;
  networkMonitor: NetworkMonitor;
  random: RandomSource;
  secretStore: SecretStore;
  storageProvider: StorageProvider;
}
