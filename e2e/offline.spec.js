import { expect, test } from '@playwright/test';
import {
  installAudioCapture,
  measureLevel,
  readCapturedPcm,
  waitForSound,
} from './support/audioCapture.js';
import { pressEach } from './support/controls.js';

// Uses Playwright's base test, because the shared fixtures disable the service worker.
test('after one visit, the app starts and plays without a network', async ({ page, context }) => {
  await installAudioCapture(page);
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  await page.goto('/exercises');
  await pressEach(page, 'Two Chords', 'Play');
  await waitForSound(page, 4);
  expect(measureLevel(await readCapturedPcm(page))).toBeGreaterThan(-40);
});
