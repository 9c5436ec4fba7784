import { BLUES_IN_F, plainSong } from '../chart-book-app/test/fakes/songs.js';
import { installAudioCapture, waitForSound } from './support/audioCapture.js';
import { openChart } from './support/book.js';
import { button, control, press, shownText } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { startRecording, waitForRecordedSeconds } from './support/takes.js';

const SONG = plainSong(BLUES_IN_F, { key: 'F', repeats: 20 });
const ADVISED = { headphonesAdvised: true };

/** Opens the song's Recordings, and asserts that it has one take of at least `minSeconds`. */
async function expectOneTake(page, songId, minSeconds) {
  await page.goto(`/song/${songId}/recordings`);
  const waveforms = control(page, 'slider', /^Position in /);
  await expect(waveforms).toHaveCount(1);
  expect(Number(await waveforms.getAttribute('aria-valuemax'))).toBeGreaterThanOrEqual(minSeconds);
}

/** Exposes each microphone track that the page opens in `window.microphoneTracks`. */
const trackMicrophones = (page) =>
  page.addInitScript(() => {
    const { getUserMedia } = MediaDevices.prototype;
    window.microphoneTracks = [];
    MediaDevices.prototype.getUserMedia = async function (constraints) {
      const stream = await getUserMedia.call(this, constraints);
      window.microphoneTracks.push(...stream.getAudioTracks());
      return stream;
    };
  });

/** Call it before the first IndexedDB write, because Chromium caches the remaining quota. */
async function setStorageQuota(page, origin, quotaSize) {
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
}

test('acceptance 8: with the microphone denied, Record explains and the band plays', async ({
  page,
}) => {
  await installAudioCapture(page);
  await openChart(page, SONG, ADVISED);
  await press(page, 'Record');
  await expect(page.getByText('Recording needs permission to use the microphone.')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await waitForSound(page);
  await press(page, 'Keep playing');
  await expect(button(page, 'Stop')).toBeVisible();
});

test('Open settings describes where a browser keeps the permission', async ({ page }) => {
  await openChart(page, SONG, ADVISED);
  await press(page, 'Record');
  await press(page, 'Open settings');
  await expect(page.getByText('the icon at the left of the address')).toBeVisible();
});

test.describe('with the microphone allowed', () => {
  test.use({ permissions: ['microphone'] });

  test('headphones are advised only before the first take', async ({ page }) => {
    await openChart(page, SONG);
    await press(page, 'Record');
    await press(control(page, 'dialog', 'Headphones sound best'), 'Start recording');
    await waitForRecordedSeconds(page, 0);

    await page.reload();
    await press(page, 'Record');
    await expect(control(page, 'meter', 'Microphone level')).toBeVisible();
  });

  test('stopping the band saves the take and releases the microphone', async ({ page }) => {
    await trackMicrophones(page);
    await openChart(page, SONG, ADVISED);
    await startRecording(page, 1);
    await press(page, 'Stop');
    await expect(shownText(page, 'Take 1 saved')).toBeVisible();
    expect(await page.evaluate(() => window.microphoneTracks[0].readyState)).toBe('ended');
  });

  test('fast repeated taps on Record start one take', async ({ page }) => {
    await trackMicrophones(page);
    await openChart(page, SONG, ADVISED);
    await button(page, 'Record').evaluate(async (element) => {
      for (let count = 0; count < 6; count++) {
        element.click();
        // React renders the result of a click in a microtask.
        await Promise.resolve();
      }
    });
    await waitForRecordedSeconds(page, 1);
    expect(await page.evaluate(() => window.microphoneTracks.length)).toBe(1);
  });

  test('a take continues in stage mode', async ({ page }) => {
    await openChart(page, SONG, ADVISED);
    await startRecording(page, 0);
    await press(page, 'Full screen');
    await waitForRecordedSeconds(page, 2);
    await expect(control(page, 'meter', 'Microphone level')).toBeVisible();
  });

  test('a reload during a take keeps the captured audio', async ({ page }) => {
    const songId = await openChart(page, SONG, ADVISED);
    await startRecording(page, 3);
    await page.reload();
    await expect(page.getByText('Take 1 was cut off last time.')).toBeVisible();
    await expectOneTake(page, songId, 2);
  });

  test('unplugging the microphone keeps the captured audio', async ({ page }) => {
    await trackMicrophones(page);
    const songId = await openChart(page, SONG, ADVISED);
    await startRecording(page, 1);
    await page.evaluate(() => window.microphoneTracks[0].dispatchEvent(new Event('ended')));
    await expect(page.getByText('Recording was interrupted. Take 1 is kept')).toBeVisible();
    await expectOneTake(page, songId, 1);
  });

  test('full storage ends the take and keeps the captured audio', async ({ page, baseURL }) => {
    // A draft reserves 512 KiB. The remainder holds the book and about two seconds of audio.
    await setStorageQuota(page, baseURL, 850 * 1024);
    const songId = await openChart(page, SONG, ADVISED);
    await press(page, 'Record');
    await expect(page.getByText('The device is out of space. Take 1 is kept')).toBeVisible();
    await expectOneTake(page, songId, 1);
  });
});
