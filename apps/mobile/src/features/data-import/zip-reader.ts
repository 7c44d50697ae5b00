import { ImportFileError } from '@wellness/domain';
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import type { Bytes } from '../../ports/attachments-ports';
import type { PickedDocument } from '../../ports/data-import-ports';

// fflate reads an archive either whole or front to back, and an import needs single files out of gigabytes.
// Offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_END_RECORD_BYTE_COUNT = 56;
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const LOCAL_HEADER_BYTE_COUNT = 30;
const COMMENT_MAX_BYTE_COUNT = 0xffff;
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

const DIRECTORY_MAX_BYTE_COUNT = 16 * 1024 ** 2;
const CHUNK_BYTE_COUNT = 64 * 1024;

export interface ZipEntry {
  path: string;
  isCompressed: boolean;
  crc: number;
  byteCount: number;
  storedByteCount: number;
  headerOffset: number;
}

async function readExactly(document: PickedDocument, offset: number, byteCount: number): Promise<Bytes> {
  if (offset + byteCount > document.byteCount) throw new ImportFileError('truncated');
  return document.readBytes(offset, byteCount);
}

/** Reads an unsigned little-endian integer. */
function readInteger(bytes: Bytes, offset: number, byteCount: 2 | 4 | 8): number {
  if (offset + byteCount > bytes.length) throw new ImportFileError('truncated');
  return bytes.subarray(offset, offset + byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
}

async function locateDirectory(document: PickedDocument): Promise<{ offset: number; byteCount: number }> {
  const tailByteCount = Math.min(
    document.byteCount,
    ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + COMMENT_MAX_BYTE_COUNT,
  );
  const tail = await readExactly(document, document.byteCount - tailByteCount, tailByteCount);
  let endOffset = tail.length - END_RECORD.byteCount;
  while (endOffset >= 0 && readInteger(tail, endOffset, 4) !== END_RECORD.signature) endOffset -= 1;
  if (endOffset < 0) throw new ImportFileError('truncated');

  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (locatorOffset < 0 || readInteger(tail, locatorOffset, 4) !== ZIP64_LOCATOR.signature) {
    return { byteCount: readInteger(tail, endOffset + 12, 4), offset: readInteger(tail, endOffset + 16, 4) };
  }
  const record = await readExactly(document, readInteger(tail, locatorOffset + 8, 8), ZIP64_END_RECORD_BYTE_COUNT);
  return { byteCount: readInteger(record, 40, 8), offset: readInteger(record, 48, 8) };
}

function readZip64Value(extraFields: Bytes, valueIndex: number): number {
  let offset = 0;
  while (readInteger(extraFields, offset, 2) !== ZIP64_FIELD_ID) offset += 4 + readInteger(extraFields, offset + 2, 2);
  return readInteger(extraFields, offset + 4 + valueIndex * 8, 8);
}

function parseDirectoryHeader(bytes: Bytes): { entry: ZipEntry; headerByteCount: number } {
  if (readInteger(bytes, 0, 4) !== DIRECTORY_HEADER.signature) throw new ImportFileError('truncated');
  if ((readInteger(bytes, 8, 2) & 1) === 1) throw new ImportFileError('encrypted');
  const pathEnd = DIRECTORY_HEADER.byteCount + readInteger(bytes, 28, 2);
  const extraEnd = pathEnd + readInteger(bytes, 30, 2);
  const entry: ZipEntry = {
    path: strFromU8(bytes.subarray(DIRECTORY_HEADER.byteCount, pathEnd)).replaceAll('\\', '/'),
    isCompressed: readInteger(bytes, 10, 2) !== 0,
    crc: readInteger(bytes, 16, 4),
    storedByteCount: readInteger(bytes, 20, 4),
    byteCount: readInteger(bytes, 24, 4),
    headerOffset: readInteger(bytes, 42, 4),
  };
  const zip64Keys = (['byteCount', 'storedByteCount', 'headerOffset'] as const).filter(
    (key) => entry[key] === ZIP64_PLACEHOLDER,
  );
  for (const [index, key] of zip64Keys.entries()) entry[key] = readZip64Value(bytes.subarray(pathEnd, extraEnd), index);
  return { entry, headerByteCount: extraEnd + readInteger(bytes, 32, 2) };
}

export async function isZipArchive(document: PickedDocument): Promise<boolean> {
  return strFromU8(await document.readBytes(0, 4), true) === 'PK\x03\x04';
}

/** Reads only the central directory. */
export async function listZipEntries(document: PickedDocument): Promise<ZipEntry[]> {
  const { offset, byteCount } = await locateDirectory(document);
  if (byteCount > DIRECTORY_MAX_BYTE_COUNT) throw new ImportFileError('too_large');
  const entries: ZipEntry[] = [];
  let remainingBytes = await readExactly(document, offset, byteCount);
  while (remainingBytes.length > 0) {
    const { entry, headerByteCount } = parseDirectoryHeader(remainingBytes);
    entries.push(entry);
    remainingBytes = remainingBytes.subarray(headerByteCount);
  }
  return entries;
}

function computeCrc(bytes: Bytes): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

/** Allocates entry.byteCount bytes, which the caller limits. Content that inflates to more than that is refused. */
export async function readZipEntry(document: PickedDocument, entry: ZipEntry): Promise<Bytes> {
  const header = await readExactly(document, entry.headerOffset, LOCAL_HEADER_BYTE_COUNT);
  const dataOffset = entry.headerOffset + header.length + readInteger(header, 26, 2) + readInteger(header, 28, 2);
  const content = new Uint8Array(entry.byteCount);
  let contentOffset = 0;
  const appendChunk = (chunk: Uint8Array) => {
    content.set(chunk, contentOffset);
    contentOffset += chunk.length;
  };
  const inflater = new Inflate(appendChunk);

  for (let offset = 0; offset < entry.storedByteCount; offset += CHUNK_BYTE_COUNT) {
    const byteCount = Math.min(CHUNK_BYTE_COUNT, entry.storedByteCount - offset);
    const chunk = await readExactly(document, dataOffset + offset, byteCount);
    try {
      if (entry.isCompressed) inflater.push(chunk, offset + byteCount === entry.storedByteCount);
      else appendChunk(chunk);
    } catch {
      throw new ImportFileError('truncated');
    }
  }
  if (computeCrc(content) !== entry.crc) throw new ImportFileError('truncated');
  return content;
}
