import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,mobile,server}/src/**/*.test.ts', 'test/**/*.test.ts'],
    exclude: ['test/phone/**', '**/node_modules/**'],
    setupFiles: ['test/support/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
    maxWorkers: 2,
  },
});
