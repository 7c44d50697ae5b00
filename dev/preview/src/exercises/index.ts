import type { ExercisesPorts, SpeechSynthesizer } from '@wellness/mobile/src/ports/exercises-ports';
import { readPreviewSetting, recordPreviewEvent } from '../preview-controls';
import { browserAmbientAudio } from './browser-ambient-audio';
import { BrowserProgressAnimation } from './browser-progress-animation';

/** A headless browser has no voices, so only the setting speechResult reports a failure. */
const browserSpeechSynthesizer: SpeechSynthesizer = {
  speakText(text, language) {
    recordPreviewEvent('speakText', text);
    speechSynthesis.cancel();
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: language }));
    return Promise.resolve(readPreviewSetting<'ended' | 'failed'>('speechResult', 'ended'));
  },
  stopSpeaking: () => speechSynthesis.cancel(),
};

export function createPreviewExercisesPorts(): ExercisesPorts {
  return {
    speechSynthesizer: browserSpeechSynthesizer,
    ambientAudio: browserAmbientAudio,
    screenWakeLock: {
      acquireLock() {
        recordPreviewEvent('acquireWakeLock');
        return () => recordPreviewEvent('releaseWakeLock');
      },
    },
    ProgressAnimation: BrowserProgressAnimation,
  };
}
