import { ImportFileError } from './import-entry.ts';

const ENCODING_BY_BYTE_ORDER_MARK: Record<number, string> = { 0xfffe: 'utf-16le', 0xfeff: 'utf-16be' };

/** Another alphabet gives a run of non-ASCII characters, and damaged UTF-8 gives "Ã©" for "é" and "â€™" for "’". */
const WRONG_CODE_PAGE_PATTERN = /\P{ASCII}{5}|[ÂÃ][¡-¿]|â€|ðŸ/u;
const SAMPLE_CONTEXT_LENGTH = 20;

interface DecodedImportText {
  text: string;
  /** Words with a non-ASCII character, when Windows-1252 was assumed. Only their author can confirm them. */
  encodingSample: string | null;
}

/** Returns null when bytes is not valid in encoding. */
function decodeStrictly(bytes: Uint8Array, encoding: string): string | null {
  try {
    const text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
    // UTF-32, and UTF-16 without a byte order mark, decode without an error but have U+0000 beside each letter.
    return text.slice(0, 2).includes('\0') ? null : text;
  } catch {
    return null;
  }
}

function getEncodingSample(text: string): string {
  const index = text.search(/\P{ASCII}/u);
  const context = text.slice(Math.max(0, index - SAMPLE_CONTEXT_LENGTH), index + SAMPLE_CONTEXT_LENGTH);
  return (
    context
      .split(/[,;|"\t\r\n]/)
      .find((cell) => /\P{ASCII}/u.test(cell))
      ?.trim() ?? ''
  );
}

/** Reads UTF-8, UTF-16 with a byte order mark, and the Windows-1252 that Excel writes as "CSV". */
export function decodeImportText(bytes: Uint8Array): DecodedImportText {
  const [firstByte = 0, secondByte = 0] = bytes;
  const declaredEncoding = ENCODING_BY_BYTE_ORDER_MARK[firstByte * 256 + secondByte];
  const unicodeText = decodeStrictly(bytes, declaredEncoding ?? 'utf-8');
  if (unicodeText !== null) return { text: unicodeText, encodingSample: null };

  const text = declaredEncoding === undefined ? decodeStrictly(bytes, 'windows-1252') : null;
  if (text === null || WRONG_CODE_PAGE_PATTERN.test(text)) throw new ImportFileError('unknown_encoding');
  return { text, encodingSample: getEncodingSample(text) };
}
