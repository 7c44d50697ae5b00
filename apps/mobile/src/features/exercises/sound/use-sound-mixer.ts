import type { SoundMix } from '@wellness/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import birds from '../../../../assets/sounds/birds.m4a';
import chimes from '../../../../assets/sounds/chimes.m4a';
import crickets from '../../../../assets/sounds/crickets.m4a';
import fan from '../../../../assets/sounds/fan.m4a';
import rain from '../../../../assets/sounds/rain.m4a';
import stream from '../../../../assets/sounds/stream.m4a';
import waves from '../../../../assets/sounds/waves.m4a';
import wind from '../../../../assets/sounds/wind.m4a';
import { useServices } from '../../../data/services-context';
import { createSoundMixer } from './sound-mixer';

const SOURCE_BY_SOUND = { birds, chimes, crickets, fan, rain, stream, waves, wind };

/** The arguments are initial values. The mixer starts paused, and is released on unmount. */
export function useSoundMixer(mix: SoundMix, durationMs: number) {
  const { t } = useTranslation('exercises');
  const { ambientAudio, clock } = useServices();
  const [mixer] = useState(() =>
    createSoundMixer({
      ambientAudio,
      clock,
      sourceBySound: SOURCE_BY_SOUND,
      lockScreenTitle: t('sound.lockScreenTitle'),
      mix,
      durationMs,
    }),
  );
  useEffect(() => mixer.release, [mixer]);
  return mixer;
}
