export const MAX_CURL_RADIUS = 30;

const MIN_CURL_RADIUS = 0.01;
const MAX_TILT_RADIANS = 0.95;
const COMPLETION_WIDTH_FRACTION = 0.35;
const COMPLETION_VELOCITY = 600;

/** 1 turns to the next page, and -1 to the previous one. */
export type TurnDirection = 1 | -1;

export interface PageSize {
  width: number;
  height: number;
}

interface Drag {
  y: number;
  translationX: number;
  translationY: number;
  velocityX: number;
}

type Point = [x: number, y: number];
type CurlUniforms = Record<'size' | 'origin' | 'normal', Point> & { radius: number };

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getDragDirection({ translationX }: Drag): TurnDirection {
  'worklet';
  return translationX < 0 ? 1 : -1;
}

/** From 0 to 1. Going forward the finger holds the free edge; going back it holds the fold, which moves half as far. */
export function getTurnProgress({ translationX }: Drag, direction: TurnDirection, { width }: PageSize): number {
  'worklet';
  return clampValue(direction === 1 ? -translationX / (2 * width) : translationX / width, 0, 1);
}

/** From -1, which lifts the top corner first, to 1, which lifts the bottom corner first. */
export function getCurlTilt({ y, translationY }: Drag, { height }: PageSize): number {
  'worklet';
  const startY = y - translationY;
  return clampValue((2 * (startY - translationY)) / height - 1, -1, 1);
}

/** A flick decides by its direction, and a slow release by its distance. */
export function shouldCompleteTurn(drag: Drag, direction: TurnDirection, { width }: PageSize): boolean {
  'worklet';
  if (Math.abs(drag.velocityX) >= COMPLETION_VELOCITY) return -direction * drag.velocityX > 0;
  return -direction * drag.translationX > COMPLETION_WIDTH_FRACTION * width;
}

/** Positions the cylinder around which the page bends. curl is 0 for a flat page, and 1 when it is left of the spine. */
export function getCurlUniforms(curl: number, tilt: number, { width, height }: PageSize): CurlUniforms {
  'worklet';
  // The fold straightens as it nears the spine, which it must not cross.
  const angle = tilt * MAX_TILT_RADIANS * (1 - curl) ** 2;
  const normal: Point = [Math.cos(angle), Math.sin(angle)];
  const cornerTravel = (2 * width * curl) / normal[0];
  const radius = clampValue((2 * width * Math.min(curl, 1 - curl)) / Math.PI, MIN_CURL_RADIUS, MAX_CURL_RADIUS);
  const axisDistance = (cornerTravel + Math.PI * radius) / 2;
  const cornerY = angle > 0 ? height : 0;
  return {
    size: [width, height],
    origin: [width - normal[0] * axisDistance, cornerY - normal[1] * axisDistance],
    normal,
    radius,
  };
}
