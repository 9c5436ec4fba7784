import { parseMidi } from 'midi-file';
import { SAMPLE_RATE } from '../chart-book-app/src/music/sound/frames.js';
import { AABA_IN_F, typedSong } from '../chart-book-app/test/fakes/charts.js';
import { getNumber, getText } from '../chart-book-app/test/fakes/musicXml.js';
import { BLUES_IN_F, plainSong } from '../chart-book-app/test/fakes/songs.js';
import { openChart, seedBook } from './support/book.js';
import { button, choose, control, press } from './support/controls.js';
import { capturePrint, decodeWav, downloadExport, installPrintCapture } from './support/exports.js';
import { expect, test } from './support/fixtures.js';

const MARKUP_TITLE = 'A/B <script> & "Co"';
// 99 passes of 72 seconds: just under the 2-hour limit.
const LONG_SONG = plainSong(BLUES_IN_F, { tempo: 40, repeats: 99 });

async function openShareSheet(page, song) {
  await openChart(page, song);
  await press(page, 'Share');
}

/** Renders `html` as the print dialog's "Save as PDF" does. Resolves to the PDF as Latin-1 text. */
async function renderPdf(context, html) {
  const page = await context.newPage();
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  return (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
}

const getPageSizes = (pdf) =>
  Array.from(pdf.matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g), ([, width, height]) => ({
    width: Math.round(width),
    height: Math.round(height),
  }));

/** Counts the temporary files of long exports in the origin private file system. */
const countTemporaryFiles = (page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('outgoing', { create: true });
    return (await Array.fromAsync(directory.keys())).length;
  });

/** Starts a WAV export and waits for its temporary file. Returns a live list of downloads. */
async function startLongExport(page) {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await choose(page, 'WAV');
  await press(page, 'Export WAV');
  await expect
    .poll(() => countTemporaryFiles(page), { intervals: [50], timeout: 60000 })
    .toBeGreaterThan(0);
  return downloads;
}

test.beforeEach(({ page }) => installPrintCapture(page));

test('acceptance 10: a MIDI export has three tracks and the current tempo', async ({ page }) => {
  await openShareSheet(page, { ...plainSong(BLUES_IN_F), settings: { tempo: 150 } });
  const { tracks } = parseMidi((await downloadExport(page, 'MIDI')).bytes);
  expect(tracks.map((track) => track.at(-1).type)).toEqual(Array(3).fill('endOfTrack'));
  expect(tracks.every((track) => track.some(({ type }) => type === 'noteOn'))).toBe(true);
  expect(tracks[0].find(({ type }) => type === 'setTempo').microsecondsPerBeat).toBe(60e6 / 150);
});

test('a WAV export follows the current tempo and repeats', async ({ page }) => {
  await openShareSheet(page, { ...plainSong(BLUES_IN_F), settings: { tempo: 240, repeats: 2 } });
  const seconds = decodeWav((await downloadExport(page, 'WAV')).bytes).length / SAMPLE_RATE;
  // Two 12-second passes, then an ending that is shorter than a third pass.
  expect(seconds).toBeGreaterThan(24);
  expect(seconds).toBeLessThan(36);
});

test('a WAV export follows the current mix', async ({ page }) => {
  const measurePeak = async () => {
    const samples = decodeWav((await downloadExport(page, 'WAV')).bytes);
    return samples.reduce((peak, sample) => Math.max(peak, sample));
  };
  await openShareSheet(page, plainSong('C|G7', { repeats: 1 }));
  expect(await measurePeak()).toBeGreaterThan(0.05);

  await press(page, 'Close');
  await press(page, 'Show player controls');
  for (const role of ['Comping', 'Bass', 'Drums']) await page.getByLabel(`Mute ${role}`).click();
  await press(page, 'Hide player controls');
  await press(page, 'Share');
  expect(await measurePeak()).toBe(0);
});

test('an AAC export is an .m4a of about 192 kbit/s', { tag: '@smoke' }, async ({ page }) => {
  await openShareSheet(page, plainSong('C|G7', { repeats: 2 }));
  const seconds = decodeWav((await downloadExport(page, 'WAV')).bytes).length / SAMPLE_RATE;
  const { fileName, bytes } = await downloadExport(page, 'AAC');
  expect(fileName).toBe('Test Tune.m4a');
  expect((8 * bytes.length) / seconds / 192000).toBeCloseTo(1, 1);
});

