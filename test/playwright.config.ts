import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  forbidOnly: true,
  retries: 0,
  workers: 2,
  reporter: 'list',
  // Long enough for a loaded machine. No test measures speed.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    navigationTimeout: 60_000,
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 1280, height: 800 },
    // Precaching would slow every test. Those of the offline cache allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
