import { decodeDrawing } from '@wellness/domain';
import { exceedsJsonLimits } from '../../http/json-limits.ts';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Judges by content, because the sender chooses the Content-Type. */
export function isSupportedFile(bytes: Buffer): boolean {
  const isJpeg = bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
  const isMp4 = bytes.toString('latin1', 4, 8) === 'ftyp';
  return isJpeg || isMp4 || (!exceedsJsonLimits(bytes.toString()) && decodeDrawing(bytes) !== null);
}
