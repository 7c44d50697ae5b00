import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const MOBILE = 'apps/mobile/src';
const TEST_FILES = ['**/test/**', '**/*.test.ts', '*.config.ts', 'apps/mobile/*.config.ts'];

/** Matches an import specifier that has one of directoryNames as a relative or workspace path segment. */
function forbidDirectories(directoryNames, message) {
  return { regex: `^(\\.|@wellness/).*/(${directoryNames.join('|')})(/|$)`, message };
}

const NO_DEV_CODE = [
  forbidDirectories(['dev', 'test', 'tools', 'benchmarks'], 'Release code imports no development code.'),
  { group: ['@wellness/dev-server', '@wellness/preview'], message: 'Release code imports no development code.' },
];
const NO_ADAPTERS = forbidDirectories(['adapters'], 'Only an entry point imports adapters. Depend on the port.');

function restrictImports(files, patterns, ignores = []) {
  const paths = [{ name: 'phosphor-react-native', allowTypeImports: true, message: 'Import each icon by its path.' }];
  return {
    files,
    ignores,
    rules: { 'no-restricted-imports': ['error', { paths, patterns: [...NO_DEV_CODE, ...patterns] }] },
  };
}

function restrictMobileLayer(layer, higherLayers) {
  const message = `${layer} imports none of: ${higherLayers.join(', ')}.`;
  return restrictImports([`${MOBILE}/${layer}/**`], [NO_ADAPTERS, forbidDirectories(higherLayers, message)]);
}

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'DurationFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/{ios,android}/', '**/expo-env.d.ts', '**/*.generated.*']),
  expoConfig,
  {
    settings: {
      // Resolves relative imports only, and does not parse libraries: TypeScript checks both.
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      ...Object.fromEntries(
        [
          'no-unresolved',
          'named',
          'namespace',
          'default',
          'export',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((name) => [`import/${name}`, 'off']),
      ),
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './apps/mobile/tsconfig.json' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  { files: ['apps/mobile/test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },

  // Imports run one way: entry, routes, root, features, then ui, data and ports, then domain.
  restrictImports(['apps/mobile/index.tsx', `${MOBILE}/**`, 'apps/server/src/**'], []),
  restrictImports([`${MOBILE}/app/**`], [NO_ADAPTERS]),
  restrictMobileLayer('root', ['app']),
  restrictMobileLayer('features', ['app', 'root']),
  restrictMobileLayer('ui', ['app', 'root', 'features', 'data', 'ports']),
  restrictMobileLayer('data', ['app', 'root', 'features', 'ui']),
  restrictMobileLayer('ports', ['app', 'root', 'features', 'ui', 'data']),
  restrictImports([`${MOBILE}/adapters/**`], [forbidDirectories(['app', 'root', 'features'], 'Adapters serve ports.')]),
  restrictImports(['apps/server/src/**'], [NO_ADAPTERS], ['apps/server/src/**/main.ts', 'apps/server/src/adapters/**']),
  restrictImports(
    ['packages/domain/src/**'],
    [{ regex: '^(node:|react|expo|@wellness/)|/apps/', message: 'The domain has no React, I/O or app code.' }],
  ),
  {
    files: [`${MOBILE}/**`, 'packages/domain/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'localStorage', 'document', 'window', 'Buffer'],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
    },
  },
]);
