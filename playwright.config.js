const { defineConfig } = require('@playwright/test');
const { API_PORT, API_URL, APP_URL, DATABASE_NAME } = require('./e2e/support/environment');
const { getLaunchOptions } = require('./scripts/chromium');

const STARTUP_TIMEOUT_MS = 300_000;

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'Asia/Taipei',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  // A server that is already listening is reused only if its address was given explicitly.
  webServer: [
    {
      name: 'server',
      command: 'npm run dev --prefix server',
      env: { PORT: API_PORT, DATABASE_NAME },
      url: `${API_URL}/health`,
      reuseExistingServer: Boolean(process.env.E2E_API_PORT),
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      name: 'app',
      command: 'npm run build:preview && npm run serve:preview',
      url: APP_URL,
      reuseExistingServer: Boolean(process.env.E2E_APP_URL),
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
