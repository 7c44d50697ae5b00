import type { ExportDirectory } from '../../src/ports/data-export-ports';

/** A printed file holds its HTML. */
export class MemoryExportDirectory implements ExportDirectory {
  readonly chunksByFileName = new Map<string, Uint8Array[]>();
  readonly sharedFileNames: string[] = [];

  createFile(fileName: string) {
    const chunks: Uint8Array[] = [];
    this.chunksByFileName.set(fileName, chunks);
    return { writeBytes: async (bytes: Uint8Array) => void chunks.push(bytes), close: () => undefined };
  }

  printPdf = (fileName: string, html: string) => this.createFile(fileName).writeBytes(new TextEncoder().encode(html));
  shareFile = async (fileName: string) => void this.sharedFileNames.push(fileName);
  deleteFiles = () => this.chunksByFileName.clear();
}
