import { getDocumentAsync } from 'expo-document-picker';
import { deletedUris } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import {
  createNativeExportDirectory,
  deleteLeftoverExports,
} from '../../src/adapters/data-export/native-export-directory';
import { nativeDocumentPicker } from '../../src/adapters/data-import/native-document-picker';

jest.mock('expo-file-system', () => {
  const deletedUris = [];
  const openHandle = () => ({
    offset: 0,
    async readBytes(byteCount) {
      return [10, 11, 12, 13].slice(this.offset, this.offset + byteCount);
    },
    close: jest.fn(),
  });
  const Entry = jest.fn((...segments) => {
    const uri = segments.map((segment) => segment.uri ?? segment).join('/');
    return { uri, exists: true, create: jest.fn(), open: openHandle, delete: () => deletedUris.push(uri) };
  });
  return { deletedUris, File: Entry, Directory: Entry, FileMode: {}, Paths: { cache: 'cache' } };
});
jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('nativeDocumentPicker', () => {
  it('resolves to null for a cancelled pick', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await nativeDocumentPicker.pickDocument()).toBeNull();
  });

  it('reads only the requested range', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'picked.zip' }] });
    expect(await (await nativeDocumentPicker.pickDocument()).readBytes(1, 2)).toEqual([11, 12]);
  });
});

describe('the native export directory', () => {
  it('shares a file from the cache with its media type', async () => {
    await createNativeExportDirectory().shareFile('a.pdf');
    expect(shareAsync).toHaveBeenCalledWith('cache/exports/id/a.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('deletes the exports and printed files of a killed process', () => {
    deleteLeftoverExports();
    expect(deletedUris).toEqual(['cache/exports', 'cache/Print']);
  });
});
