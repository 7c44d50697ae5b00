import { Directory, Paths, type File } from 'expo-file-system';

export const PLAYBACK_DIRECTORY_NAME = 'voice-playback';

/** Where expo-audio (on iOS and Android), expo-image-picker and expo-image-manipulator write in the app's cache. */
const LIBRARY_DIRECTORY_NAMES = ['ExpoAudio', 'Audio', 'ImagePicker', 'ImageManipulator'];

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The adapters delete each unencrypted file after use. This removes those that a killed process left behind. */
export function deleteTemporaryMedia(): void {
  for (const name of [PLAYBACK_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    deleteIfPresent(new Directory(Paths.cache, name));
  }
}

export async function consumeTemporaryFile(file: File): Promise<Uint8Array<ArrayBuffer>> {
  try {
    return await file.bytes();
  } finally {
    deleteIfPresent(file);
  }
}
