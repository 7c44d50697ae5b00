import { roundDrawingPoint, type DrawingPoint, type DrawingStroke } from './drawing.ts';

const MAX_POINT_SPACING = 4;

function getDistance([firstX, firstY]: DrawingPoint, [secondX, secondY]: DrawingPoint): number {
  return Math.hypot(firstX - secondX, firstY - secondY);
}

/** A fast movement has few points, and the eraser could pass between two of them. */
function interpolatePoints(points: readonly DrawingPoint[]): DrawingPoint[] {
  return points.flatMap((point, index) => {
    const [startX, startY] = points[index - 1] ?? point;
    const stepCount = Math.max(1, Math.round(getDistance([startX, startY], point) / MAX_POINT_SPACING));
    const insertedPoints = Array.from({ length: stepCount - 1 }, (_, stepIndex) => {
      const fraction = (stepIndex + 1) / stepCount;
      return roundDrawingPoint([startX + (point[0] - startX) * fraction, startY + (point[1] - startY) * fraction]);
    });
    return [...insertedPoints, point];
  });
}

export interface DrawingBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getPointBounds(points: readonly DrawingPoint[], margin: number): DrawingBounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    bounds.left = Math.min(bounds.left, x - margin);
    bounds.top = Math.min(bounds.top, y - margin);
    bounds.right = Math.max(bounds.right, x + margin);
    bounds.bottom = Math.max(bounds.bottom, y + margin);
  }
  return bounds;
}

function hasOverlap(first: DrawingBounds, second: DrawingBounds): boolean {
  return (
    first.left <= second.right && second.left <= first.right && first.top <= second.bottom && second.top <= first.bottom
  );
}

/** Keeps the ends of segment. Smoothing depends on point spacing, so interpolated points would change its shape. */
function removeInterpolatedPoints(segment: DrawingPoint[], recordedPoints: ReadonlySet<DrawingPoint>): DrawingPoint[] {
  return segment.filter((point, index) => index === 0 || index === segment.length - 1 || recordedPoints.has(point));
}

function splitStroke(stroke: DrawingStroke, eraserPoints: DrawingPoint[], eraserWidth: number): DrawingStroke[] {
  const radius = (eraserWidth + stroke.width) / 2;
  if (!hasOverlap(getPointBounds(stroke.points, 0), getPointBounds(eraserPoints, radius))) return [stroke];

  const segments: DrawingPoint[][] = [[]];
  for (const point of interpolatePoints(stroke.points)) {
    if (eraserPoints.some((eraserPoint) => getDistance(point, eraserPoint) <= radius)) segments.push([]);
    else segments.at(-1)?.push(point);
  }
  if (segments.length === 1) return [stroke];
  const recordedPoints = new Set(stroke.points);
  return segments
    .filter((segment) => segment.length > 1)
    .map((segment) => ({ ...stroke, points: removeInterpolatedPoints(segment, recordedPoints) }));
}

/** Cuts out what lies under eraserPath, so erased ink is absent from the file. Untouched strokes keep their identity. */
export function eraseStrokes(
  strokes: readonly DrawingStroke[],
  eraserPath: readonly DrawingPoint[],
  eraserWidth: number,
): DrawingStroke[] {
  const eraserPoints = interpolatePoints(eraserPath);
  return strokes.flatMap((stroke) => splitStroke(stroke, eraserPoints, eraserWidth));
}
