import { globSync, readFileSync, statSync } from 'node:fs';
import { listMutableExports } from './mutable-exports.ts';

const MAX_BYTECODE_BYTE_COUNT = 10_000_000;
const DEVELOPMENT_CODE_PATTERN = /^\/(dev|test|tools|benchmarks)\/|^\/(apps|packages)\/[^/]+\/test\//;
const PREVIEW_LIBRARY_PATTERN = /react-native-web\/|html-to-image|dotlottie|canvaskit|react-dom/;
/** Each was found intact or wholly removed after tree shaking. docs/phone.md says how to check another. */
const REVIEWED_MUTABLE_EXPORTS = [
  'HAS_REANIMATED_3',
  'NitroModules',
  'REANIMATED_VERSION_MAJOR',
  'dispatchCommand',
  'isAsyncDebugging',
  'measure',
  'scrollTo',
  'setGestureState',
  'setNativeProps',
];

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function listBundleProblems(platform: string): string[] {
  const bundlePaths = globSync(`apps/mobile/dist/_expo/static/js/${platform}/*.hbc`);
  const byteCount = bundlePaths.reduce((sum, path) => sum + statSync(path).size, 0);
  const sourceMaps = bundlePaths.map((path) => JSON.parse(readFileSync(`${path}.map`, 'utf8')) as SourceMap);
  const sourcePaths = sourceMaps.flatMap(({ sources }) => sources);
  const unreviewedExports = sourceMaps
    .flatMap(({ sourcesContent }) => sourcesContent.flatMap((sourceText) => listMutableExports(sourceText ?? '')))
    .filter((name) => !REVIEWED_MUTABLE_EXPORTS.includes(name));
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode from ${sourcePaths.length} modules`);

  const problems = sourcePaths
    .filter((path) => DEVELOPMENT_CODE_PATTERN.test(path) || PREVIEW_LIBRARY_PATTERN.test(path))
    .map((path) => `contains development code: ${path}`);
  if (!sourcePaths.includes('/apps/mobile/index.tsx')) problems.push('does not contain the release entry');
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) problems.push(`has ${byteCount} bytes, above ${MAX_BYTECODE_BYTE_COUNT}`);
  if (unreviewedExports.length > 0) problems.push(`has unreviewed mutable exports: ${unreviewedExports.join(', ')}`);
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

for (const problem of ['ios', 'android'].flatMap(listBundleProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
