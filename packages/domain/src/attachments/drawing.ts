/** Stroke coordinates are in this space on every screen size. */
export const DRAWING_SIZE = { width: 360, height: 520 } as const;

/** About a quarter of an hour of uninterrupted drawing. */
export const DRAWING_MAX_POINT_COUNT = 50_000;

/** Above the size of any drawing within DRAWING_MAX_POINT_COUNT. */
const DRAWING_MAX_BYTE_COUNT = 4 * 1024 * 1024;
const FORMAT_VERSION = 1;

export type DrawingPoint = [x: number, y: number];

export interface DrawingStroke {
  tool: 'pen' | 'marker';
  /** As #RRGGBB. */
  color: string;
  width: number;
  points: DrawingPoint[];
}

export function countDrawingPoints(strokes: readonly DrawingStroke[]): number {
  return strokes.reduce((pointCount, { points }) => pointCount + points.length, 0);
}

export function roundDrawingPoint([x, y]: DrawingPoint): DrawingPoint {
  return [Math.round(x * 10) / 10, Math.round(y * 10) / 10];
}

export function encodeDrawing(strokes: readonly DrawingStroke[]): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(JSON.stringify({ formatVersion: FORMAT_VERSION, strokes }));
}

function isPoint(value: unknown): boolean {
  return Array.isArray(value) && value.length === 2 && value.every(Number.isFinite);
}

function isStroke(value: unknown): value is DrawingStroke {
  const { tool, color, width, points } = (value ?? {}) as Record<string, unknown>;
  const hasValidPoints = Array.isArray(points) && points.length > 0 && points.every(isPoint);
  const hasValidColor = typeof color === 'string' && /^#[0-9a-f]{6}$/i.test(color);
  return (tool === 'pen' || tool === 'marker') && hasValidColor && Number.isFinite(width) && hasValidPoints;
}

/** Returns null unless bytes is a drawing of at least one stroke. */
export function decodeDrawing(bytes: Uint8Array): DrawingStroke[] | null {
  if (bytes.length > DRAWING_MAX_BYTE_COUNT) return null;
  try {
    const { formatVersion, strokes } = JSON.parse(new TextDecoder().decode(bytes)) as Record<string, unknown>;
    const hasValidStrokes = Array.isArray(strokes) && strokes.length > 0 && strokes.every(isStroke);
    return formatVersion === FORMAT_VERSION && hasValidStrokes ? strokes : null;
  } catch {
    return null;
  }
}
