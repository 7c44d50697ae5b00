import * as Audio from 'expo-audio';
import { deletedUris } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { nativePhotoPicker } from '../../src/adapters/attachments/native-photo-picker';
import { nativeVoiceRecorder } from '../../src/adapters/attachments/native-voice-recorder';

jest.mock('expo-file-system', () => {
  const deletedUris = [];
  const File = jest.fn((uri) => ({
    exists: true,
    bytes: async () => new Uint8Array(1),
    delete: () => deletedUris.push(uri),
  }));
  return { deletedUris, File };
});
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: async () => ({ canceled: true, assets: null }),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {},
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(),
}));

describe('nativePhotoPicker', () => {
  const image = { saveAsync: async () => ({ uri: 'encoded.jpg', width: 1536, height: 2048 }), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release: jest.fn() });

  it('downscales a photo while decoding it', async () => {
    await nativePhotoPicker.preparePhoto('picked.heic');
    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('picked.heic', { maxWidth: 2048, maxHeight: 2048 });
  });

  it('deletes the unencrypted JPEG', async () => {
    await nativePhotoPicker.preparePhoto('picked.heic');
    expect(deletedUris).toContain('encoded.jpg');
  });

  it('returns no photos for a cancelled pick', async () => {
    expect(await nativePhotoPicker.pickFromLibrary(4)).toEqual([]);
  });

  it('returns no photos for an interrupted pick that failed', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED', message: '' });
    expect(await nativePhotoPicker.recoverInterruptedPick()).toEqual([]);
  });

  it('reports a refused camera', async () => {
    expect(await nativePhotoPicker.takePhoto()).toBe('denied');
  });
});

describe('nativeVoiceRecorder', () => {
  let recorder;
  beforeEach(() => {
    recorder = {
      uri: 'clip.m4a',
      prepareToRecordAsync: jest.fn(),
      record: jest.fn(),
      addListener: jest.fn(() => ({ remove: jest.fn() })),
      stop: async () => undefined,
      release: jest.fn(),
    };
    Audio.AudioModule.AudioRecorder.mockImplementation(() => recorder);
  });

  it('reports a refused microphone', async () => {
    Audio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect(await nativeVoiceRecorder.startRecording()).toBe('denied');
  });

  it.each([
    [-160, 0],
    [-25, 0.5],
    [3, 1],
  ])('converts %i dB to the level %d', async (metering, expected) => {
    recorder.getStatus = () => ({ metering });
    expect((await nativeVoiceRecorder.startRecording()).getStatus().level).toBe(expected);
  });

  it('is not recording after the recorder reports an error', async () => {
    recorder.getStatus = () => ({ isRecording: true });
    const recording = await nativeVoiceRecorder.startRecording();
    const [, emitStatus] = recorder.addListener.mock.lastCall;
    emitStatus({ isFinished: true, hasError: true });
    expect(recording.getStatus().isRecording).toBe(false);
  });

  it('deletes the unencrypted recording', async () => {
    await (await nativeVoiceRecorder.startRecording()).stop();
    expect(deletedUris).toContain('clip.m4a');
  });

  it('releases a recorder that cannot start', async () => {
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('The microphone is busy'));
    await expect(nativeVoiceRecorder.startRecording()).rejects.toThrow('busy');
    expect(recorder.release).toHaveBeenCalled();
  });
});
