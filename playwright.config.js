import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  globalSetup: fileURLToPath(new URL('e2e/support/globalSetup.js', import.meta.url)),
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    hasTouch: true,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
});
