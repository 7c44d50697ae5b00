import { SECOND_MS } from '@wellness/domain';
import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { VoicePlaybackStatus, VoicePlayer } from '../../ports/attachments-ports';
import { deleteIfPresent, PLAYBACK_DIRECTORY_NAME } from './temporary-media';

const STATUS_INTERVAL_MS = 100;

function getPlaybackState({ error, didJustFinish, playing }: AudioStatus): VoicePlaybackStatus['state'] {
  if (error) return 'failed';
  if (didJustFinish) return 'ended';
  return playing ? 'playing' : 'paused';
}

export const nativeVoicePlayer: VoicePlayer = {
  async loadClip(bytes, onStatus) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    // The system player reads files only. This one exists until release().
    const file = new File(Paths.cache, PLAYBACK_DIRECTORY_NAME, `${randomUUID()}.m4a`);
    file.create({ intermediates: true });
    await file.write(bytes);

    const player = createAudioPlayer({ uri: file.uri }, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      onStatus({ state: getPlaybackState(status), positionMs: status.currentTime * SECOND_MS });
    });

    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (positionMs) => void player.seekTo(positionMs / SECOND_MS),
      release() {
        subscription.remove();
        player.remove();
        player.release();
        deleteIfPresent(file);
      },
    };
  },
};
