import type { AttachmentsPorts } from '@wellness/mobile/src/ports/attachments-ports';
import { browserPhotoPicker } from './browser-photo-picker';
import { browserPrivateFiles } from './browser-private-files';
import { browserVoicePlayer } from './browser-voice-player';
import { createBrowserVoiceRecorder } from './browser-voice-recorder';
import { webCryptoFileCipher } from './web-crypto-file-cipher';

export function createPreviewAttachmentsPorts(): AttachmentsPorts {
  return {
    privateFiles: browserPrivateFiles,
    fileCipher: webCryptoFileCipher,
    photoPicker: browserPhotoPicker,
    voiceRecorder: createBrowserVoiceRecorder(),
    voicePlayer: browserVoicePlayer,
  };
}
