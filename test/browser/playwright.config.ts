import { defineConfig } from '@playwright/test';
import { launchOptions } from '../support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './build.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 15_000 },
});
