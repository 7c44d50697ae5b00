import { createHash } from 'node:crypto';
import type { ServerConfig } from '@wellness/server/src/config/server-config.ts';

/** Small, because three regions and any number of test servers share one PostgreSQL server. */
const DATABASE_POOL_SIZE = 4;

/** The keys are derived from constants, so that a second run can decrypt the data of the first. */
export function createDevConfig(settings: Pick<ServerConfig, 'region' | 'databaseUrl' | 'publicUrl'>): ServerConfig {
  const deriveKey = (name: string) => createHash('sha256').update(`development:${settings.region}:${name}`).digest();
  return {
    ...settings,
    databasePoolSize: DATABASE_POOL_SIZE,
    masterKeyByVersion: new Map([[1, deriveKey('master')]]),
    hashKey: deriveKey('hash'),
    tokenKey: deriveKey('token'),
    // No phone reads these: link verification needs HTTPS.
    appLinks: {
      iosAppId: 'ABCDE12345.test.example.app',
      androidPackageName: 'test.example.app',
      androidFingerprints: [],
    },
  };
}
