import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** Files that call `vi.mock`. The rest share one module cache per worker, since importing the server takes seconds. */
const ISOLATED_FILES = ['server/src/videos/routes.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    projects: [
      { extends: true, test: { name: 'isolated', include: ISOLATED_FILES } },
      {
        extends: true,
        test: {
          name: 'shared',
          isolate: false,
          include: ['{domain,mobile,server}/src/**/*.test.ts', 'test/**/*.test.ts'],
          exclude: ['test/phone/**', 'test/services/**', '**/node_modules/**', ...ISOLATED_FILES],
        },
      },
    ],
    setupFiles: ['test/support/setup.ts'],
    unstubEnvs: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
    maxWorkers: 2,
  },
});
