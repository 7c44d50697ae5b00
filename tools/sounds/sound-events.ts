import { TWO_PI, type SoundEvent } from './signal.ts';

interface Tone {
  startSeconds: number;
  durationSeconds: number;
  frequencyHz: number;
  /** The final frequency as a multiple of frequencyHz. */
  sweepRatio?: number;
  gain: number;
}

const ATTACK_SECONDS = 0.002;

function createTone(tone: Tone, getEnvelope: (seconds: number) => number): SoundEvent {
  const { startSeconds, durationSeconds, frequencyHz, sweepRatio = 1, gain } = tone;
  function getSample(seconds: number): number {
    const cycleCount = frequencyHz * seconds * (1 + ((sweepRatio - 1) * seconds) / (2 * durationSeconds));
    return gain * getEnvelope(seconds) * Math.sin(TWO_PI * cycleCount);
  }
  return { startSeconds, durationSeconds, getSample };
}

/** A drop, a bubble or a chime. */
export function createDecayingTone(tone: Tone): SoundEvent {
  return createTone(
    tone,
    (seconds) => Math.min(1, seconds / ATTACK_SECONDS) * (1 - seconds / tone.durationSeconds) ** 4,
  );
}

/** A note of a bird or a cricket. */
export function createChirp(tone: Tone): SoundEvent {
  return createTone(tone, (seconds) => Math.sin((Math.PI * seconds) / tone.durationSeconds) ** 2);
}

export function repeatEvents(count: number, createEvents: (index: number) => SoundEvent | SoundEvent[]): SoundEvent[] {
  return Array.from({ length: count }, (_, index) => createEvents(index)).flat();
}
