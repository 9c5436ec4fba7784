import AxeBuilder from '@axe-core/playwright';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bytesOf, joinBytes } from '../chart-book-app/src/music/formats/bytes.js';
import { wavHeader } from '../chart-book-app/src/music/formats/wav.js';
import { SAMPLE_RATE } from '../chart-book-app/src/music/sound/frames.js';
import { plainSong } from '../chart-book-app/test/fakes/songs.js';
import { installAudioCapture, readCapturedPcm, waitForSound } from './support/audioCapture.js';
import { openChart } from './support/book.js';
import { launchOptions } from './support/chromium.js';
import { button, control, press, shownText, typeInto } from './support/controls.js';
import { decodeWav, downloadExport } from './support/exports.js';
import { expect, test } from './support/fixtures.js';
import { recordTake, startRecording } from './support/takes.js';

// Chromium's fake microphone loops this tone and does not hear the band, as with headphones.
const TONE_PATH = join(tmpdir(), `shedbook-tone-${process.pid}.wav`);
const TONE_HZ = 3050;
const TONE_LEVEL = 0.5;
// The band plays an A chord throughout.
const ROOT_HZ = [55, 110];
const SONG = plainSong('A7|A7|A7|A7', { key: 'A', repeats: 40 });
const WINDOW_FRAMES = SAMPLE_RATE / 10;

function writeToneFile() {
  const samples = Int16Array.from(
    { length: SAMPLE_RATE },
    (_, frame) => 32767 * TONE_LEVEL * Math.sin((2 * Math.PI * TONE_HZ * frame) / SAMPLE_RATE)
  );
  const header = wavHeader({ channels: 1, sampleRate: SAMPLE_RATE, frameCount: samples.length });
  writeFileSync(TONE_PATH, joinBytes([header, bytesOf(samples)]));
}

/** Returns the highest amplitude at `frequency` in any Hann window of `samples`. */
function measureAmplitude(samples, frequency) {
  let maxAmplitude = 0;
  for (let start = 0; start + WINDOW_FRAMES <= samples.length; start += WINDOW_FRAMES) {
    let real = 0;
    let imaginary = 0;
    for (let index = 0; index < WINDOW_FRAMES; index++) {
      const value = samples[start + index] * Math.sin((Math.PI * index) / WINDOW_FRAMES) ** 2;
      const phase = (2 * Math.PI * frequency * index) / SAMPLE_RATE;
      real += value * Math.cos(phase);
      imaginary += value * Math.sin(phase);
    }
    maxAmplitude = Math.max(maxAmplitude, (4 * Math.hypot(real, imaginary)) / WINDOW_FRAMES);
  }
  return maxAmplitude;
}

async function measureSharedWav(page) {
  await press(page, 'Share');
  const samples = decodeWav((await downloadExport(page, 'WAV')).bytes);
  return {
    toneLevel: measureAmplitude(samples, TONE_HZ),
    bandLevel: Math.max(...ROOT_HZ.map((frequency) => measureAmplitude(samples, frequency))),
  };
}

const getWaveform = (page) => control(page, 'slider', 'Position in Take 1');

test.use({
  permissions: ['microphone'],
  launchOptions: launchOptions(`--use-file-for-fake-audio-capture=${TONE_PATH}`),
});

test.beforeAll(writeToneFile);
test.afterAll(() => rmSync(TONE_PATH));

test.beforeEach(({ page }) => openChart(page, SONG, { headphonesAdvised: true, countIn: false }));

test('the level meter shows the input', async ({ page }) => {
  await press(page, 'Record');
  // The tone is at -6 dBFS, and each of the 20 segments is 2.5 dB.
  await expect(control(page, 'meter', 'Microphone level')).toHaveAttribute('aria-valuenow', '18');
});

test.describe('a take of one full bar', () => {
  test.beforeEach(async ({ page }) => {
    await startRecording(page, 1);
    await page.locator('[aria-current][data-testid^="bar-"]:not([data-testid="bar-1"])').waitFor();
    await press(page, 'Stop recording');
    await press(page, 'Listen to Take 1');
  });

  test(
    'the shared file holds the microphone signal and the band',
    { tag: '@smoke' },
    async ({ page }) => {
      const { toneLevel, bandLevel } = await measureSharedWav(page);
      expect(toneLevel).toBeCloseTo(TONE_LEVEL, 1);
      expect(bandLevel).toBeGreaterThan(0.02);
    }
  );

  test('with the band switched off, the shared file holds only the microphone signal', async ({
    page,
  }) => {
    await control(page, 'switch', 'With the band').click();
    const { toneLevel, bandLevel } = await measureSharedWav(page);
    expect(toneLevel).toBeGreaterThan(TONE_LEVEL);
    expect(bandLevel).toBeLessThan(0.01);
  });
});

test.describe('the Recordings screen', () => {
  test.beforeEach(async ({ page }) => {
    await recordTake(page, 1);
    await press(page, 'Listen to Take 1');
  });

  test('a take plays after a reload', async ({ page }) => {
    await installAudioCapture(page);
    await page.reload();
    await press(page, 'Play Take 1');
    await waitForSound(page, 0.8);
    const samples = Float32Array.from(await readCapturedPcm(page), (sample) => sample / 32768);
    expect(measureAmplitude(samples, TONE_HZ)).toBeGreaterThan(TONE_LEVEL / 2);
  });

  test('a take is shared as AAC under the names of its song and itself', async ({ page }) => {
    await press(page, 'Share');
    const { fileName, bytes } = await downloadExport(page, 'AAC');
    expect(fileName).toBe('Test Tune - Take 1.m4a');
    expect(bytes.toString('latin1', 4, 11)).toBe('ftypM4A');
  });

  test('a tap on the waveform seeks', async ({ page }) => {
    await page.reload();
    await getWaveform(page).click();
    await expect(getWaveform(page)).not.toHaveAttribute('aria-valuenow', '0');
  });

  test('a new name and timing offset survive a reload', async ({ page }) => {
    await press(page, 'Increase Timing offset');
    await press(page, 'Rename');
    await typeInto(page, 'Name', 'Second chorus');
    await press(page, 'Save');
    await expect(button(page, 'Second chorus')).toBeVisible();

    await page.reload();
    await press(page, 'Second chorus');
    await expect(shownText(page, '+5 ms')).toBeVisible();
  });

  test('deleting the only take shows the empty state', async ({ page }) => {
    await press(page, 'Delete');
    await press(control(page, 'dialog', 'Delete Take 1?'), 'Delete');
    await expect(shownText(page, 'No takes yet')).toBeVisible();
  });

  test('deleting a song says how many takes go with it', async ({ page }) => {
    await page.goto('/');
    await press(page, 'Select songs');
    await press(page, 'Select all');
    await press(page, 'Delete');
    await expect(page.getByText('1 recording will be deleted too.')).toBeVisible();
  });

  test('an expanded take has no serious accessibility violation', async ({ page }) => {
    await expect(button(page, 'Rename')).toBeVisible();
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
  });
});
