import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { AccessibilityInfo } from 'react-native';
import { nativeAmbientAudio } from '../../src/adapters/exercises/native-ambient-audio';
import { createNativeSpeechSynthesizer } from '../../src/adapters/exercises/native-speech-synthesizer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock('expo-speech', () => ({
  speak: jest.fn((_text, options) => options.onDone()),
  stop: jest.fn(async () => {}),
}));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function createLoop() {
  const methodNames = ['play', 'pause', 'remove', 'release', 'setActiveForLockScreen', 'clearLockScreenControls'];
  const player = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
  player.addListener = jest.fn(() => ({ remove: jest.fn() }));
  createAudioPlayer.mockReturnValue(player);
  const events = [];
  const loop = nativeAmbientAudio.createLoop({
    source: 1,
    lockScreenTitle: 'Sounds',
    onEvent: (event) => events.push(event),
  });
  const emitStatus = (status) => player.addListener.mock.calls[0][1]({ isLoaded: true, isBuffering: false, ...status });
  return { loop, player, events, emitStatus };
}

beforeEach(() => jest.clearAllMocks());

describe('nativeAmbientAudio', () => {
  it('plays in the background with lock screen controls', async () => {
    const { loop, player } = createLoop();
    loop.play();
    await flushPromises();
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, { title: 'Sounds' }, { isLiveStream: true });
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it.each(['pause', 'release'])('does not start when %s follows play at once', async (methodName) => {
    const { loop, player } = createLoop();
    loop.play();
    loop[methodName]();
    await flushPromises();
    expect(player.play).not.toHaveBeenCalled();
  });

  it('reports each change of state once, and progress in between', () => {
    const { events, emitStatus } = createLoop();
    [false, true, true, false, false].forEach((playing) => emitStatus({ playing }));
    expect(events).toEqual(['resumed', 'progress', 'paused']);
  });

  it('does not report buffering as a pause', () => {
    const { events, emitStatus } = createLoop();
    emitStatus({ playing: true });
    emitStatus({ playing: false, isBuffering: true });
    expect(events).toEqual(['resumed']);
  });

  it('reports a decoder error', () => {
    const { events, emitStatus } = createLoop();
    emitStatus({ isLoaded: false, error: 'No decoder' });
    expect(events).toEqual(['failed']);
  });
});

describe('the native speech synthesizer', () => {
  it('speaks in the given language', async () => {
    await createNativeSpeechSynthesizer().speakText('साँस लें', 'hi');
    expect(speak).toHaveBeenCalledWith('साँस लें', expect.objectContaining({ language: 'hi' }));
  });

  it('leaves the text to an active screen reader', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    await createNativeSpeechSynthesizer().speakText('Hold', 'en');
    expect(speak).not.toHaveBeenCalled();
  });

  it('drops an utterance that was stopped before it began', async () => {
    const synthesizer = createNativeSpeechSynthesizer();
    const result = synthesizer.speakText('Hold', 'en');
    synthesizer.stopSpeaking();
    await result;
    expect(speak).not.toHaveBeenCalled();
  });

  it('returns an engine error as a value', async () => {
    speak.mockImplementationOnce((_text, options) => options.onError(new Error('No voice')));
    expect(await createNativeSpeechSynthesizer().speakText('Hold', 'en')).toBe('failed');
  });
});
