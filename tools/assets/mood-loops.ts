import type { Mood } from '@wellness/domain';
import type { Point } from './bezier-path.ts';
import type { Motion } from './lottie-transform.ts';

interface MoodLoop {
  durationMs: number;
  /** Transforms of the whole character, outermost first. */
  characterMotions: Motion[];
  motionByGroupId: Record<string, Motion>;
}

const CENTER: Point = [60, 60];
const BOTTOM_CENTER: Point = [60, 112];

const translateX = (...values: number[]): Point[] => values.map((x) => [x, 0]);
const translateY = (...values: number[]): Point[] => values.map((y) => [0, y]);
const scaleX = (...values: number[]): Point[] => values.map((x) => [x, 1]);
const scaleY = (...values: number[]): Point[] => values.map((y) => [1, y]);
const scaleBothAxes = (...values: number[]): Point[] => values.map((value) => [value, value]);
const repeatValue = (value: number, count: number): number[] => Array.from({ length: count }, () => value);

/**
 * lottie-ios does not animate the skew of a layer. A small horizontal skew equals a stretch along the diagonal
 * followed by a rotation by half the angle in the opposite direction.
 */
function createSkewMotions(origin: Point, skewDegrees: number[]): Motion[] {
  const stretches = skewDegrees.map((degrees) => Math.tan((degrees * Math.PI) / 180) / 2);
  return [
    {
      origin,
      rotationDegrees: skewDegrees.map((degrees) => 45 - degrees / 2),
      scale: stretches.map((stretch) => [1 + stretch, 1 - stretch]),
    },
    { origin, rotationDegrees: [-45] },
  ];
}

export const MOOD_LOOPS: Record<Mood, MoodLoop> = {
  happy: {
    durationMs: 2400,
    characterMotions: [{ origin: CENTER, rotationDegrees: [-6, 6, -6] }],
    motionByGroupId: { mouth: { origin: [60, 72], scale: scaleX(1, 1.08, 1) } },
  },
  calm: {
    durationMs: 6000,
    characterMotions: [{ origin: BOTTOM_CENTER, scale: scaleY(1, 1.05, 1) }],
    motionByGroupId: { detail: { translation: translateY(0, -2, 0), delayFraction: 200 / 6000 } },
  },
  grateful: {
    durationMs: 3600,
    characterMotions: [{ origin: BOTTOM_CENTER, rotationDegrees: [-4, 4, -4] }],
    motionByGroupId: { eyes: { origin: [60, 68], scale: scaleY(1, 0.85, 1) } },
  },
  okay: {
    durationMs: 4000,
    characterMotions: [{ translation: translateY(0, -2, 0) }],
    motionByGroupId: { eyes: { origin: [60, 61], scale: scaleY(...repeatValue(1, 20), 0.1, ...repeatValue(1, 10)) } },
  },
  tired: {
    durationMs: 5200,
    characterMotions: [{ origin: CENTER, rotationDegrees: [0, -9, 0] }],
    motionByGroupId: {
      mouth: { origin: [47, 94], scale: scaleBothAxes(1, 1, 1.5, 1, 1) },
      detail: { translation: translateY(0, -3, -7, 3, 0), opacity: [1, 1, 0, 0, 1] },
    },
  },
  anxious: {
    durationMs: 2200,
    characterMotions: [{ translation: translateX(0, -1.5, 1.5, -1, 0, 0, 0, 0) }],
    motionByGroupId: { eyes: { translation: translateX(0, -2, 2, 0) }, detail: { opacity: [1, 0, 1] } },
  },
  sad: {
    durationMs: 4400,
    characterMotions: [{ origin: BOTTOM_CENTER, scale: scaleY(1, 0.95, 1) }],
    motionByGroupId: { detail: { translation: translateY(0, 10, 0, 0), opacity: [1, 1, 0, 0, 0, 1, 1] } },
  },
  angry: {
    durationMs: 1800,
    characterMotions: createSkewMotions(BOTTOM_CENTER, [0, -3, 2, 0]),
    motionByGroupId: { eyes: { translation: translateY(0, 1.5, 0) } },
  },
};
