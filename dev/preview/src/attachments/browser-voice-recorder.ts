import type { VoiceRecorder, VoiceRecording } from '@wellness/mobile/src/ports/attachments-ports';
import { readPreviewSetting } from '../preview-controls';

function recordStream(stream: MediaStream): VoiceRecording {
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);

  const recorder = new MediaRecorder(stream, { mimeType: 'audio/mp4' });
  const recordedBlob = new Promise<Blob>((resolve) => {
    recorder.addEventListener('dataavailable', ({ data }) => resolve(data));
  });
  recorder.start();

  let startTime = Date.now();
  let pauseTime: number | null = null;

  return {
    getStatus() {
      analyser.getFloatTimeDomainData(samples);
      const level = Math.min(1, Math.sqrt(Math.max(0, ...samples)));
      return { isRecording: recorder.state === 'recording', durationMs: (pauseTime ?? Date.now()) - startTime, level };
    },
    pause() {
      recorder.pause();
      pauseTime = Date.now();
    },
    resume() {
      recorder.resume();
      startTime += Date.now() - (pauseTime ?? Date.now());
      pauseTime = null;
    },
    async stop() {
      recorder.stop();
      const blob = await recordedBlob;
      stream.getTracks().forEach((track) => track.stop());
      await audioContext.close();
      return new Uint8Array(await blob.arrayBuffer());
    },
  };
}

export function createBrowserVoiceRecorder(): VoiceRecorder {
  let isDenied = false;
  return {
    isMicrophoneDenied: () => Promise.resolve(isDenied),
    async startRecording() {
      const stream = readPreviewSetting('isMicrophoneRefused', false)
        ? null
        : await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
      isDenied = stream === null;
      return stream === null ? 'denied' : recordStream(stream);
    },
  };
}
