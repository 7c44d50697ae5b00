import type { KeyValueStorage } from '../../ports/key-value-storage';

const FORMAT_VERSION = 1;

interface StoredValue<Value> {
  formatVersion: number;
  value: Value;
}

/** Storage returned a value that cannot be parsed. Unlike a storage failure, a retry does not help. */
export class MalformedValueError extends Error {}

function parseStoredValue<Value>(text: string): StoredValue<Value> | null {
  try {
    return JSON.parse(text) as StoredValue<Value> | null;
  } catch {
    // The SyntaxError quotes the stored text, which must not reach a log.
    return null;
  }
}

/** Returns undefined for a missing key, and throws for a value that this version of the app cannot read. */
export function readStoredValue<Value>(storage: KeyValueStorage, key: string): Value | undefined {
  const text = storage.getString(key);
  if (text === undefined) return undefined;
  const stored = parseStoredValue<Value>(text);
  if (stored?.formatVersion !== FORMAT_VERSION) {
    throw new MalformedValueError(`The value at key=${key} is not JSON with formatVersion=${FORMAT_VERSION}`);
  }
  return stored.value;
}

export function writeStoredValue(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.setString(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
}

/** Returns undefined in place of a MalformedValueError. A storage failure still throws. */
export function skipMalformedValue<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof MalformedValueError) return undefined;
    throw error;
  }
}
