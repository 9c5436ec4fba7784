import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from './e2e/support/chromium.js';

const port = Number(process.env.E2E_PORT ?? 4173);
const SMOKE_TESTS = /acceptance \d+:|@smoke/;

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'smoke', grep: SMOKE_TESTS },
    { name: 'extended', grepInvert: SMOKE_TESTS },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  timeout: 90000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: PHONE,
    launchOptions: launchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `sirv chart-book-app/dist/web --single --quiet --host 127.0.0.1 --port ${port}`,
    url: `http://127.0.0.1:${port}`,
  },
});
