import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import type { VoiceRecorder } from '../../ports/attachments-ports';
import { consumeTemporaryFile } from './temporary-media';

const KEEP_AWAKE_TAG = 'voice-recording';
const SILENCE_DECIBELS = -50;

/** AAC in MP4; three minutes take about 1.5 MB. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export const nativeVoiceRecorder: VoiceRecorder = {
  async isMicrophoneDenied() {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    return !granted && !canAskAgain;
  },

  async startRecording() {
    if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';

    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
    // The constructor takes the platform's section of the options at the top level, as useAudioRecorder passes it.
    const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
    const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
    // After an error, Android's recorder reports it in this event only, and its status stays at isRecording.
    let hasFinished = false;
    const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
      hasFinished = isFinished;
    });

    async function releaseRecorder(): Promise<void> {
      subscription.remove();
      recorder.release();
      // A failure here must not discard the recording.
      await Promise.allSettled([
        deactivateKeepAwake(KEEP_AWAKE_TAG),
        setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }),
      ]);
    }

    try {
      // A screen that locks by itself would end the recording.
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await releaseRecorder();
      throw error;
    }
    const { uri } = recorder;

    return {
      getStatus() {
        const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
        const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
        return { isRecording: isRecording && !hasFinished, durationMs: durationMillis, level };
      },
      pause: () => recorder.pause(),
      resume: () => recorder.record(),
      async stop() {
        await recorder.stop().finally(releaseRecorder);
        if (uri === null) throw new Error('The recorder has no output file');
        return consumeTemporaryFile(new File(uri));
      },
    };
  },
};
