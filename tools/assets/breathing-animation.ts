import { createShapeGroup } from './lottie-shapes.ts';
import { createTransform } from './lottie-transform.ts';
import type { SvgElement } from './svg-element.ts';

const SIZE = 240;
const FRAME_RATE = 60;
/** Enough frames for a 10-second breath on a player that does not interpolate between frames. */
const LAST_FRAME = 600;
const EMPTY_SCALE = 0.62;
const SHAPE_LAYER = 4;

/** Returns Lottie JSON for one breath in. The app sets its progress from elapsed time, backwards for a breath out. */
export function createBreathingAnimation(svg: SvgElement): string {
  const timing = { ip: 0, op: LAST_FRAME };
  const layer = {
    ty: SHAPE_LAYER,
    ind: 1,
    ip: 0,
    // The out point is exclusive, and the layer must still be visible at progress=1.
    op: LAST_FRAME + 1,
    st: 0,
    sr: 1,
    ks: createTransform(
      {
        origin: [SIZE / 2, SIZE / 2],
        scale: [
          [EMPTY_SCALE, EMPTY_SCALE],
          [1, 1],
        ],
      },
      LAST_FRAME,
    ),
    shapes: svg.children
      .filter(({ tagName }) => tagName === 'path')
      .map((element) => createShapeGroup(svg, element))
      .reverse(),
  };
  return JSON.stringify({
    v: '5.7.0',
    nm: 'breathing',
    fr: FRAME_RATE,
    ...timing,
    w: SIZE,
    h: SIZE,
    assets: [],
    layers: [layer],
  });
}
