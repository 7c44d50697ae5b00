import { SECOND_MS } from '@wellness/domain';
import type { VoicePlaybackStatus, VoicePlayer } from '@wellness/mobile/src/ports/attachments-ports';

function getPlaybackState({ error, ended, paused }: HTMLAudioElement): VoicePlaybackStatus['state'] {
  if (error) return 'failed';
  if (ended) return 'ended';
  return paused ? 'paused' : 'playing';
}

export const browserVoicePlayer: VoicePlayer = {
  loadClip(bytes, onStatus) {
    const audio = new Audio(URL.createObjectURL(new Blob([bytes], { type: 'audio/mp4' })));
    const controller = new AbortController();
    const reportStatus = () => onStatus({ state: getPlaybackState(audio), positionMs: audio.currentTime * SECOND_MS });
    for (const type of ['play', 'pause', 'timeupdate', 'ended', 'error']) {
      audio.addEventListener(type, reportStatus, controller);
    }

    return Promise.resolve({
      play: () => void audio.play().catch(reportStatus),
      pause: () => audio.pause(),
      seekTo(positionMs) {
        audio.currentTime = positionMs / SECOND_MS;
      },
      release() {
        controller.abort();
        audio.pause();
        URL.revokeObjectURL(audio.src);
      },
    });
  },
};
