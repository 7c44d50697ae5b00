import Joi from 'joi';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export type Environment = Record<string, string | undefined>;

export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

/** Variables are required unless their schema is optional(). Throws a ConfigError that names each invalid one. */
export function readVariables<Variables extends object>(
  environment: Environment,
  schemas: Record<keyof Variables, Joi.Schema>,
): Variables {
  const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = Joi.object<Variables>(schemas).validate(nonEmptyVariables, {
    presence: 'required',
    abortEarly: false,
    stripUnknown: true,
    errors: { wrap: { label: false } },
    // The default message for a pattern quotes the value, which can be a secret.
    messages: { 'string.pattern.base': '{#label} has an invalid format', 'any.custom': '{#label} {#error.message}' },
  });
  if (result.error) throw new ConfigError(`Invalid configuration: ${result.error.message}`);
  return result.value;
}

/** A URL with one of protocols. Unless its host is loopback or a Unix socket, isEncrypted must accept it. */
export function createServiceUrlSchema(protocols: string[], isEncrypted: (url: URL) => boolean): Joi.StringSchema {
  return Joi.string().custom((text: string) => {
    const url = URL.parse(text);
    if (!url || !protocols.includes(url.protocol)) throw new Error(`must be a URL with ${protocols.join(' or ')}`);
    // Only in a PostgreSQL URL does a host parameter replace the host name.
    const host = (url.protocol.startsWith('postgres') && url.searchParams.get('host')) || url.hostname;
    const isLocal = host.startsWith('/') || LOOPBACK_HOSTNAMES.includes(host);
    if (!isLocal && !isEncrypted(url)) throw new Error('must use TLS unless its host is loopback');
    return text;
  });
}

export const httpsUrlSchema = createServiceUrlSchema(['https:', 'http:'], (url) => url.protocol === 'https:');
