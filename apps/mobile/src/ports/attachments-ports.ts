import type { PhotoSize } from '@wellness/domain';

export type Bytes = Uint8Array<ArrayBuffer>;

/** One directory per account, in storage that no other app and no gallery can read. */
export interface PrivateFiles {
  /** Rejects when the disk is full. */
  writeFile(userId: string, fileName: string, bytes: Bytes): Promise<void>;
  /** Resolves to null for an absent file. */
  readFile(userId: string, fileName: string): Promise<Bytes | null>;
  deleteFile(userId: string, fileName: string): Promise<void>;
  deleteAllFiles(userId: string): Promise<void>;
}

/** AES-256-GCM with fileName as associated data, and SHA-256. */
export interface FileCipher {
  encryptBytes(key: Bytes, fileName: string, bytes: Bytes): Promise<Bytes>;
  /** Rejects when encryptedBytes has been altered. */
  decryptBytes(key: Bytes, fileName: string, encryptedBytes: Bytes): Promise<Bytes>;
  computeDigest(bytes: Bytes): Promise<ArrayBuffer>;
}

export interface PreparedPhoto extends PhotoSize {
  bytes: Bytes;
}

/** A pick resolves to URIs for preparePhoto, and to none when the user cancels. */
export interface PhotoPicker {
  /** The system picker needs no permission. Some Android pickers ignore maxCount. */
  pickFromLibrary(maxCount: number): Promise<string[]>;
  takePhoto(): Promise<string[] | 'denied'>;
  /** Returns, once, the result of a pick during which Android destroyed the app's activity. */
  recoverInterruptedPick(): Promise<string[]>;
  /** Returns an upright, downscaled JPEG without the original's metadata. Rejects when uri is not an image. */
  preparePhoto(uri: string): Promise<PreparedPhoto>;
  /** Deletes the picker's unencrypted copy. */
  releasePhoto(uri: string): void;
}

export interface VoiceRecordingStatus {
  /** False while paused, whether by pause() or by the system, and after a recorder error. */
  isRecording: boolean;
  durationMs: number;
  /** From 0 to 1. */
  level: number;
}

export interface VoiceRecording {
  getStatus(): VoiceRecordingStatus;
  pause(): void;
  resume(): void;
  /** Releases the microphone and resolves to MP4 audio. */
  stop(): Promise<Bytes>;
}

export interface VoiceRecorder {
  /** True when only the system settings can grant the permission. It shows no prompt. */
  isMicrophoneDenied(): Promise<boolean>;
  startRecording(): Promise<VoiceRecording | 'denied'>;
}

export interface VoicePlaybackStatus {
  state: 'playing' | 'paused' | 'ended' | 'failed';
  positionMs: number;
}

export interface VoicePlayback {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  release(): void;
}

export interface VoicePlayer {
  loadClip(bytes: Bytes, onStatus: (status: VoicePlaybackStatus) => void): Promise<VoicePlayback>;
}

export interface AttachmentsPorts {
  privateFiles: PrivateFiles;
  fileCipher: FileCipher;
  photoPicker: PhotoPicker;
  voiceRecorder: VoiceRecorder;
  voicePlayer: VoicePlayer;
}
