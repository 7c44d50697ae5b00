import { randomBytes, randomUUID } from 'node:crypto';
import type { CorePorts } from '../../src/ports/core-ports';
import type { DeviceClock } from '../../src/ports/device-clock';
import type { NetworkMonitor } from '../../src/ports/network-monitor';
import type { SecretName, SecretStore } from '../../src/ports/secret-store';
import { FakeApi } from './fake-api';
import { MemoryStorageProvider } from './memory-storage';

export class FakeDeviceClock implements DeviceClock {
  currentTime = new Date('2027-01-08T09:41:00+05:30');
  timeZone = 'Asia/Kolkata';

  getCurrentTime(): Date {
    return this.currentTime;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  advanceTime(durationMs: number): void {
    this.currentTime = new Date(this.currentTime.getTime() + durationMs);
  }
}

class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private isOnline = true;

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}

class MemorySecretStore implements SecretStore {
  readonly secretByName = new Map<SecretName, string>();

  async getSecret(name: SecretName): Promise<string | null> {
    return this.secretByName.get(name) ?? null;
  }

  async setSecret(name: SecretName, value: string): Promise<void> {
    this.secretByName.set(name, value);
  }

  async deleteSecret(name: SecretName): Promise<void> {
    this.secretByName.delete(name);
  }
}

export function createFakeCorePorts() {
  const api = new FakeApi();
  const ports = {
    clock: new FakeDeviceClock(),
    deviceSystem: {
      getDeviceName: () => 'Test phone',
      getLocale: () => ({ languageCode: 'en', regionCode: 'IN' }),
      openAppSettings: () => Promise.resolve(),
    },
    fetch: api.fetch,
    loadTranslations: () => Promise.resolve({}),
    networkMonitor: new FakeNetworkMonitor(),
    random: { generateId: () => randomUUID(), generateBytes: (byteCount: number) => randomBytes(byteCount) },
    secretStore: new MemorySecretStore(),
    storageProvider: new MemoryStorageProvider(),
  } satisfies CorePorts;
  return { ...ports, api };
}