test('MusicXML is written for the chosen part', async ({ page }) => {
  await openShareSheet(page, plainSong('C|G7'));
  await choose(page, 'B♭');
  const { fileName, bytes } = await downloadExport(page, 'MusicXML');
  expect(fileName).toBe('Test Tune (Bb).musicxml');
  expect(getNumber(String(bytes), 'fifths')).toBe(2);
});

test('the chosen part is named on the printed page', async ({ page }) => {
  await openShareSheet(page, AABA_IN_F);
  await choose(page, 'Print');
  await choose(page, 'E♭');
  const { pageTexts } = await capturePrint(page, 'Print chart');
  expect(pageTexts).toEqual([expect.stringContaining('E♭')]);
});

test('the sheet says that a PDF goes through the print dialog', async ({ page }) => {
  await openShareSheet(page, AABA_IN_F);
  await expect(page.getByText('This opens the browser’s print dialog.')).toBeVisible();
});

test('a usual song is one PDF page of the chosen paper size', async ({ page, context }) => {
  const expectedSizes = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };
  await openShareSheet(page, AABA_IN_F);
  for (const [paper, expectedSize] of Object.entries(expectedSizes)) {
    await choose(page, paper);
    const { html } = await capturePrint(page, 'Export PDF');
    expect(getPageSizes(await renderPdf(context, html))).toEqual([expectedSize]);
  }
});

test('a PDF embeds the chart fonts', async ({ page, context }) => {
  await openShareSheet(page, AABA_IN_F);
  const pdf = await renderPdf(context, (await capturePrint(page, 'Export PDF')).html);
  const fontNames = pdf.match(/\/FontName \/\S+/g).join();
  expect(fontNames).toContain('MuseJazz');
  expect(fontNames).toContain('Leland');
});

test('a playlist is one book with a contents page', async ({ page }) => {
  const songs = ['First Tune', 'Second Tune'].map((title) => plainSong(BLUES_IN_F, { title }));
  const { playlistIds } = await seedBook(page, {
    songs,
    playlists: [{ name: 'Friday', songs: [0, 1] }],
  });
  await page.goto(`/playlist/${playlistIds[0]}`);
  await press(page, 'Share playlist');
  const { pageTexts } = await capturePrint(page, 'Export PDF');
  expect(pageTexts).toEqual([
    expect.stringMatching(/Friday.*First Tune.*Second Tune/s),
    expect.stringContaining('First Tune'),
    expect.stringContaining('Second Tune'),
  ]);
});

test(
  'markup in a title stays text in the page, the XML and the file name',
  { tag: '@smoke' },
  async ({ page }) => {
    await openShareSheet(page, plainSong('C|G7', { title: MARKUP_TITLE }));
    const printed = await capturePrint(page, 'Export PDF');
    expect(printed.pageTexts[0]).toContain(MARKUP_TITLE);
    expect(printed.html).not.toContain('<script');

    const { fileName, bytes } = await downloadExport(page, 'MusicXML');
    expect(getText(String(bytes), 'work-title')).toBe('A/B &lt;script&gt; &amp; &quot;Co&quot;');
    expect(fileName).toBe("A-B (script) & 'Co'.musicxml");
  }
);

test('a song with no chords is refused with the reason', async ({ page }) => {
  await openShareSheet(page, typedSong('N.C. | N.C.'));
  await expect(page.getByText('There are no chords to export.')).toBeVisible();
  await expect(button(page, 'Export PDF')).toBeDisabled();
});

test('Cancel during an export leaves no file', { tag: '@smoke' }, async ({ page }) => {
  await openShareSheet(page, LONG_SONG);
  const downloads = await startLongExport(page);
  await expect(control(page, 'progressbar', 'Export progress')).toBeVisible();
  await press(page, 'Cancel export');
  await expect.poll(() => countTemporaryFiles(page)).toBe(0);
  expect(downloads).toEqual([]);
});

test('leaving the screen during an export leaves no file', async ({ page }) => {
  await seedBook(page, { songs: [LONG_SONG] });
  await page.goto('/');
  await press(page, 'Test Tune');
  await press(page, 'Share');
  const downloads = await startLongExport(page);
  await page.goBack();
  await expect.poll(() => countTemporaryFiles(page)).toBe(0);
  expect(downloads).toEqual([]);
});

test('an expired temporary file of a closed tab is deleted at start-up', async ({ page }) => {
  await seedBook(page, {});
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('outgoing', { create: true });
    const oneHourAgo = Date.now() - 60 * 60 * 1000;
    await directory.getFileHandle(String(oneHourAgo), { create: true });
  });
  await page.goto('/');
  await expect.poll(() => countTemporaryFiles(page)).toBe(0);
});
