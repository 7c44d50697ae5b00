import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
const NONCES_PER_REFILL = 256;

let unusedRandomBytes = Buffer.alloc(0);

/** Takes random bytes in bulk, because one call of randomBytes costs half as much as encrypting a record. */
function generateNonce(): Buffer {
  if (unusedRandomBytes.length === 0) unusedRandomBytes = randomBytes(NONCES_PER_REFILL * NONCE_BYTE_COUNT);
  const nonce = unusedRandomBytes.subarray(0, NONCE_BYTE_COUNT);
  unusedRandomBytes = unusedRandomBytes.subarray(NONCE_BYTE_COUNT);
  return nonce;
}

/**
 * Encrypts with AES-256-GCM into nonce, ciphertext and tag, in that order.
 * rowId is associated data: a value copied to another row fails to decrypt.
 */
export class DataKey {
  readonly #key: Buffer;

  constructor(key: Buffer) {
    this.#key = key;
  }

  encryptBytes(rowId: string, bytes: Uint8Array): Buffer {
    const nonce = generateNonce();
    const cipher = createCipheriv(ALGORITHM, this.#key, nonce).setAAD(Buffer.from(rowId));
    return Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  }

  decryptBytes(rowId: string, encrypted: Uint8Array): Buffer {
    const nonce = encrypted.subarray(0, NONCE_BYTE_COUNT);
    const decipher = createDecipheriv(ALGORITHM, this.#key, nonce, { authTagLength: TAG_BYTE_COUNT })
      .setAAD(Buffer.from(rowId))
      .setAuthTag(encrypted.subarray(-TAG_BYTE_COUNT));
    return Buffer.concat([decipher.update(encrypted.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT)), decipher.final()]);
  }

  encryptText(rowId: string, text: string): Buffer {
    return this.encryptBytes(rowId, Buffer.from(text));
  }

  decryptText(rowId: string, encrypted: Uint8Array): string {
    return this.decryptBytes(rowId, encrypted).toString();
  }

  encryptJson(rowId: string, value: unknown): Buffer {
    return this.encryptText(rowId, JSON.stringify(value));
  }

  /** Value must be the type that encryptJson received. It is not validated again. */
  decryptJson<Value>(rowId: string, encrypted: Uint8Array): Value {
    return JSON.parse(this.decryptText(rowId, encrypted)) as Value;
  }
}
