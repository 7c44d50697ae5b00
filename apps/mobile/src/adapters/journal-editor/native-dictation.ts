import type { Language } from '@wellness/domain';
import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Dictation, DictationListener, DictationOutcome } from '../../ports/journal-editor-ports';

const OUTCOME_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, DictationOutcome>> = {
  aborted: 'finished',
  interrupted: 'finished',
  'no-speech': 'finished',
  'speech-timeout': 'finished',
  'not-allowed': 'denied',
  'language-not-supported': 'unsupported',
  'service-not-allowed': 'unsupported',
};

async function findOnDeviceLocale(language: Language): Promise<string | undefined> {
  if (!recognizer.supportsOnDeviceRecognition()) return undefined;
  // Android 12 and earlier, which have no on-device recognizer, list no locale.
  const { installedLocales } = await recognizer.getSupportedLocales({});
  const locales = installedLocales.filter((locale) => locale.startsWith(`${language}-`));
  const { languageCode, regionCode } = getLocales()[0];
  const systemLocale = locales.find((locale) => locale === `${languageCode}-${regionCode}`);
  // On iOS the support check covers the system locale only, and for a locale without support the library
  // ignores requiresOnDeviceRecognition and sends the audio to Apple.
  return Platform.OS === 'ios' ? systemLocale : (systemLocale ?? locales[0]);
}

function recognizeSpeech(locale: string, listener: DictationListener, signal: AbortSignal): Promise<DictationOutcome> {
  return new Promise((resolve) => {
    let outcome: DictationOutcome = 'finished';
    const stopListening = () => recognizer.stop();
    const subscriptions = [
      recognizer.addListener('result', ({ isFinal, results }) => {
        const text = results[0]?.transcript.trim() ?? '';
        if (isFinal) listener.onFinalText(text);
        else listener.onPartialText(text);
      }),
      recognizer.addListener('error', ({ error }) => {
        outcome = OUTCOME_BY_ERROR_CODE[error] ?? 'failed';
      }),
      recognizer.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        signal.removeEventListener('abort', stopListening);
        resolve(outcome);
      }),
    ];
    signal.addEventListener('abort', stopListening);
    recognizer.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      iosTaskHint: 'dictation',
    });
    listener.onStart();
  });
}

export const nativeDictation: Dictation = {
  async runDictation(language, listener, signal) {
    const locale = await findOnDeviceLocale(language);
    if (locale === undefined) return 'unsupported';
    // On-device recognition needs the microphone only. Without the speech permission, iOS cannot use Apple's servers.
    if (!(await recognizer.requestMicrophonePermissionsAsync()).granted) return 'denied';
    return signal.aborted ? 'finished' : recognizeSpeech(locale, listener, signal);
  },
};
