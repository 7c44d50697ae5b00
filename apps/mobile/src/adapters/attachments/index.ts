import type { AttachmentsPorts } from '../../ports/attachments-ports';
import { nativeFileCipher } from './native-file-cipher';
import { nativePhotoPicker } from './native-photo-picker';
import { nativePrivateFiles } from './native-private-files';
import { nativeVoicePlayer } from './native-voice-player';
import { nativeVoiceRecorder } from './native-voice-recorder';
import { deleteLeftoverMedia } from './temporary-media';

export function createNativeAttachmentsPorts(): AttachmentsPorts {
  try {
    deleteLeftoverMedia();
  } catch {
    // The app must start regardless. The next launch tries again.
  }
  return {
    privateFiles: nativePrivateFiles,
    fileCipher: nativeFileCipher,
    photoPicker: nativePhotoPicker,
    voiceRecorder: nativeVoiceRecorder,
    voicePlayer: nativeVoicePlayer,
  };
}
