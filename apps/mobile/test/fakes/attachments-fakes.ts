import { webCryptoFileCipher } from '../../../../dev/preview/src/attachments/web-crypto-file-cipher';
import type {
  AttachmentsPorts,
  Bytes,
  PhotoPicker,
  PrivateFiles,
  VoicePlayer,
  VoiceRecorder,
} from '../../src/ports/attachments-ports';

export const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 4, 5, 6, 7, 8]);
const MP4_BYTES = new Uint8Array([0, 0, 0, 12, 0x66, 0x74, 0x79, 0x70, 0x4d, 0x34, 0x41, 0x20]);

class MemoryPrivateFiles implements PrivateFiles {
  readonly bytesByPath = new Map<string, Bytes>();
  isDiskFull = false;

  async writeFile(userId: string, fileName: string, bytes: Bytes) {
    if (this.isDiskFull) throw new Error('No space left on device');
    this.bytesByPath.set(`${userId}/${fileName}`, bytes);
  }

  async readFile(userId: string, fileName: string) {
    return this.bytesByPath.get(`${userId}/${fileName}`) ?? null;
  }

  async deleteFile(userId: string, fileName: string) {
    this.bytesByPath.delete(`${userId}/${fileName}`);
  }

  async deleteAllFiles(userId: string) {
    for (const path of this.bytesByPath.keys()) if (path.startsWith(`${userId}/`)) this.bytesByPath.delete(path);
  }
}

/** A URI is an image when it ends in .jpg. */
class FakePhotoPicker implements PhotoPicker {
  pickedUris = ['photo.jpg'];
  interruptedUris: string[] = [];
  isCameraDenied = false;
  readonly releasedUris: string[] = [];

  pickFromLibrary = async () => this.pickedUris;
  takePhoto = async () => (this.isCameraDenied ? ('denied' as const) : this.pickedUris);
  recoverInterruptedPick = async () => this.interruptedUris.splice(0);
  releasePhoto = (uri: string) => void this.releasedUris.push(uri);

  async preparePhoto(uri: string) {
    if (!uri.endsWith('.jpg')) throw new Error(`uri=${uri} is not an image`);
    return { bytes: JPEG_BYTES, width: 400, height: 300 };
  }
}

class FakeVoiceRecorder implements VoiceRecorder {
  permission: 'granted' | 'refused_at_prompt' | 'denied' = 'granted';
  status = { isRecording: false, durationMs: 0, level: 0.5 };

  isMicrophoneDenied = async () => this.permission === 'denied';

  async startRecording() {
    if (this.permission !== 'granted') {
      this.permission = 'denied';
      return this.permission;
    }
    this.status.isRecording = true;
    return {
      getStatus: () => this.status,
      pause: () => void (this.status.isRecording = false),
      resume: () => void (this.status.isRecording = true),
      stop: async () => {
        this.status.isRecording = false;
        return MP4_BYTES;
      },
    };
  }
}

const fakeVoicePlayer: VoicePlayer = {
  loadClip: async (_bytes, onStatus) => ({
    play: () => onStatus({ state: 'playing', positionMs: 0 }),
    pause: () => onStatus({ state: 'paused', positionMs: 0 }),
    seekTo: (positionMs) => onStatus({ state: 'paused', positionMs }),
    release: () => undefined,
  }),
};

export function createFakeAttachmentsPorts() {
  return {
    privateFiles: new MemoryPrivateFiles(),
    fileCipher: webCryptoFileCipher,
    photoPicker: new FakePhotoPicker(),
    voiceRecorder: new FakeVoiceRecorder(),
    voicePlayer: fakeVoicePlayer,
  } satisfies AttachmentsPorts;
}
