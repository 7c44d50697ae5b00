// The rounded diamond of ui/diamond.tsx as a polyline around the origin, clockwise from its top.
export const TRACK_VIEW_BOX_SIZE = 124;
const CORNER_SAMPLE_COUNT = 16;

/** Samples the quadratic curve of the top corner, and rotates it by quarterTurnCount. */
function listCornerPoints(quarterTurnCount: number): { x: number; y: number; heading: number }[] {
  const rotation = (quarterTurnCount * Math.PI) / 2;
  return Array.from({ length: CORNER_SAMPLE_COUNT + 1 }, (_, index) => {
    const offset = (2 * index) / CORNER_SAMPLE_COUNT - 1;
    const x = 20 * offset;
    const y = -57 + 10 * offset ** 2;
    return {
      x: x * Math.cos(rotation) - y * Math.sin(rotation),
      y: x * Math.sin(rotation) + y * Math.cos(rotation),
      heading: rotation + Math.atan(offset),
    };
  });
}

const points = [0, 1, 2, 3, 4].flatMap(listCornerPoints).slice(CORNER_SAMPLE_COUNT / 2, -CORNER_SAMPLE_COUNT / 2);

let length = 0;
const distances = points.map((point, index) => {
  const previousPoint = points[index - 1] ?? point;
  length += Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
  return length;
});

/** The arrays are parallel, for use as the ranges of interpolate. Headings are in radians. */
export const TRACK = {
  length,
  path: `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`,
  fractions: distances.map((distance) => distance / length),
  xValues: points.map(({ x }) => x),
  yValues: points.map(({ y }) => y),
  headings: points.map(({ heading }) => heading),
};
