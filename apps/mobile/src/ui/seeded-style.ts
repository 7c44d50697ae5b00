import { TINTS, type Tint } from './colors';

const MIN_ROTATION_DEGREES = 1;
const MAX_ROTATION_DEGREES = 4;

/** The 32-bit FNV-1a hash. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Returns an angle in degrees, clockwise or counterclockwise, that depends only on seed. */
export function getSeededRotation(seed: string, maxDegrees = MAX_ROTATION_DEGREES): number {
  const hash = hashText(seed);
  const degrees = MIN_ROTATION_DEGREES + ((hash % 101) / 100) * (maxDegrees - MIN_ROTATION_DEGREES);
  return hash % 2 === 0 ? degrees : -degrees;
}

export function getSeededTint(seed: string): Tint {
  return TINTS[hashText(seed) % TINTS.length] ?? TINTS[0];
}
