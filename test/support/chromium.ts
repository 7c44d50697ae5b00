import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const CHROMIUM_ARGUMENTS = [
  // Skia needs WebGL, also without a GPU. Compositing the rest of the page is faster without it.
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  '--disable-gpu-compositing',
  '--disable-gpu-rasterization',
  '--disable-accelerated-2d-canvas',
  // Phones do not hint glyphs.
  '--font-render-hinting=none',
  // A synthetic microphone, and playback without a gesture.
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--autoplay-policy=no-user-gesture-required',
];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const pathCandidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? [...pathCandidates, ...MACOS_PATHS].find(existsSync);
  if (executablePath === undefined) throw new Error('Chromium was not found. Install it or set CHROMIUM_PATH.');
  return executablePath;
}
