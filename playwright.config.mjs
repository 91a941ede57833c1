import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/chromium.mjs';

// Not the usual port, so that the tests can run beside `npm run dev`.
const PREVIEW_PORT = '5174';
const baseURL = `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: '__tests__/browser',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: { baseURL, launchOptions, timezoneId: 'Europe/Berlin' },
  webServer: { command: 'npm run dev', url: baseURL, env: { PREVIEW_PORT } },
});
