import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { nativeDictation } from '../../src/adapters/journal-editor/native-dictation';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', regionCode: 'IN' }] }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const listener = { onStart: jest.fn(), onPartialText: jest.fn(), onFinalText: jest.fn() };

/** The recognizer emits events and then ends. */
function runDictation(language, { events = [], ...overrides } = {}) {
  const handlers = {};
  Object.assign(recognizer, {
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ locales: ['ta-IN'], installedLocales: ['en-US', 'en-IN', 'hi-IN'] }),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    addListener(name, handler) {
      handlers[name] = handler;
      return { remove: jest.fn() };
    },
    start: jest.fn(() => [...events, ['end']].forEach(([name, event]) => handlers[name](event))),
    ...overrides,
  });
  return nativeDictation.runDictation(language, listener, new AbortController().signal);
}

it("requires on-device recognition in the phone's regional variant", async () => {
  await runDictation('en');
  expect(recognizer.start.mock.calls[0][0]).toMatchObject({ lang: 'en-IN', requiresOnDeviceRecognition: true });
});

it('refuses a language whose model is not installed', async () => {
  expect(await runDictation('ta')).toBe('unsupported');
});

it('refuses on a phone without an on-device recognizer', async () => {
  expect(await runDictation('en', { supportsOnDeviceRecognition: () => false })).toBe('unsupported');
});

it("refuses a language other than the system's on iOS, where support cannot be checked", async () => {
  expect(await runDictation('hi')).toBe(Platform.select({ ios: 'unsupported', android: 'finished' }));
});

it('reports a refused microphone', async () => {
  expect(await runDictation('en', { requestMicrophonePermissionsAsync: async () => ({ granted: false }) })).toBe(
    'denied',
  );
});

it('passes on a finished phrase', async () => {
  await runDictation('en', { events: [['result', { isFinal: true, results: [{ transcript: ' Long day.' }] }]] });
  expect(listener.onFinalText).toHaveBeenLastCalledWith('Long day.');
});

it.each([
  ['no-speech', 'finished'],
  ['audio-capture', 'failed'],
])('ends after the error %s as %s', async (error, expected) => {
  expect(await runDictation('en', { events: [['error', { error }]] })).toBe(expected);
});
