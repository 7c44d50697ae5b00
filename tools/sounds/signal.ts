// Every operation treats its signal as circular, so the result loops without a crossfade.
export const SAMPLE_RATE = 24_000;
export const TWO_PI = 2 * Math.PI;

export type Signal = Float64Array;
export type GetRandomNumber = (minimum: number, maximum: number) => number;

/** The Park-Miller generator. A fixed seed makes every run write the same samples. */
export function createRandomGenerator(seed: number): GetRandomNumber {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (minimum, maximum) => {
    state = (state * 48_271) % modulus;
    return minimum + (state / modulus) * (maximum - minimum);
  };
}

export function createSilence(seconds: number): Signal {
  return new Float64Array(seconds * SAMPLE_RATE);
}

/** A one-pole filter. A first pass over signal supplies the state with which the loop starts. */
function applyLowPass(signal: Signal, cutoffHz: number): Signal {
  const coefficient = 1 - Math.exp((-TWO_PI * cutoffHz) / SAMPLE_RATE);
  let state = 0;
  const filterSample = (sample: number) => (state += coefficient * (sample - state));
  signal.forEach(filterSample);
  return signal.map(filterSample);
}

export function calculateRms(signal: Signal): number {
  return Math.sqrt(signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length);
}

function normalizeSignal(signal: Signal, targetRms: number): Signal {
  const gain = targetRms / calculateRms(signal);
  return signal.map((sample) => sample * gain);
}

export function addSignals(first: Signal, ...others: Signal[]): Signal {
  return first.map((sample, index) => others.reduce((sum, signal) => sum + (signal[index] ?? 0), sample));
}

export function createBandNoise(
  seconds: number,
  [lowHz, highHz]: [number, number],
  rms: number,
  getRandomNumber: GetRandomNumber,
): Signal {
  const whiteNoise = createSilence(seconds).map(() => getRandomNumber(-1, 1));
  const lowPassedNoise = applyLowPass(applyLowPass(whiteNoise, highHz), highHz);
  const invertedLowBand = applyLowPass(lowPassedNoise, lowHz).map((sample) => -sample);
  return normalizeSignal(addSignals(lowPassedNoise, invertedLowBand), rms);
}

/** getGain receives an angle that makes one turn per loop, so its whole multiples are periodic too. */
export function modulateSignal(signal: Signal, getGain: (angle: number) => number): Signal {
  return signal.map((sample, index) => sample * getGain((TWO_PI * index) / signal.length));
}

export interface SoundEvent {
  startSeconds: number;
  durationSeconds: number;
  getSample: (seconds: number) => number;
}

/** An event that passes the end of the loop continues at its start. */
export function renderEvents(seconds: number, events: SoundEvent[], rms: number): Signal {
  const signal = createSilence(seconds);
  for (const { startSeconds, durationSeconds, getSample } of events) {
    const startIndex = Math.floor(startSeconds * SAMPLE_RATE);
    for (let offset = 0; offset < durationSeconds * SAMPLE_RATE; offset++) {
      const index = (startIndex + offset) % signal.length;
      signal[index] = (signal[index] ?? 0) + getSample(offset / SAMPLE_RATE);
    }
  }
  return normalizeSignal(signal, rms);
}
