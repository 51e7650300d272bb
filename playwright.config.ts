import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './testing/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: 'http://127.0.0.1:4173',
    viewport: { width: 390, height: 844 },
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 15_000,
  },
  webServer: { command: 'npm run serve', port: 4173, reuseExistingServer: !process.env.CI },
});
