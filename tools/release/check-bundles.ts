import { globSync, readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTE_COUNT = 10_000_000;
const DEVELOPMENT_CODE_PATTERN = /^\/(dev|test|tools|benchmarks)\/|^\/(apps|packages)\/[^/]+\/test\//;
const PREVIEW_LIBRARY_PATTERN = /react-native-web\/|html-to-image|dotlottie|canvaskit|react-dom/;

function listBundleProblems(platform: string): string[] {
  const bundlePaths = globSync(`apps/mobile/dist/_expo/static/js/${platform}/*.hbc`);
  const byteCount = bundlePaths.reduce((sum, path) => sum + statSync(path).size, 0);
  const sourcePaths = bundlePaths.flatMap(
    (path) => (JSON.parse(readFileSync(`${path}.map`, 'utf8')) as { sources: string[] }).sources,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode from ${sourcePaths.length} modules`);

  const problems = sourcePaths
    .filter((path) => DEVELOPMENT_CODE_PATTERN.test(path) || PREVIEW_LIBRARY_PATTERN.test(path))
    .map((path) => `contains development code: ${path}`);
  if (!sourcePaths.includes('/apps/mobile/index.tsx')) problems.push('does not contain the release entry');
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) problems.push(`has ${byteCount} bytes, above ${MAX_BYTECODE_BYTE_COUNT}`);
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

for (const problem of ['ios', 'android'].flatMap(listBundleProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
