import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import type { AmbientAudio } from '../../ports/exercises-ports';

const STATUS_INTERVAL_MS = 500;

export const nativeAmbientAudio: AmbientAudio = {
  createLoop({ source, lockScreenTitle, onEvent }) {
    const player = createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
    player.loop = true;
    let isPlaybackRequested = false;
    let hasLockScreenControls = false;
    let wasPlaying = false;

    function handleStatus({ error, isLoaded, isBuffering, playing }: AudioStatus): void {
      if (error) return onEvent('failed');
      // iOS can report playing=false while it advances to the next repetition.
      if (!isLoaded || isBuffering) return;
      const hasChanged = playing !== wasPlaying;
      wasPlaying = playing;
      if (hasChanged) onEvent(playing ? 'resumed' : 'paused');
      else if (playing) onEvent('progress');
    }

    async function startPlayback(): Promise<void> {
      // Voice clips change the mode, so it is set before every start. Lock screen controls require doNotMix.
      await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' });
      if (!isPlaybackRequested) return;
      if (lockScreenTitle !== null && !hasLockScreenControls) {
        // On Android this also starts the foreground service that sustains background playback.
        player.setActiveForLockScreen(true, { title: lockScreenTitle }, { isLiveStream: true });
        hasLockScreenControls = true;
      }
      player.play();
    }

    const subscription = player.addListener('playbackStatusUpdate', handleStatus);
    return {
      play() {
        isPlaybackRequested = true;
        startPlayback().catch(() => onEvent('failed'));
      },
      pause() {
        isPlaybackRequested = false;
        player.pause();
      },
      setVolume(volume) {
        player.volume = volume;
      },
      release() {
        isPlaybackRequested = false;
        subscription.remove();
        player.pause();
        if (hasLockScreenControls) player.clearLockScreenControls();
        player.remove();
        player.release();
      },
    };
  },
};
