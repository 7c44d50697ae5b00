import type { DataImportPorts, PickedDocument } from '@wellness/mobile/src/ports/data-import-ports';
import { readPreviewSetting } from '../preview-controls';

function createPickedDocument(file: File): PickedDocument {
  return {
    byteCount: file.size,
    readBytes: async (offset, byteCount) => new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
  };
}

function pickDocument(): Promise<PickedDocument | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ? createPickedDocument(input.files[0]) : null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function writeTemporaryPhoto(_fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const result = readPreviewSetting<'written' | 'pending'>('importWriteResult', 'written');
  if (result === 'pending') return new Promise(() => undefined);
  return Promise.resolve(URL.createObjectURL(new Blob([bytes])));
}

export function createPreviewDataImportPorts(): DataImportPorts {
  return {
    documentPicker: {
      pickDocument,
      writeTemporaryPhoto,
      deleteCopies: () => undefined,
    },
  };
}
