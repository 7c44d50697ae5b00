import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
} from 'expo-crypto';
import type { FileCipher } from '../../ports/attachments-ports';

// expo-crypto reads a string as base64, so the name is passed as bytes.
const createOptions = (fileName: string) => ({ additionalData: new TextEncoder().encode(fileName) });

export const nativeFileCipher: FileCipher = {
  async encryptBytes(key, fileName, bytes) {
    const sealedData = await aesEncryptAsync(bytes, await AESEncryptionKey.import(key), createOptions(fileName));
    return new Uint8Array(await sealedData.combined());
  },

  async decryptBytes(key, fileName, encryptedBytes) {
    const sealedData = AESSealedData.fromCombined(encryptedBytes);
    const bytes = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), createOptions(fileName));
    return new Uint8Array(bytes);
  },

  computeDigest: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
};
