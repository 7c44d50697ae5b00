import { describe, expect, it } from 'vitest';
import { readServerConfig } from '../../src/config/server-config.ts';
import { PRODUCTION_ENVIRONMENT } from '../support/production-environment.ts';

const readConfig = (overrides: object) => readServerConfig({ ...PRODUCTION_ENVIRONMENT, ...overrides });

describe('readServerConfig', () => {
  it('listens on loopback by default', () => {
    expect(readConfig({})).toMatchObject({ host: '127.0.0.1', port: 3000 });
  });

  it('trusts no proxy by default', () => {
    expect(readConfig({}).trustedProxies).toEqual([]);
  });

  it.each(['REGION', 'PUBLIC_URL', 'DATABASE_URL', 'MASTER_KEYS', 'HASH_KEY', 'TOKEN_KEY'])('requires %s', (name) => {
    expect(() => readConfig({ [name]: '' })).toThrow(`${name} is required`);
  });

  it.each([
    ['TOKEN_KEY', 'hunter2'],
    ['MASTER_KEYS', '1:hunter2'],
    ['MASTER_KEYS', 'hunter2'],
    ['PUBLIC_URL', 'http://hunter2.example.test'],
    ['DATABASE_URL', 'postgresql://app:hunter2@db.example.test/wellness'],
    ['TRUSTED_PROXIES', 'hunter2'],
    ['PORT', 'hunter2'],
  ])('names an invalid %s without quoting %s', (name, value) => {
    expect(() => readConfig({ [name]: value })).toThrow(
      new RegExp(`^Invalid configuration: ${name} must (?!.*hunter2)`),
    );
  });

  it('accepts a remote database with verified TLS', () => {
    const databaseUrl = 'postgresql://app@db.example.test/wellness?sslmode=verify-full';
    expect(readConfig({ DATABASE_URL: databaseUrl })).toMatchObject({ databaseUrl });
  });

  it('removes a trailing slash from PUBLIC_URL', () => {
    expect(readConfig({ PUBLIC_URL: 'https://in.example.test/' }).publicUrl).toBe('https://in.example.test');
  });

  it('reads several master key versions', () => {
    const { masterKeyByVersion } = readConfig({ MASTER_KEYS: `1:${'A'.repeat(43)}=, 2:${'B'.repeat(43)}=` });
    expect([...masterKeyByVersion.keys()]).toEqual([1, 2]);
  });
});
