import type { CorePorts } from '../../ports/core-ports';
import type { KeyValueStorage } from '../../ports/key-value-storage';

const FORMAT_VERSION_KEY = 'storageFormatVersion';
const FORMAT_VERSION = '1';
/** Base64 encodes 24 bytes as the 32 characters that MMKV takes for AES-256. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;

type Dependencies = Pick<CorePorts, 'storageProvider' | 'secretStore' | 'random'>;
type EncryptionKeys = Record<string, string>;

const getStorageName = (userId: string) => `account-${userId}`;

/** A malformed secret holds no usable key. Existing storage then stays closed until a sign-out deletes it. */
async function readEncryptionKeys({ secretStore }: Dependencies): Promise<EncryptionKeys> {
  const json = (await secretStore.getSecret('storageKeys')) ?? '{}';
  try {
    return JSON.parse(json) as EncryptionKeys;
  } catch {
    return {};
  }
}

async function removeUnusedEncryptionKeys(ports: Dependencies): Promise<void> {
  const entries = Object.entries(await readEncryptionKeys(ports));
  const usedEntries = entries.filter(([name]) => ports.storageProvider.hasStorage(name));
  await ports.secretStore.setSecret('storageKeys', JSON.stringify(Object.fromEntries(usedEntries)));
}

async function getOrCreateEncryptionKey(ports: Dependencies, name: string): Promise<string> {
  const encryptionKeys = await readEncryptionKeys(ports);
  const existingKey = encryptionKeys[name];
  if (existingKey !== undefined) return existingKey;
  // Opening an existing file with a new key would overwrite it.
  if (ports.storageProvider.hasStorage(name)) throw new Error(`No encryption key for existing storage name=${name}`);
  const newKey = btoa(String.fromCharCode(...ports.random.generateBytes(ENCRYPTION_KEY_BYTE_COUNT)));
  await ports.secretStore.setSecret('storageKeys', JSON.stringify({ ...encryptionKeys, [name]: newKey }));
  return newKey;
}

export async function openAccountStorage(ports: Dependencies, userId: string): Promise<KeyValueStorage> {
  const name = getStorageName(userId);
  const storage = ports.storageProvider.openStorage(name, await getOrCreateEncryptionKey(ports, name));
  if (storage.getString(FORMAT_VERSION_KEY) === undefined) storage.setString(FORMAT_VERSION_KEY, FORMAT_VERSION);
  const formatVersion = storage.getString(FORMAT_VERSION_KEY);
  if (formatVersion !== FORMAT_VERSION) throw new Error(`Unsupported ${FORMAT_VERSION_KEY}=${formatVersion}`);
  return storage;
}

export async function deleteAccountStorage(ports: Dependencies, userId: string): Promise<void> {
  ports.storageProvider.deleteStorage(getStorageName(userId));
  await removeUnusedEncryptionKeys(ports);
}

/** The iOS keychain outlives an uninstallation, while deviceStorage does not. */
export async function clearSecretsOnFirstLaunch(ports: Dependencies, deviceStorage: KeyValueStorage): Promise<void> {
  if (deviceStorage.getString(FORMAT_VERSION_KEY) !== undefined) return;
  await ports.secretStore.deleteSecret('session');
  await removeUnusedEncryptionKeys(ports);
  deviceStorage.setString(FORMAT_VERSION_KEY, FORMAT_VERSION);
}
