import type { Page } from '@playwright/test';

/** Chromium's fake microphone only beeps. This one has the rhythm of speech, so that its waveform is typical. */
export function installSampleVoice(page: Page): Promise<void> {
  return page.evaluate(() => {
    const DURATION_SECONDS = 180;
    const levels = Array.from({ length: DURATION_SECONDS * 10 }, (_, index) => {
      const syllableLevel = 0.2 + 0.8 * Math.sin(index * 1.3) ** 2;
      const phraseLevel = 0.05 + 0.95 * Math.sin(index * 0.29) ** 2;
      return syllableLevel * phraseLevel;
    });
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const oscillator = context.createOscillator();
      const amplifier = context.createGain();
      const destination = context.createMediaStreamDestination();
      amplifier.gain.setValueCurveAtTime(levels, 0, DURATION_SECONDS);
      oscillator.connect(amplifier).connect(destination);
      oscillator.start();
      return destination.stream;
    };
  });
}
