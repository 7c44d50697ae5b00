import { REGIONS, type Region } from '@wellness/domain';
import Joi from 'joi';
import type { LevelWithSilent } from 'pino';
import { readAppLinkConfig, type AppLinkConfig } from './app-link-config.ts';
import { createServiceUrlSchema, httpsUrlSchema, readVariables, type Environment } from './environment.ts';

const KEY_PATTERN = /^[A-Za-z0-9+/]{43}=$/;

/** What any process needs to read a region's data. */
export interface StorageConfig {
  region: Region;
  databaseUrl: string;
  databasePoolSize: number;
  /** Never empty, and in the order of MASTER_KEYS. */
  masterKeyByVersion: ReadonlyMap<number, Buffer>;
  hashKey: Buffer;
}

export interface ServerConfig extends StorageConfig {
  /** The origin in links, with no trailing slash. */
  publicUrl: string;
  tokenKey: Buffer;
  appLinks: AppLinkConfig;
}

interface ProcessConfig {
  host: string;
  port: number;
  metricsHost: string;
  metricsPort: number;
  logLevel: LevelWithSilent;
  trustedProxies: string[];
}

function parseKey(text: string): Buffer {
  if (!KEY_PATTERN.test(text)) throw new Error('must hold 32 bytes in base64 (openssl rand -base64 32)');
  return Buffer.from(text, 'base64');
}

function parseMasterKeys(text: string): Map<number, Buffer> {
  const masterKeyByVersion = new Map<number, Buffer>();
  for (const entry of text.split(',')) {
    const [, version, key] = /^(\d{1,9}):(.+)$/.exec(entry.trim()) ?? [];
    if (key === undefined || masterKeyByVersion.has(Number(version))) {
      throw new Error('must be a comma-separated list of VERSION:KEY with distinct versions');
    }
    masterKeyByVersion.set(Number(version), parseKey(key));
  }
  return masterKeyByVersion;
}

function parseAddressRanges(text: string): string[] {
  const ranges = text.split(',').map((range) => range.trim());
  if (Joi.array().items(Joi.string().ip()).validate(ranges).error) {
    throw new Error('must be a comma-separated list of IP addresses or CIDR ranges');
  }
  return ranges;
}

export function readStorageConfig(environment: Environment): StorageConfig {
  const variables = readVariables<{
    REGION: Region;
    DATABASE_URL: string;
    DATABASE_POOL_SIZE: number;
    MASTER_KEYS: Map<number, Buffer>;
    HASH_KEY: Buffer;
  }>(environment, {
    REGION: Joi.string().valid(...REGIONS),
    DATABASE_URL: createServiceUrlSchema(
      ['postgresql:', 'postgres:'],
      (url) => url.searchParams.get('sslmode') === 'verify-full',
    ),
    DATABASE_POOL_SIZE: Joi.number().integer().min(2).optional().default(10),
    MASTER_KEYS: Joi.string().custom(parseMasterKeys),
    HASH_KEY: Joi.string().custom(parseKey),
  });
  return {
    region: variables.REGION,
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    masterKeyByVersion: variables.MASTER_KEYS,
    hashKey: variables.HASH_KEY,
  };
}

export function readServerConfig(environment: Environment): ServerConfig & ProcessConfig {
  const storageConfig = readStorageConfig(environment);
  const variables = readVariables<{
    PUBLIC_URL: string;
    TOKEN_KEY: Buffer;
    HOST: string;
    PORT: number;
    METRICS_HOST: string;
    METRICS_PORT: number;
    LOG_LEVEL: LevelWithSilent;
    TRUSTED_PROXIES?: string[];
  }>(environment, {
    PUBLIC_URL: httpsUrlSchema,
    TOKEN_KEY: Joi.string().custom(parseKey),
    HOST: Joi.string().hostname().optional().default('127.0.0.1'),
    PORT: Joi.number().port().optional().default(3000),
    METRICS_HOST: Joi.string().hostname().optional().default('127.0.0.1'),
    METRICS_PORT: Joi.number().port().optional().default(9464),
    LOG_LEVEL: Joi.string().valid('debug', 'info', 'warn', 'error', 'silent').optional().default('info'),
    TRUSTED_PROXIES: Joi.string().custom(parseAddressRanges).optional(),
  });
  return {
    ...storageConfig,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    tokenKey: variables.TOKEN_KEY,
    appLinks: readAppLinkConfig(environment),
    host: variables.HOST,
    port: variables.PORT,
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES ?? [],
  };
}
