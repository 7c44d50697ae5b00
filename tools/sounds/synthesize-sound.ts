// The loops have different lengths, so a mix repeats much later than any one of them.
import type { AmbientSound } from '@wellness/domain';
import {
  addSignals,
  createBandNoise,
  createRandomGenerator,
  createSilence,
  modulateSignal,
  renderEvents,
  SAMPLE_RATE,
  TWO_PI,
  type GetRandomNumber,
  type Signal,
} from './signal.ts';
import { createChirp, createDecayingTone, repeatEvents } from './sound-events.ts';

const SEED = 20_270_108;
const PENTATONIC_FREQUENCIES_HZ = [392, 440, 523.25, 587.33, 659.25, 783.99];
/** The first three modes of a tube with free ends. */
const CHIME_PARTIAL_RATIOS = [1, 2.756, 5.404];

function synthesizeRain(getRandom: GetRandomNumber): Signal {
  const seconds = 17;
  const hiss = modulateSignal(
    createBandNoise(seconds, [700, 3200], 0.06, getRandom),
    (angle) => 1 + 0.08 * Math.sin(2 * angle),
  );
  const drops = repeatEvents(90 * seconds, () =>
    createDecayingTone({
      startSeconds: getRandom(0, seconds),
      durationSeconds: getRandom(0.004, 0.014),
      frequencyHz: getRandom(700, 4500),
      gain: getRandom(0.3, 1) ** 3,
    }),
  );
  return addSignals(hiss, createBandNoise(seconds, [90, 450], 0.045, getRandom), renderEvents(seconds, drops, 0.035));
}

function synthesizeWaves(getRandom: GetRandomNumber): Signal {
  const seconds = 27;
  const getSwell = (angle: number) =>
    ((1 + Math.sin(3 * angle + 0.5 * Math.sin(angle))) / 2) ** 2 * (1 + 0.2 * Math.cos(angle));
  const surf = modulateSignal(createBandNoise(seconds, [70, 520], 0.12, getRandom), (angle) => 0.25 + getSwell(angle));
  const foam = modulateSignal(
    createBandNoise(seconds, [900, 2600], 0.05, getRandom),
    (angle) => 0.08 + getSwell(angle - 0.3),
  );
  return addSignals(surf, foam);
}

function synthesizeStream(getRandom: GetRandomNumber): Signal {
  const seconds = 19;
  const bubbles = repeatEvents(140 * seconds, () => {
    const frequencyHz = 380 * 2 ** getRandom(0, 2.8);
    // A smaller bubble is higher and shorter, and its pitch rises as it nears the surface.
    return createDecayingTone({
      startSeconds: getRandom(0, seconds),
      durationSeconds: 45 / frequencyHz,
      frequencyHz,
      sweepRatio: getRandom(1.2, 2),
      gain: getRandom(0.2, 1) ** 3,
    });
  });
  return addSignals(createBandNoise(seconds, [250, 1500], 0.045, getRandom), renderEvents(seconds, bubbles, 0.06));
}

function synthesizeWind(getRandom: GetRandomNumber): Signal {
  const seconds = 23;
  const getGust = (angle: number) => 0.7 + 0.25 * Math.sin(2 * angle) + 0.15 * Math.sin(5 * angle + 1);
  return addSignals(
    modulateSignal(createBandNoise(seconds, [120, 240], 0.11, getRandom), getGust),
    modulateSignal(createBandNoise(seconds, [600, 700], 0.05, getRandom), (angle) => getGust(angle) ** 3),
  );
}

function synthesizeCrickets(getRandom: GetRandomNumber): Signal {
  const seconds = 16;
  const crickets = [
    { frequencyHz: 4300, chirpCount: 26, gain: 1 },
    { frequencyHz: 3850, chirpCount: 21, gain: 0.5 },
    { frequencyHz: 4750, chirpCount: 37, gain: 0.25 },
  ];
  const pulses = crickets.flatMap(({ frequencyHz, chirpCount, gain }) =>
    repeatEvents(chirpCount, (chirpIndex) => {
      const startSeconds = ((chirpIndex + getRandom(0, 0.15)) * seconds) / chirpCount;
      return repeatEvents(4, (pulseIndex) =>
        createChirp({
          startSeconds: startSeconds + 0.034 * pulseIndex,
          durationSeconds: 0.026,
          frequencyHz,
          sweepRatio: 0.97,
          gain: gain * getRandom(0.7, 1),
        }),
      );
    }),
  );
  return addSignals(createBandNoise(seconds, [80, 400], 0.012, getRandom), renderEvents(seconds, pulses, 0.035));
}

function synthesizeBirds(getRandom: GetRandomNumber): Signal {
  const seconds = 29;
  const phraseCount = 17;
  const notes = repeatEvents(phraseCount, (phraseIndex) => {
    const startSeconds = ((phraseIndex + getRandom(0, 0.8)) * seconds) / phraseCount;
    const note = { durationSeconds: getRandom(0.05, 0.2), sweepRatio: getRandom(0.6, 1.5), gain: getRandom(0.2, 1) };
    const frequencyHz = getRandom(1900, 3800);
    return repeatEvents(Math.round(0.55 / note.durationSeconds), (noteIndex) =>
      createChirp({
        ...note,
        startSeconds: startSeconds + 1.5 * note.durationSeconds * noteIndex,
        frequencyHz: frequencyHz * getRandom(0.92, 1.08),
      }),
    );
  });
  return addSignals(createBandNoise(seconds, [200, 700], 0.01, getRandom), renderEvents(seconds, notes, 0.04));
}

function synthesizeFan(getRandom: GetRandomNumber): Signal {
  const seconds = 13;
  const bladeRateHz = 9;
  const motorFrequencyHz = 100;
  const air = modulateSignal(
    createBandNoise(seconds, [80, 480], 0.1, getRandom),
    (angle) => 1 + 0.1 * Math.sin(bladeRateHz * seconds * angle),
  );
  const motor = createSilence(seconds).map(
    (_, index) => 0.012 * Math.sin((TWO_PI * motorFrequencyHz * index) / SAMPLE_RATE),
  );
  return addSignals(air, motor);
}

function synthesizeChimes(getRandom: GetRandomNumber): Signal {
  const seconds = 31;
  const partials = PENTATONIC_FREQUENCIES_HZ.flatMap((frequencyHz) =>
    repeatEvents(3, (strikeIndex) => {
      const startSeconds = ((strikeIndex + getRandom(0, 1)) * seconds) / 3;
      const gain = getRandom(0.4, 1);
      return CHIME_PARTIAL_RATIOS.map((ratio) =>
        createDecayingTone({
          startSeconds,
          durationSeconds: 9 / ratio,
          frequencyHz: frequencyHz * ratio,
          gain: gain / ratio ** 1.5,
        }),
      );
    }),
  );
  return addSignals(createBandNoise(seconds, [100, 300], 0.006, getRandom), renderEvents(seconds, partials, 0.07));
}

const SYNTHESIZER_BY_SOUND: Record<AmbientSound, (getRandom: GetRandomNumber) => Signal> = {
  rain: synthesizeRain,
  waves: synthesizeWaves,
  stream: synthesizeStream,
  wind: synthesizeWind,
  crickets: synthesizeCrickets,
  birds: synthesizeBirds,
  fan: synthesizeFan,
  chimes: synthesizeChimes,
};

export function synthesizeSound(sound: AmbientSound): Signal {
  return SYNTHESIZER_BY_SOUND[sound](createRandomGenerator(SEED));
}
