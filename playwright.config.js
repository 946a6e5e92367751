import { defineConfig } from '@playwright/test';
import which from 'which';
import { PREVIEW_URL } from './dev/settings.js';

export default defineConfig({
  testDir: '__tests__/browser',
  globalSetup: './__tests__/support/browser/buildPreview.js',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  // On the Firestore emulator, a listener can miss the creation of its document; see CONTRIBUTING.md.
  retries: 1,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    // Metro would compress the whole bundle again for each test.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    reducedMotion: 'reduce',
    timezoneId: 'America/Montevideo',
    launchOptions: { executablePath: which.sync('chromium') },
  },
  // On the same flows, `checks` audits each state, and `screenshots` saves a picture of it.
  projects: [
    { name: 'checks', grepInvert: /@screenshotsOnly/ },
    { name: 'screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: 'node dev/start.js',
    url: PREVIEW_URL,
    timeout: 300_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 40_000 },
  },
});
