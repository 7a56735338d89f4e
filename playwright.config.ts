import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_URL, PREVIEW_BUNDLE_URL, PREVIEW_URL } from './e2e/support/addresses';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-GB',
    timezoneId: 'Asia/Shanghai',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: 'npm run dev:temporary --prefix server',
      cwd: __dirname,
      url: `${API_URL}/health`,
      env: { PORT: new URL(API_URL).port, LOG_LEVEL: 'warn' },
      reuseExistingServer: 'API_URL' in process.env,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      timeout: 120_000,
    },
    {
      command: `npm run preview -- --port ${new URL(PREVIEW_URL).port}`,
      cwd: __dirname,
      url: PREVIEW_BUNDLE_URL,
      reuseExistingServer: 'PREVIEW_URL' in process.env,
      timeout: 900_000,
    },
  ],
});
