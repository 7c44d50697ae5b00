import { getVertexBounds, parsePathData, type BezierPath } from './bezier-path.ts';
import { createStaticProperty, createTransform } from './lottie-transform.ts';
import { findElementById, type SvgElement } from './svg-element.ts';

const NONZERO_FILL_RULE = 1;
const LINEAR_GRADIENT = 1;
const ROUND_LINE_STYLE = 2;
const OPAQUE_ALPHA = 1;

function parseColor(hexColor: unknown): number[] {
  const channels = /^#(\w\w)(\w\w)(\w\w)$/.exec(String(hexColor))?.slice(1);
  if (!channels) throw new Error(`hexColor must be #RRGGBB, received ${String(hexColor)}`);
  return channels.map((channel) => parseInt(channel, 16) / 255);
}

function createColorProperty(hexColor: unknown): object {
  return createStaticProperty([...parseColor(hexColor), OPAQUE_ALPHA]);
}

function resolveReference(svg: SvgElement, reference: string): SvgElement {
  const element = findElementById(svg, reference.slice('url(#'.length, -1));
  if (!element) throw new Error(`No element for reference=${reference}`);
  return element;
}

function convertToPaths({ tagName, attributes }: SvgElement): BezierPath[] {
  if (tagName === 'path') return parsePathData(String(attributes.d));
  if (tagName !== 'circle' && tagName !== 'ellipse') throw new Error(`Unsupported tagName=${tagName}`);
  const radiusX = Number(attributes.rx ?? attributes.r);
  const arc = `a${radiusX} ${attributes.ry ?? attributes.r} 0 1 0`;
  return parsePathData(
    `M${Number(attributes.cx) - radiusX} ${attributes.cy}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`,
  );
}

function createPathProperty({ vertices, isClosed }: BezierPath): object {
  return createStaticProperty({
    c: isClosed,
    v: vertices.map((vertex) => vertex.point),
    i: vertices.map((vertex) => vertex.inTangent),
    o: vertices.map((vertex) => vertex.outTangent),
  });
}

function createGradientFill({ attributes, children: stops }: SvgElement, paths: BezierPath[]): object {
  const { x, y, width, height } = getVertexBounds(paths);
  const stopValues = stops.flatMap((stop) => [
    Number(stop.attributes.offset),
    ...parseColor(stop.attributes['stop-color']),
  ]);
  return {
    ty: 'gf',
    t: LINEAR_GRADIENT,
    r: NONZERO_FILL_RULE,
    s: createStaticProperty([x + Number(attributes.x1) * width, y + Number(attributes.y1) * height]),
    e: createStaticProperty([x + Number(attributes.x2) * width, y + Number(attributes.y2) * height]),
    g: { p: stops.length, k: createStaticProperty(stopValues) },
  };
}

function createPaint(svg: SvgElement, { attributes }: SvgElement, paths: BezierPath[]): object {
  const fill = String(attributes.fill);
  if (fill.startsWith('url(')) return createGradientFill(resolveReference(svg, fill), paths);
  if (fill !== 'none') return { ty: 'fl', r: NONZERO_FILL_RULE, c: createColorProperty(fill) };
  return {
    ty: 'st',
    c: createColorProperty(attributes.stroke),
    w: createStaticProperty(Number(attributes['stroke-width'])),
    lc: ROUND_LINE_STYLE,
    lj: ROUND_LINE_STYLE,
  };
}

/** lottie-android skips the keys of a shape that precede ty, so ty is always first. */
export function createShapeGroup(svg: SvgElement, element: SvgElement): object {
  const paths = convertToPaths(element);
  return {
    ty: 'gr',
    it: [
      ...paths.map((path) => ({ ty: 'sh', ks: createPathProperty(path) })),
      { ...createPaint(svg, element, paths), o: createStaticProperty(Number(element.attributes.opacity ?? 1) * 100) },
      { ty: 'tr', ...createTransform() },
    ],
  };
}

/** Returns the layer masks for the clip-path attribute of group. */
export function createMasks(svg: SvgElement, group: SvgElement): object[] {
  const reference = group.attributes['clip-path'];
  if (reference === undefined) return [];
  return resolveReference(svg, String(reference))
    .children.flatMap(convertToPaths)
    .map((path) => ({ mode: 'a', inv: false, pt: createPathProperty(path), o: createStaticProperty(100) }));
}
