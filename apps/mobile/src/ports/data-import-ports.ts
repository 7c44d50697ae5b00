import type { Bytes } from './attachments-ports';

export interface PickedDocument {
  byteCount: number;
  /** Resolves to fewer than byteCount bytes at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Bytes>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. The system picker needs no permission. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Resolves to a URI for PhotoPicker.preparePhoto and releasePhoto. */
  writeTemporaryPhoto(fileName: string, bytes: Bytes): Promise<string>;
  /** Deletes the app's unencrypted copies of picked documents. The user's own files are not touched. */
  deleteCopies(): void;
}

export interface DataImportPorts {
  documentPicker: DocumentPicker;
}
