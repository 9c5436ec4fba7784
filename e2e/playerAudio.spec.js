import { plainSong } from '../chart-book-app/test/fakes/songs.js';
import {
  getSoundRanges,
  installAudioCapture,
  measureLevel,
  readCapturedPcm,
  resetAudioCapture,
  waitForSilence,
  waitForSound,
} from './support/audioCapture.js';
import { openChart } from './support/book.js';
import { button, choose, control, press, pressEach } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { readHighlightLog, startHighlightLog } from './support/highlightTiming.js';

/** Each bar lasts one second. */
const SONG = plainSong('C^7|A-7|D-7|G7|E-7|A7|D-7|G7', { tempo: 240, repeats: 99 });
const NO_COUNT_IN = { countIn: false };

/** Runs in the page. It logs every buffer source that the app starts. */
function logBufferSources() {
  const { start } = AudioBufferSourceNode.prototype;
  window.bufferSources = [];
  AudioBufferSourceNode.prototype.start = function (startSeconds) {
    const source = { samples: this.buffer.getChannelData(0).slice(), hasEnded: false };
    this.addEventListener('ended', () => (source.hasEnded = true));
    window.bufferSources.push(source);
    start.call(this, startSeconds);
  };
}

/** Runs in the page. The index of the first output sample that differs from the buffers, or -1. */
function findFirstMismatch() {
  const trimSilence = (samples) => samples.slice(samples.findIndex((sample) => sample !== 0));
  const actual = trimSilence(window.audioCapture.blocks.flatMap((block) => [...block]));
  const expected = trimSilence(window.bufferSources.flatMap(({ samples }) => [...samples]));
  return actual.findIndex((sample, i) => sample !== expected[i] * 32768);
}

test.beforeEach(async ({ page }) => {
  await installAudioCapture(page);
  await page.addInitScript(logBufferSources);
});

test(
  'a loop reaches the output without a gap, with the highlight in time',
  { tag: '@smoke' },
  async ({ page }) => {
    const settings = { loop: { startMeasure: 2, endMeasure: 3 } };
    await openChart(page, { ...SONG, settings }, NO_COUNT_IN);
    await startHighlightLog(page);
    await press(page, 'Play');
    await waitForSound(page, 8);

    await test.step('the output is at a listening level', async () => {
      expect(measureLevel(await readCapturedPcm(page))).toBeGreaterThan(-26);
    });

    await test.step('there is no silence at the loop seam', async () => {
      expect(await getSoundRanges(page)).toHaveLength(1);
    });

    await test.step('the highlight is within 50 ms of the audio', async () => {
      const moves = (await readHighlightLog(page, 1)).slice(0, 8);
      expect(moves.map(({ barId }) => barId)).toEqual(Array(4).fill(['bar-3', 'bar-4']).flat());
      // CPU contention only adds lag, so the minimum is the app's own. Two halves expose drift.
      for (const half of [moves.slice(0, 4), moves.slice(4)]) {
        expect(Math.abs(Math.min(...half.map(({ lagMs }) => lagMs)))).toBeLessThan(50);
      }
    });

    await test.step('the chunks join sample for sample', async () => {
      expect(await page.evaluate(findFirstMismatch)).toBe(-1);
    });
  }
);

test('key, tempo and style change during playback without a gap', async ({ page }) => {
  await openChart(page, SONG, NO_COUNT_IN);
  await pressEach(page, 'Play', 'Transpose');
  await choose(page, 'E♭');
  await pressEach(page, 'Done', 'Show player controls', 'Decrease Tempo', 'Style: Medium Swing');
  await choose(page, 'Up-Tempo Swing');
  await expect(control(page, 'group', 'Player')).toContainText(/Up-Tempo Swing239 BPM · pass/);
  expect(await getSoundRanges(page)).toHaveLength(1);
});

test('muting every role silences the output, and a volume change unmutes', async ({ page }) => {
  await openChart(page, SONG, NO_COUNT_IN);
  await pressEach(page, 'Show player controls', 'Play');
  await waitForSound(page);
  for (const role of ['Comping', 'Bass', 'Drums']) {
    await control(page, 'switch', `Mute ${role}`).click();
  }
  await waitForSilence(page);

  await resetAudioCapture(page);
  await control(page, 'slider', 'Bass volume').press('ArrowRight');
  await waitForSound(page);
  await expect(control(page, 'switch', 'Mute Bass')).not.toBeChecked();
});

test('rapid taps on Play leave no source playing after the last Stop', async ({ page }) => {
  await openChart(page, SONG, NO_COUNT_IN);
  await button(page, 'Play').click({ clickCount: 11 });
  await waitForSound(page, 0.5);
  await press(page, 'Stop');
  await waitForSilence(page);
  const activeCount = await page.evaluate(
    () => window.bufferSources.filter(({ hasEnded }) => !hasEnded).length
  );
  expect(activeCount).toBe(0);
});

test('leaving the chart stops the output', async ({ page }) => {
  await openChart(page, SONG, NO_COUNT_IN);
  await press(page, 'Play');
  await waitForSound(page);
  await press(page, 'Edit');
  await waitForSilence(page);
  await page.goBack();
  await expect(button(page, 'Play')).toBeVisible();
});

test('a locked style has a preview, which stops when the picker closes', async ({ page }) => {
  await openChart(page, SONG);
  await pressEach(page, 'Show player controls', 'Style: Medium Swing');
  await choose(page, 'Extra Jazz');
  await press(page, 'Preview Stride');
  await waitForSound(page, 0.5);
  expect(measureLevel(await readCapturedPcm(page))).toBeGreaterThan(-30);
  await press(page, 'Close');
  await waitForSilence(page);
});

test.describe('when the samples fail to load', () => {
  test.use({ expectedConsole: /Failed to load resource/ });

  test('Play shows a notice, and a retry plays', async ({ page }) => {
    await page.route('**/bank/**', (route) => route.abort());
    await openChart(page, SONG, NO_COUNT_IN);
    await press(page, 'Play');
    await expect(page.getByText('The sound could not be played. Try again.')).toBeVisible();
    await page.unroute('**/bank/**');
    await press(page, 'Play');
    await waitForSound(page);
  });
});
