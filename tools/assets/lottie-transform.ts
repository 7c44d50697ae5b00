// The short keys are defined by the Lottie format: https://lottie.github.io/lottie-spec/
import type { Point } from './bezier-path.ts';

/** Each array holds keyframe values that are evenly spaced over one loop. */
export interface Motion {
  origin?: Point;
  translation?: Point[];
  scale?: Point[];
  rotationDegrees?: number[];
  opacity?: number[];
  /** The fraction of the loop by which the keyframes between the first and the last are delayed. */
  delayFraction?: number;
}

const SINE_EASING = { o: { x: 0.37, y: 0 }, i: { x: 0.63, y: 1 } };

export function createStaticProperty(value: unknown): object {
  return { a: 0, k: value };
}

export function createTransform(motion: Motion = {}, frameCount = 0): object {
  const {
    origin = [0, 0],
    translation = [[0, 0]],
    scale = [[1, 1]],
    rotationDegrees = [0],
    opacity = [1],
    delayFraction = 0,
  } = motion;

  function createProperty(values: (number | number[])[]): object {
    if (values.length === 1) return createStaticProperty(values[0]);
    const lastIndex = values.length - 1;
    const keyframes = values.map((value, index) => {
      const fraction = index / lastIndex + (index > 0 && index < lastIndex ? delayFraction : 0);
      return { t: Math.round(fraction * frameCount), s: [value].flat(), ...(index < lastIndex && SINE_EASING) };
    });
    return { a: 1, k: keyframes };
  }

  return {
    a: createStaticProperty([...origin, 0]),
    p: createProperty(translation.map(([x, y]) => [origin[0] + x, origin[1] + y, 0])),
    s: createProperty(scale.map(([x, y]) => [x * 100, y * 100, 100])),
    r: createProperty(rotationDegrees),
    o: createProperty(opacity.map((value) => value * 100)),
  };
}
