import { SECOND_MS } from '../time/index.ts';

export const AMBIENT_SOUNDS = ['rain', 'waves', 'stream', 'wind', 'crickets', 'birds', 'fan', 'chimes'] as const;
export type AmbientSound = (typeof AMBIENT_SOUNDS)[number];

export const MAX_SOUND_LEVEL = 5;

/** The level of each sound, from 0 (off) to MAX_SOUND_LEVEL. */
export type SoundMix = Partial<Record<AmbientSound, number>>;

const FADE_OUT_MS = 20 * SECOND_MS;

/** Returns a linear gain from 0 to 1. Squaring makes the levels sound evenly spaced. */
export function getSoundVolume(level: number, remainingMs: number): number {
  const fadeFraction = Math.min(1, Math.max(0, remainingMs / FADE_OUT_MS));
  return (level / MAX_SOUND_LEVEL) ** 2 * fadeFraction;
}
