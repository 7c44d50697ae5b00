import { decodeDrawing, getPointBounds } from '@wellness/domain';
import { DRAWING_CROP_MARGIN, getStrokePath, STYLE_BY_TOOL } from '../../attachments/stroke-path';
import { renderMarkup, type Markup } from './markup';

/** Returns null when bytes is not a drawing. */
export function renderDrawingSvg(bytes: Uint8Array): Markup | null {
  const strokes = decodeDrawing(bytes);
  if (strokes === null) return null;
  const { left, top, right, bottom } = getPointBounds(
    strokes.flatMap(({ points }) => points),
    DRAWING_CROP_MARGIN,
  );
  const [width, height] = [right - left, bottom - top];
  const paths = strokes.map((stroke) => {
    const { opacity } = STYLE_BY_TOOL[stroke.tool];
    return renderMarkup`<path d="${getStrokePath(stroke)}" fill="${stroke.color}" fill-opacity="${opacity}"/>`;
  });
  return renderMarkup`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="${left} ${top} ${width} ${height}">${paths}</svg>`;
}
