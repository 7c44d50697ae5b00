import type { Bytes } from '../../ports/attachments-ports';

const BASE64_CHUNK_BYTE_COUNT = 8192;

/** A data URL shows a photo without writing it to disk unencrypted. */
export function encodePhotoUrl(bytes: Bytes): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_BYTE_COUNT) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + BASE64_CHUNK_BYTE_COUNT));
  }
  return `data:image/jpeg;base64,${btoa(binaryText)}`;
}
