import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'dist/test-results',
  globalSetup: './test/support/serveBuilds.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
});
