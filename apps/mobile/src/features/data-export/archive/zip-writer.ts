import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { ExportFileWriter } from '../../../ports/data-export-ports';

/** The limits of a ZIP file without ZIP64, which fflate does not write. */
const MAX_FILE_COUNT = 0xffff;
const MAX_BYTE_COUNT = 0xffffffff;

export interface JsonArrayWriter {
  appendItems(items: readonly unknown[]): Promise<void>;
  endArray(): Promise<void>;
}

/** Write one file at a time. A call resolves when its bytes are on disk, so memory holds only the current chunk. */
export interface ZipWriter {
  addFile(path: string, content: Uint8Array | string): Promise<void>;
  startJsonArray(path: string): JsonArrayWriter;
  endArchive(): Promise<void>;
}

export function createZipWriter(output: ExportFileWriter): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let fileCount = 0;
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
    byteCount += chunk.length;
  });

  function addStream<Stream extends ZipPassThrough | ZipDeflate>(stream: Stream): Stream {
    fileCount += 1;
    zip.add(stream);
    return stream;
  }

  async function flushChunks(): Promise<void> {
    if (fileCount > MAX_FILE_COUNT || byteCount > MAX_BYTE_COUNT) {
      throw new RangeError(`fileCount=${fileCount} or byteCount=${byteCount} exceeds the ZIP format's limit`);
    }
    for (const chunk of pendingChunks.splice(0)) await output.writeBytes(chunk);
  }

  return {
    addFile(path, content) {
      addStream(new ZipPassThrough(path)).push(typeof content === 'string' ? strToU8(content) : content, true);
      return flushChunks();
    },

    startJsonArray(path) {
      const stream = addStream(new ZipDeflate(path, { level: 1 }));
      let separator = '\n';
      stream.push(strToU8('['));
      return {
        async appendItems(items) {
          if (items.length === 0) return;
          stream.push(strToU8(separator + items.map((item) => JSON.stringify(item)).join(',\n')));
          separator = ',\n';
          await flushChunks();
        },
        endArray() {
          stream.push(strToU8('\n]\n'), true);
          return flushChunks();
        },
      };
    },

    endArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
