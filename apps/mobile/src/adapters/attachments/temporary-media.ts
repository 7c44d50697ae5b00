import { Directory, Paths, type File } from 'expo-file-system';

export const PLAYBACK_DIRECTORY_NAME = 'voice-playback';

/** Where the player, expo-audio (on iOS and Android) and expo-image-manipulator write in the app's cache. */
const MEDIA_DIRECTORY_NAMES = [PLAYBACK_DIRECTORY_NAME, 'ExpoAudio', 'Audio', 'ImageManipulator'];

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The adapters delete each unencrypted file after use. This removes those that a killed process left behind. */
export function deleteLeftoverMedia(): void {
  for (const name of MEDIA_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}

/** Not for start-up, when an interrupted pick can still be recovered. */
export function deleteLeftoverPicks(): void {
  deleteIfPresent(new Directory(Paths.cache, 'ImagePicker'));
}

export async function consumeTemporaryFile(file: File): Promise<Uint8Array<ArrayBuffer>> {
  try {
    return await file.bytes();
  } finally {
    deleteIfPresent(file);
  }
}
