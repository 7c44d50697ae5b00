import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { AppError } from '../app-error.ts';
import { registerRawRoute } from '../http/routes.ts';

const ASSET_DIRECTORY = path.join(import.meta.dirname, 'assets');
const FONT_URLS = [
  import.meta.resolve('@fontsource/young-serif/files/young-serif-latin-ext-400-normal.woff2'),
  import.meta.resolve('@fontsource/figtree/files/figtree-latin-ext-400-normal.woff2'),
  import.meta.resolve('@fontsource/figtree/files/figtree-latin-ext-700-normal.woff2'),
  import.meta.resolve('@fontsource/caveat/files/caveat-latin-ext-500-normal.woff2'),
  import.meta.resolve('@fontsource/young-serif/files/young-serif-latin-400-normal.woff2'),
  import.meta.resolve('@fontsource/figtree/files/figtree-latin-400-normal.woff2'),
  import.meta.resolve('@fontsource/figtree/files/figtree-latin-700-normal.woff2'),
  import.meta.resolve('@fontsource/caveat/files/caveat-latin-500-normal.woff2'),
  import.meta.resolve('@fontsource/eczar/files/eczar-devanagari-600-normal.woff2'),
  import.meta.resolve('@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff2'),
  import.meta.resolve('@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-700-normal.woff2'),
  import.meta.resolve('@fontsource/kalam/files/kalam-devanagari-400-normal.woff2'),
  import.meta.resolve('@fontsource/noto-sans-tamil/files/noto-sans-tamil-tamil-400-normal.woff2'),
  import.meta.resolve('@fontsource/noto-sans-tamil/files/noto-sans-tamil-tamil-700-normal.woff2'),
  import.meta.resolve('@fontsource/kavivanar/files/kavivanar-tamil-400-normal.woff2'),
  import.meta.resolve('@fontsource/noto-sans-telugu/files/noto-sans-telugu-telugu-400-normal.woff2'),
  import.meta.resolve('@fontsource/noto-sans-telugu/files/noto-sans-telugu-telugu-700-normal.woff2'),
  import.meta.resolve('@fontsource/akaya-telivigala/files/akaya-telivigala-telugu-400-normal.woff2'),
  import.meta.resolve('@fontsource/noto-sans-kannada/files/noto-sans-kannada-kannada-400-normal.woff2'),
  import.meta.resolve('@fontsource/noto-sans-kannada/files/noto-sans-kannada-kannada-700-normal.woff2'),
  import.meta.resolve('@fontsource/akaya-kanadaka/files/akaya-kanadaka-kannada-400-normal.woff2'),
  import.meta.resolve('@fontsource/noto-sans-bengali/files/noto-sans-bengali-bengali-400-normal.woff2'),
  import.meta.resolve('@fontsource/noto-sans-bengali/files/noto-sans-bengali-bengali-700-normal.woff2'),
  import.meta.resolve('@fontsource/atma/files/atma-bengali-400-normal.woff2'),
];
const CONTENT_TYPE_BY_EXTENSION: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.woff2': 'font/woff2',
};

/** Serves the styles, artwork and fonts of pages from memory. */
export function registerAssetRoute(app: FastifyInstance): void {
  const filePaths = [
    ...readdirSync(ASSET_DIRECTORY).map((fileName) => path.join(ASSET_DIRECTORY, fileName)),
    ...FONT_URLS.map((url) => fileURLToPath(url)),
  ];
  const contentByFileName = new Map(filePaths.map((filePath) => [path.basename(filePath), readFileSync(filePath)]));

  registerRawRoute(app, 'GET /assets/:fileName', {
    access: 'public',
    params: Joi.object<{ fileName: string }, true>({ fileName: Joi.string() }),
    handler({ params: { fileName }, reply }) {
      const content = contentByFileName.get(fileName);
      const contentType = CONTENT_TYPE_BY_EXTENSION[path.extname(fileName)];
      if (!content || !contentType) throw new AppError('not_found', 'No asset has this fileName');
      return reply.header('cache-control', 'public, max-age=3600').type(contentType).send(content);
    },
  });
}
