import type { Bytes } from '../../src/ports/attachments-ports';
import type { DataImportPorts, DocumentPicker, PickedDocument } from '../../src/ports/data-import-ports';

export class MemoryDocument implements PickedDocument {
  readonly byteCount: number;
  readByteCount = 0;
  private readonly bytes: Uint8Array;

  constructor(content: string | Uint8Array) {
    this.bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.byteCount = this.bytes.length;
  }

  async readBytes(offset: number, byteCount: number): Promise<Bytes> {
    const bytes = new Uint8Array(this.bytes.subarray(offset, offset + byteCount));
    this.readByteCount += bytes.length;
    return bytes;
  }
}

class FakeDocumentPicker implements DocumentPicker {
  document: PickedDocument | null = null;

  pickDocument = async () => this.document;
  writeTemporaryPhoto = async (fileName: string) => fileName;
  deleteCopies = () => undefined;
}

export function createFakeDataImportPorts() {
  return { documentPicker: new FakeDocumentPicker() } satisfies DataImportPorts;
}
