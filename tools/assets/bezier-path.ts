import svgpath from 'svgpath';

export type Point = [x: number, y: number];

/** The tangents are relative to point, as in Lottie. */
interface Vertex {
  point: Point;
  inTangent: Point;
  outTangent: Point;
}

export interface BezierPath {
  vertices: Vertex[];
  isClosed: boolean;
}

/** The control points of the cubic curve that equals a quadratic one lie at this fraction of its tangents. */
const QUADRATIC_TANGENT_SCALE = 2 / 3;

function getTangent([x, y]: Point, [controlX, controlY]: Point, scale: number): Point {
  return [(controlX - x) * scale, (controlY - y) * scale];
}

function createVertex(point: Point, inTangent: Point = [0, 0]): Vertex {
  return { point, inTangent, outTangent: [0, 0] };
}

function appendCurve({ vertices }: BezierPath, startControl: Point, endControl: Point, end: Point, scale = 1): void {
  const start = vertices.at(-1);
  if (!start) throw new Error('pathData must start with a move command');
  start.outTangent = getTangent(start.point, startControl, scale);
  vertices.push(createVertex(end, getTangent(end, endControl, scale)));
}

/** Converts SVG path data to one cubic Bezier path per subpath. */
export function parsePathData(pathData: string): BezierPath[] {
  const paths: BezierPath[] = [];
  let path: BezierPath = { vertices: [], isClosed: false };
  svgpath(pathData)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _index, x, y) => {
      switch (segment[0]) {
        case 'M':
          path = { vertices: [createVertex([segment[1], segment[2]])], isClosed: false };
          paths.push(path);
          break;
        case 'L':
          path.vertices.push(createVertex([segment[1], segment[2]]));
          break;
        case 'H':
          path.vertices.push(createVertex([segment[1], y]));
          break;
        case 'V':
          path.vertices.push(createVertex([x, segment[1]]));
          break;
        case 'C':
          appendCurve(path, [segment[1], segment[2]], [segment[3], segment[4]], [segment[5], segment[6]]);
          break;
        case 'Q': {
          const control: Point = [segment[1], segment[2]];
          appendCurve(path, control, control, [segment[3], segment[4]], QUADRATIC_TANGENT_SCALE);
          break;
        }
        case 'Z':
          path.isClosed = true;
          break;
        default:
          throw new Error(`Unsupported command ${segment[0]} in pathData`);
      }
    });
  return paths;
}

/** Returns the bounding box of the vertices; a curve may extend slightly beyond it. */
export function getVertexBounds(paths: BezierPath[]): { x: number; y: number; width: number; height: number } {
  const points = paths.flatMap((path) => path.vertices.map((vertex) => vertex.point));
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}
