import { expect } from '@playwright/test';
import { button, press } from './controls.js';

async function getRecordedSeconds(page) {
  const [minutes, seconds] = (await page.getByRole('timer').textContent()).split(':').map(Number);
  return 60 * minutes + seconds;
}

export const waitForRecordedSeconds = (page, seconds) =>
  expect
    .poll(() => getRecordedSeconds(page), { intervals: [100], timeout: 60000 })
    .toBeGreaterThanOrEqual(seconds);

/** The context needs the microphone permission, and the book the `headphonesAdvised` preference. */
export async function startRecording(page, seconds = 2) {
  await press(page, 'Record');
  await waitForRecordedSeconds(page, seconds);
}

/** Records at least `seconds` on the open chart, and waits until the take is saved. */
export async function recordTake(page, seconds) {
  await startRecording(page, seconds);
  await press(page, 'Stop recording');
  await button(page, /^Listen to /).waitFor();
}
