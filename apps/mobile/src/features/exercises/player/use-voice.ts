import type { Exercise } from '@wellness/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../data/services-context';
import { useLanguage } from '../../../data/values/use-locale';
import { useDeviceValue } from '../../../data/values/use-stored-value';
import { defineValue } from '../../../data/values/value-store';
import { useAnnouncement } from '../../../ui/announce';
import { useLocalWrite } from '../use-local-write';
import { useIsPlayerActive } from './use-is-player-active';

const VOICE_SETTING = defineValue('exercises/isVoiceEnabled', true);

export interface Voice {
  isEnabled: boolean;
  /** True from a speech failure until the user turns the voice on again. */
  hasFailed: boolean;
  setIsEnabled: (isEnabled: boolean) => void;
  handleFailure: () => void;
}

export function useVoice({ startsMuted = false }: Exercise): Voice {
  const runWrite = useLocalWrite();
  const [storedChoice, storeChoice] = useDeviceValue(VOICE_SETTING);
  const [isEnabled, setIsEnabled] = useState(storedChoice && !startsMuted);
  const [hasFailed, setHasFailed] = useState(false);
  return {
    isEnabled,
    hasFailed,
    setIsEnabled(choice) {
      setIsEnabled(choice);
      setHasFailed(false);
      runWrite(() => storeChoice(choice));
    },
    handleFailure() {
      setIsEnabled(false);
      setHasFailed(true);
    },
  };
}

/** Speaks text whenever it changes, and announces it to screen readers even with the voice off. Null is silence. */
export function useSpokenCue(text: string | null, voice: Voice): void {
  const { speechSynthesizer } = useServices();
  const [language] = useLanguage();
  const activeText = useIsPlayerActive() ? text : null;
  const handleFailure = useEffectEvent(voice.handleFailure);

  useAnnouncement(activeText);
  useEffect(() => {
    if (activeText === null || !voice.isEnabled) return;
    void speechSynthesizer.speakText(activeText, language).then((result) => {
      if (result === 'failed') handleFailure();
    });
    return () => speechSynthesizer.stopSpeaking();
  }, [activeText, language, speechSynthesizer, voice.isEnabled]);
}
