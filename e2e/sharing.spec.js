import { readFile } from 'node:fs/promises';
import { readCharts } from '../chart-book-app/src/music/formats/readCharts.js';
import { readRecord } from '../chart-book-app/src/music/formats/record.js';
import { BLUES_IN_F, plainSong } from '../chart-book-app/test/fakes/songs.js';
import { openChart, seedBook } from './support/book.js';
import { openIsolatedPage } from './support/chromium.js';
import { press, pressEach, shownText } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { expectMeasure } from './support/measures.js';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const BLUES = plainSong(BLUES_IN_F, { title: 'R&B Blues #1', key: 'F' });
const SYNCOPATED = readRecord('Title: Push\n| C F@2.5 | G7 |').song;

async function openPlaylistShareSheet(page, songs) {
  const { playlistIds } = await seedBook(page, {
    songs,
    playlists: [{ name: 'Friday Set', songs: [...songs.keys()] }],
  });
  await page.goto(`/playlist/${playlistIds[0]}`);
  await press(page, 'Share playlist');
}

async function downloadText(page, buttonLabel) {
  const pendingDownload = page.waitForEvent('download');
  await press(page, buttonLabel);
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** Stores each mailto: URL in `window.mailtoUrl`, and opens no mail program. */
const interceptMailto = (page) =>
  page.evaluate(() => {
    HTMLAnchorElement.prototype.click = function clickUnlessMailto() {
      if (this.protocol === 'mailto:') window.mailtoUrl = this.href;
      else HTMLElement.prototype.click.call(this);
    };
  });

test("a copied link imports on another device in the sender's key", async ({ page, browser }) => {
  await openChart(page, { ...BLUES, settings: { chosenKey: 'G' } });
  await pressEach(page, 'Share', 'Copy forum link');
  await expect(shownText(page, 'Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const recipientPage = await openIsolatedPage(browser);
  await recipientPage.goto('/import');
  await recipientPage.evaluate((text) => navigator.clipboard.writeText(text), link);
  await pressEach(recipientPage, 'Paste from clipboard', 'Import all', 'Open song');
  await expectMeasure(recipientPage, 1, 'G seven');
  await recipientPage.close();
});

test('an e-mail carries a song as a link, at the tempo that the sender set', async ({ page }) => {
  await openChart(page, { ...BLUES, settings: { tempo: 96 } });
  await interceptMailto(page);
  await pressEach(page, 'Share', 'E-mail');
  const mailtoUrl = await (await page.waitForFunction(() => window.mailtoUrl)).jsonValue();
  const { searchParams } = new URL(mailtoUrl);
  expect(searchParams.get('subject')).toBe(BLUES.title);
  expect(readCharts(searchParams.get('body')).songs).toEqual([{ song: { ...BLUES, tempo: 96 } }]);
});

test('an e-mail that is too long for a link saves a file to attach', async ({ page }) => {
  await openPlaylistShareSheet(page, Array(10).fill(BLUES));
  await interceptMailto(page);
  const { text } = await downloadText(page, 'E-mail');
  await expect(page.getByRole('alert')).toContainText('Attach it to your e-mail');
  expect(readCharts(text).songs).toHaveLength(10);
});

test('a playlist file holds its name and its songs unchanged', async ({ page }) => {
  await openPlaylistShareSheet(page, [SYNCOPATED, BLUES]);
  const { name, text } = await downloadText(page, 'Share as file');
  expect(name).toBe('Friday Set.txt');
  expect(readCharts(text)).toEqual({
    songs: [{ song: SYNCOPATED }, { song: BLUES }],
    playlists: [{ name: 'Friday Set', start: 0, count: 2 }],
    failures: [],
  });
});

test('the iReal Pro file is offered with a list of what it cannot hold', async ({ page }) => {
  await openPlaylistShareSheet(page, [SYNCOPATED, BLUES]);
  await press(page, 'For iReal Pro');
  await expect(page.getByText('move to the nearest one')).toBeVisible();
  await expect(shownText(page, 'In Push')).toBeVisible();
  const { name, text } = await downloadText(page, 'Share iReal Pro file');
  expect(name).toBe('Friday Set.html');
  expect(readCharts(text).playlists).toEqual([{ name: 'Friday Set', start: 0, count: 2 }]);
});

test('the iReal Pro link uses the irealb scheme', async ({ page }) => {
  await openChart(page, BLUES);
  await pressEach(page, 'Share', 'For iReal Pro', 'Copy iReal Pro link');
  await expect(shownText(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^irealb:\/\/R%26B/);
});
