import { defineConfig } from '@playwright/test';

import { findChromium } from './test/find-chromium';

const PORT = 8097;
// The first page load waits for Metro to compile the app.
const TIMEOUT_MS = 300_000;

/** `PREVIEW_URL` points the tests at an `npm run dev` that is already running. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/browser',
  timeout: TIMEOUT_MS,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 360, height: 640 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run dev -- --port ${PORT}`,
        port: PORT,
        timeout: TIMEOUT_MS,
        env: { BROWSER: 'none', CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      },
});
