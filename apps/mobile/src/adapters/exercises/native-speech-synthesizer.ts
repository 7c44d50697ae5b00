import { speak, stop } from 'expo-speech';
import { AccessibilityInfo } from 'react-native';
import type { SpeechSynthesizer } from '../../ports/exercises-ports';

const SPEECH_RATE = 0.9;

export function createNativeSpeechSynthesizer(): SpeechSynthesizer {
  let latestRequestId = 0;
  return {
    async speakText(text, language) {
      const requestId = ++latestRequestId;
      try {
        // The engine queues utterances, so the previous one is stopped first.
        await stop();
        // A screen reader announces the same text, and two voices at once are unintelligible.
        if ((await AccessibilityInfo.isScreenReaderEnabled()) || requestId !== latestRequestId) return 'ended';
        await new Promise<void>((resolve, reject) => {
          speak(text, { language, rate: SPEECH_RATE, onDone: resolve, onStopped: resolve, onError: reject });
        });
        return 'ended';
      } catch {
        return 'failed';
      }
    },

    stopSpeaking() {
      latestRequestId++;
      // An engine that failed to start has nothing to stop.
      stop().catch(() => undefined);
    },
  };
}
