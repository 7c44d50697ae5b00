import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { Bytes } from '../../ports/attachments-ports';
import type { DocumentPicker } from '../../ports/data-import-ports';
import { deleteIfPresent } from '../attachments/temporary-media';

/** Where expo-document-picker puts its copies, on iOS and Android. */
const getCopyDirectory = () => new Directory(Paths.cache, 'DocumentPicker');

async function readRange(file: File, offset: number, byteCount: number): Promise<Bytes> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export const nativeDocumentPicker: DocumentPicker = {
  // Providers report many MIME types for CSV, so every type is offered. Only a copy is certain to be seekable.
  async pickDocument() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return {
      byteCount: file.size,
      readBytes: (offset, byteCount) => readRange(file, offset, byteCount),
    };
  },

  async writeTemporaryPhoto(fileName, bytes) {
    const file = new File(getCopyDirectory(), fileName);
    await file.write(bytes);
    return file.uri;
  },

  deleteCopies: () => deleteIfPresent(getCopyDirectory()),
};
