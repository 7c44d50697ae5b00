// The preview serves both WebAssembly modules itself. The libraries' default is a third-party CDN.
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const { resolve } = createRequire(import.meta.url);
const publicDirectory = path.join(import.meta.dirname, 'public');
const sourcePaths = [
  resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  path.join(path.dirname(resolve('@lottiefiles/dotlottie-web')), 'dotlottie-player.wasm'),
];

mkdirSync(publicDirectory, { recursive: true });
for (const sourcePath of sourcePaths) copyFileSync(sourcePath, path.join(publicDirectory, path.basename(sourcePath)));
