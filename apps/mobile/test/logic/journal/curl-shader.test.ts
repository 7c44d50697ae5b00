import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { describe, expect, it } from 'vitest';
import { getCurlUniforms, getTurnProgress } from '../../../src/features/journal/page-curl/curl-geometry';
import { CURL_SHADER_SOURCE } from '../../../src/features/journal/page-curl/curl-shader';

const SIZE = { width: 300, height: 120 };
const PAPER = [200, 160, 120, 255];
const INK = [0, 0, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];

const canvasKit = await initCanvasKit();
const curlEffect = canvasKit.RuntimeEffect.Make(CURL_SHADER_SOURCE);
/** A blank margin of 20 points, and ink everywhere else. */
const pageShader = canvasKit.RuntimeEffect.Make(
  `half4 main(float2 position) { return position.x < 20 ? half4(${PAPER}) / 255 : half4(${INK}) / 255; }`,
).makeShader([]);

/** Returns a function that reads the RGBA value of a pixel. */
function drawCurl(curl, tilt = 0) {
  const { size, origin, normal, radius } = getCurlUniforms(curl, tilt, SIZE);
  const paint = new canvasKit.Paint();
  paint.setShader(curlEffect.makeShaderWithChildren([...size, ...origin, ...normal, radius], [pageShader]));
  const canvas = canvasKit.MakeSurface(SIZE.width, SIZE.height).getCanvas();
  canvas.clear(canvasKit.TRANSPARENT);
  canvas.drawPaint(paint);
  const format = {
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Premul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  return (x, y = 60) => [...canvas.readPixels(x, y, { width: 1, height: 1, ...format })];
}

const isFront = ([red, , blue, alpha]) => alpha === 255 && blue > red;
const isBack = ([red, , blue, alpha]) => alpha === 255 && red > blue;

describe('the curl shader', () => {
  const draggedCurl = getTurnProgress({ translationX: -200 }, 1, SIZE);

  it('draws a flat page unchanged', () => {
    const readPixel = drawCurl(0);
    expect([readPixel(10), readPixel(150), readPixel(298)]).toEqual([PAPER, INK, INK]);
  });

  it('draws nothing for a turned page', () => {
    const readPixel = drawCurl(1);
    expect([readPixel(1), readPixel(150)]).toEqual([TRANSPARENT, TRANSPARENT]);
  });

  it('moves the free edge as far as the finger', () => {
    const readPixel = drawCurl(draggedCurl);
    expect([isFront(readPixel(99)), isBack(readPixel(100))]).toEqual([true, true]);
  });

  it('draws the back in the color of the paper', () => {
    const differences = drawCurl(draggedCurl)(125).map((value, index) => Math.abs(value - PAPER[index]));
    expect(Math.max(...differences)).toBeLessThan(25);
  });

  it('casts a shadow that fades with the distance from the fold', () => {
    const readPixel = drawCurl(draggedCurl);
    const [nearAlpha, farAlpha, outsideAlpha] = [186, 220, 290].map((x) => readPixel(x)[3]);
    expect([nearAlpha < 255, nearAlpha > farAlpha, farAlpha > 0, outsideAlpha]).toEqual([true, true, true, 0]);
  });

  it('blends a pixel that the free edge covers by half', () => {
    const readPixel = drawCurl(getTurnProgress({ translationX: -199.5 }, 1, SIZE));
    const [frontRed, edgeRed, backRed] = [99, 100, 101].map((x) => readPixel(x)[0]);
    expect(Math.abs(edgeRed - (frontRed + backRed) / 2)).toBeLessThan(3);
  });

  it.each([
    [1, [true, false]],
    [-1, [false, true]],
  ])('lifts one corner first for tilt=%i', (tilt, expectedFlatCorners) => {
    const readPixel = drawCurl(0.05, tilt);
    expect([isFront(readPixel(292, 8)), isFront(readPixel(292, 112))]).toEqual(expectedFlatCorners);
  });
});
