import type { KeyValueStorage } from '../../ports/key-value-storage';
import type { RandomSource } from '../../ports/random-source';

const DEVICE_ID_KEY = 'sync/device-id';

/** The random last group of a UUID. Every record's version repeats it, so it is kept short. */
const DEVICE_ID_LENGTH = 12;

/** Identifies this storage in version vectors. The first call stores it. */
export function getOrCreateDeviceId(storage: KeyValueStorage, random: Pick<RandomSource, 'generateId'>): string {
  const storedId = storage.getString(DEVICE_ID_KEY);
  if (storedId !== undefined) return storedId;
  const deviceId = random.generateId().slice(-DEVICE_ID_LENGTH);
  storage.setString(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
