import { isStopwatchRunning } from '@wellness/domain';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../../ui/icon-button';
import { showToast } from '../../../ui/toast';
import { useSoundMixer } from '../sound/use-sound-mixer';

const FOCUS_MIX = { rain: 3 };

/** Plays rain for remainingMs. */
export function FocusSoundButton({ remainingMs }: { remainingMs: number }) {
  const { t } = useTranslation('exercises');
  const mixer = useSoundMixer(FOCUS_MIX, remainingMs);
  const { stopwatch, hasFailed } = useStore(mixer.store);
  const isPlaying = isStopwatchRunning(stopwatch);

  useEffect(() => {
    if (hasFailed) showToast({ kind: 'error', message: t('sound.failed') });
  }, [hasFailed, t]);

  function playSound() {
    mixer.setSleepTimer(remainingMs);
    mixer.play();
  }

  return (
    <IconButton
      icon={isPlaying ? SpeakerHighIcon : SpeakerSlashIcon}
      label={t(isPlaying ? 'timer.soundOff' : 'timer.soundOn')}
      onPress={isPlaying ? mixer.release : playSound}
    />
  );
}
