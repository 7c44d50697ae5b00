import { deleteMMKV } from 'react-native-mmkv';
import { loadAssetFile } from '../../src/adapters/core/asset-file';
import { createMmkvStorageProvider } from '../../src/adapters/core/mmkv-storage-provider';

const mockFileById = new Map();

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('react-native-mmkv', () => ({
  // Like MMKV, an open file keeps the key that it was first opened with.
  createMMKV({ id, encryptionKey }) {
    if (!mockFileById.has(id)) mockFileById.set(id, { encryptionKey, values: new Map() });
    const { values } = mockFileById.get(id);
    return {
      contains: (key) => values.has(key),
      getString: (key) => values.get(key),
      set: (key, value) => values.set(key, value),
      remove: (key) => values.delete(key),
      getAllKeys: () => [...values.keys()],
      clearAll: () => values.clear(),
    };
  },
  deleteMMKV: jest.fn((id) => mockFileById.delete(id)),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ uri })) }));
jest.mock('expo-asset', () => {
  const Asset = jest.fn(({ hash, type }) => ({
    downloadAsync: async () => ({ localUri: `file:///cache/${hash}.${type}` }),
  }));
  const androidImage = { type: 'svg', hash: 'abc', uri: 'assets_cover', localUri: 'assets_cover' };
  Asset.fromModule = () => ({ ...androidImage, downloadAsync: async () => androidImage });
  return { Asset };
});

describe('the MMKV storage provider', () => {
  const listEncryptedFiles = () => [...mockFileById.values()].filter(({ encryptionKey }) => encryptionKey);
  let provider;
  let storage;

  beforeEach(() => {
    mockFileById.clear();
    jest.clearAllMocks();
    provider = createMmkvStorageProvider();
    storage = provider.openStorage('account', 'first key');
    storage.setString('entry', 'text');
  });

  it('keeps values for the next launch', () => {
    expect(createMmkvStorageProvider().openStorage('account', 'first key').getString('entry')).toBe('text');
  });

  it('reports a deleted storage as missing', () => {
    provider.deleteStorage('account');
    expect(provider.hasStorage('account')).toBe(false);
  });

  it('empties a deleted storage at once', () => {
    provider.deleteStorage('account');
    expect(listEncryptedFiles().map(({ values }) => values.size)).toEqual([0]);
  });

  it('does not free an instance that this process has opened', () => {
    provider.deleteStorage('account');
    expect(deleteMMKV).not.toHaveBeenCalled();
  });

  it('removes the file of a deleted storage at the next launch', () => {
    provider.deleteStorage('account');
    createMmkvStorageProvider().openStorage('device');
    expect(listEncryptedFiles()).toEqual([]);
  });

  it('encrypts a storage that is created again with its new key', () => {
    provider.deleteStorage('account');
    provider.openStorage('account', 'second key').setString('entry', 'text');
    expect(listEncryptedFiles().find(({ values }) => values.has('entry')).encryptionKey).toBe('second key');
  });

  it('refuses a write after deletion', () => {
    provider.deleteStorage('account');
    expect(() => storage.setString('entry', 'text')).toThrow('Storage name=account is closed');
  });
});

describe('loadAssetFile', () => {
  it('returns a file for an image that Android bundles as a resource', async () => {
    expect(await loadAssetFile(1)).toEqual({ uri: 'file:///cache/abc.svg' });
  });
});
