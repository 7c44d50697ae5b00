import type { DrawingStroke } from '@wellness/domain';
import { getStroke } from 'perfect-freehand';

/** Half of the widest stroke. */
export const DRAWING_CROP_MARGIN = 16;

/** A pen line narrows with speed. A marker line is even, and lets other ink show through. */
export const STYLE_BY_TOOL = {
  pen: { thinning: 0.35, opacity: 1 },
  marker: { thinning: 0, opacity: 0.45 },
};

/** Returns the smoothed outline of stroke as SVG path data, to be filled. */
export function getStrokePath({ tool, width, points }: DrawingStroke): string {
  const { thinning } = STYLE_BY_TOOL[tool];
  const outline = getStroke(points, { size: width, thinning, smoothing: 0.6, streamline: 0.35, last: true });
  const segments = outline.map(([x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length] ?? [x, y];
    const midpoint = `${((x + nextX) / 2).toFixed(1)} ${((y + nextY) / 2).toFixed(1)}`;
    return index === 0 ? `M${midpoint}` : `Q${x.toFixed(1)} ${y.toFixed(1)} ${midpoint}`;
  });
  return `${segments.join('')}Z`;
}
