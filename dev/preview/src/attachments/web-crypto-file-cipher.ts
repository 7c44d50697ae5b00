import type { Bytes, FileCipher } from '@wellness/mobile/src/ports/attachments-ports';

const NONCE_BYTE_COUNT = 12;

const importKey = (key: Bytes) => crypto.subtle.importKey('raw', key, 'AES-GCM', false, ['encrypt', 'decrypt']);

function createParameters(nonce: Bytes, fileName: string): AesGcmParams {
  return { name: 'AES-GCM', iv: nonce, additionalData: new TextEncoder().encode(fileName) };
}

export const webCryptoFileCipher: FileCipher = {
  async encryptBytes(key, fileName, bytes) {
    const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
    const ciphertext = await crypto.subtle.encrypt(createParameters(nonce, fileName), await importKey(key), bytes);
    const encryptedBytes = new Uint8Array(NONCE_BYTE_COUNT + ciphertext.byteLength);
    encryptedBytes.set(nonce);
    encryptedBytes.set(new Uint8Array(ciphertext), NONCE_BYTE_COUNT);
    return encryptedBytes;
  },

  async decryptBytes(key, fileName, encryptedBytes) {
    const parameters = createParameters(encryptedBytes.subarray(0, NONCE_BYTE_COUNT), fileName);
    const ciphertext = encryptedBytes.subarray(NONCE_BYTE_COUNT);
    return new Uint8Array(await crypto.subtle.decrypt(parameters, await importKey(key), ciphertext));
  },

  computeDigest: (bytes) => crypto.subtle.digest('SHA-256', bytes),
};
