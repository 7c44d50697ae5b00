import { SECOND_MS, summarizeWaveform, VOICE_CLIP_MAX_DURATION_MS } from '@wellness/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Bytes, VoiceRecorder, VoiceRecording } from '../../ports/attachments-ports';

const SAMPLE_INTERVAL_MS = 100;

export interface RecordedClip {
  bytes: Bytes;
  durationMs: number;
  waveform: number[];
}

type StopReason = 'user' | 'limit' | 'interruption';

interface VoiceCaptureState {
  phase: 'idle' | 'starting' | 'recording' | 'paused';
  durationMs: number;
  /** One microphone level per SAMPLE_INTERVAL_MS. */
  levels: number[];
}

export interface VoiceCapture {
  store: StoreApi<VoiceCaptureState>;
  startRecording: () => Promise<'started' | 'denied' | 'failed'>;
  togglePause: () => void;
  /** Passes what was recorded to onStop. It does nothing unless a recording is running or paused. */
  stopRecording: (reason: StopReason) => void;
  discardRecording: () => void;
}

const IDLE_STATE: VoiceCaptureState = { phase: 'idle', durationMs: 0, levels: [] };

export function createVoiceCapture(
  voiceRecorder: VoiceRecorder,
  onStop: (clip: Promise<RecordedClip>, reason: StopReason) => void,
): VoiceCapture {
  const store = createStore(() => IDLE_STATE);
  let recording: VoiceRecording | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;

  function sampleRecording(): void {
    const { phase, levels } = store.getState();
    if (recording === null || phase !== 'recording') return;
    const { isRecording, durationMs, level } = recording.getStatus();
    // A call or an alarm has taken the microphone. An unfinished MP4 file would not survive the process.
    if (!isRecording) return stopRecording('interruption');
    store.setState({ durationMs: Math.min(durationMs, VOICE_CLIP_MAX_DURATION_MS), levels: [...levels, level] });
    if (durationMs >= VOICE_CLIP_MAX_DURATION_MS) stopRecording('limit');
  }

  function releaseRecording(): Promise<Bytes> | undefined {
    const pendingBytes = recording?.stop();
    recording = null;
    clearInterval(timer);
    store.setState(IDLE_STATE);
    return pendingBytes;
  }

  function stopRecording(reason: StopReason): void {
    const { durationMs, levels } = store.getState();
    const summary = { durationMs: Math.max(SECOND_MS, Math.round(durationMs)), waveform: summarizeWaveform(levels) };
    const pendingClip = recording && releaseRecording()?.then((bytes) => ({ bytes, ...summary }));
    if (pendingClip) onStop(pendingClip, reason);
  }

  return {
    store,
    stopRecording,

    async startRecording() {
      if (store.getState().phase !== 'idle') return 'started';
      store.setState({ phase: 'starting' });
      const result = await voiceRecorder.startRecording().catch(() => 'failed' as const);
      if (typeof result === 'string') {
        store.setState(IDLE_STATE);
        return result;
      }
      recording = result;
      timer = setInterval(sampleRecording, SAMPLE_INTERVAL_MS);
      store.setState({ phase: 'recording' });
      return 'started';
    },

    togglePause() {
      if (recording === null) return;
      const isPaused = store.getState().phase === 'paused';
      if (isPaused) recording.resume();
      else recording.pause();
      store.setState({ phase: isPaused ? 'recording' : 'paused' });
    },

    // The recording is unwanted, so a failure to read it does not matter.
    discardRecording: () => void Promise.allSettled([releaseRecording()]),
  };
}
