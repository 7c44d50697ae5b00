import type { AmbientAudio } from '@wellness/mobile/src/ports/exercises-ports';
import { Asset } from 'expo-asset';
import { readPreviewSetting, recordPreviewEvent } from '../preview-controls';

/** The setting hasAudioFailure makes every loop fail. */
export const browserAmbientAudio: AmbientAudio = {
  createLoop({ source, onEvent }) {
    const audio = new Audio(Asset.fromModule(source).uri);
    const listeners = new AbortController();
    const options = { signal: listeners.signal };
    audio.loop = true;
    audio.addEventListener('play', () => onEvent('resumed'), options);
    audio.addEventListener('pause', () => onEvent('paused'), options);
    audio.addEventListener('timeupdate', () => onEvent('progress'), options);

    return {
      play() {
        if (readPreviewSetting('hasAudioFailure', false)) return queueMicrotask(() => onEvent('failed'));
        audio.play().then(
          () => recordPreviewEvent('playLoop', { durationSeconds: audio.duration }),
          // A pause during loading rejects with AbortError.
          (error: DOMException) => error.name !== 'AbortError' && onEvent('failed'),
        );
      },
      pause: () => audio.pause(),
      setVolume(volume) {
        audio.volume = volume;
      },
      release() {
        listeners.abort();
        audio.pause();
      },
    };
  },
};
