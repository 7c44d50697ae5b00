import { defineConfig } from 'vitest/config';

const DATABASE_SETUP = 'apps/server/test/support/global-setup.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['packages/domain/test/**/*.test.ts', 'apps/mobile/test/logic/**/*.test.ts', 'tools/**/*.test.ts'],
          // No test mocks a module, so files can share a worker and its module cache.
          isolate: false,
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['apps/server/test/**/*.test.ts', 'dev/server/test/**/*.test.ts', 'test/sync/**/*.test.ts'],
          globalSetup: DATABASE_SETUP,
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'integration',
          include: ['test/integration/**/*.test.ts'],
          globalSetup: DATABASE_SETUP,
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
