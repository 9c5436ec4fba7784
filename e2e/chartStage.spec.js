import { createLongSong, typedSong } from '../chart-book-app/test/fakes/charts.js';
import { seedBook } from './support/book.js';
import { dragWithTouch, getEngravedText } from './support/chartPage.js';
import { button, choose, control, press, pressEach, shownText } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { getMeasure } from './support/measures.js';

const OPENER = typedSong('| C7 | F7 |', { title: 'Opener' });
const BALLAD = typedSong('| C6 | G7 |', { title: 'Ballad' });

test.use({ hasTouch: true });

const seedPlaylist = (page, firstSong) =>
  seedBook(page, {
    songs: [firstSong, BALLAD],
    playlists: [{ name: 'Friday trio', songs: [0, 1] }],
  });

/** Opens `firstSong` in stage mode, in a playlist whose second song is BALLAD. */
async function openStageMode(page, firstSong = OPENER) {
  const { songIds, playlistIds } = await seedPlaylist(page, firstSong);
  await page.goto(`/song/${songIds[0]}?playlistId=${playlistIds[0]}`);
  await press(page, 'Full screen');
  await expect(button(page, 'Leave full screen')).toBeVisible();
}

const expectTitle = (page, title) => expect(control(page, 'heading', title)).toBeVisible();

test('stage mode hides the toolbar and fills the display until it is left', async ({ page }) => {
  const isFullScreen = () => page.evaluate(() => Boolean(document.fullscreenElement));
  await openStageMode(page);
  await expect(button(page, 'Transpose')).toBeHidden();
  await expect.poll(isFullScreen).toBe(true);

  await press(page, 'Leave full screen');
  await expect(button(page, 'Transpose')).toBeVisible();
  await expect.poll(isFullScreen).toBe(false);
});

test('stage mode holds a wake lock until it is left', async ({ page }) => {
  await page.addInitScript(() => {
    window.wakeLockCount = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLockCount++;
      return { release: async () => window.wakeLockCount-- };
    };
  });
  const getWakeLockCount = () => page.evaluate(() => window.wakeLockCount);
  await openStageMode(page);
  await press(page, 'Next song');
  await expect.poll(getWakeLockCount).toBe(1);

  await page.keyboard.press('Escape');
  await expect.poll(getWakeLockCount).toBe(0);
});

test('each pair of pedal keys moves through the playlist', { tag: '@smoke' }, async ({ page }) => {
  await openStageMode(page);
  for (const [nextKey, previousKey] of [
    ['ArrowRight', 'ArrowLeft'],
    ['ArrowDown', 'ArrowUp'],
    ['PageDown', 'PageUp'],
  ]) {
    await page.keyboard.press(nextKey);
    await expectTitle(page, 'Ballad');
    await page.keyboard.press(previousKey);
    await expectTitle(page, 'Opener');
  }
});

test('a pedal scrolls a long chart before it changes the song', async ({ page }) => {
  await openStageMode(page, createLongSong(120));
  await page.keyboard.press('PageDown');
  await expect(getMeasure(page, 60)).toBeInViewport();
  await expectTitle(page, 'The Long Road');
});

test('a swipe moves through the playlist', async ({ page }) => {
  const left = { x: 80, y: 400 };
  const right = { x: 310, y: 400 };
  await openStageMode(page, createLongSong(120));
  await dragWithTouch(page, right, left);
  await expectTitle(page, 'Ballad');
  await dragWithTouch(page, left, right);
  await expectTitle(page, 'The Long Road');
});

test('transposing a pinned song changes the key announced for it', async ({ page }) => {
  const { playlistIds } = await seedPlaylist(page, OPENER);
  await page.goto(`/playlist/${playlistIds[0]}`);
  await press(page, 'Key and place of Ballad');
  await choose(page, 'E♭');
  await pressEach(page, 'On stage', 'Next song');
  await expect(getEngravedText(page, 'E♭6')).toBeVisible();

  await press(page, 'Key of E♭');
  await choose(page, 'G');
  await pressEach(page, 'Done', 'Previous song');
  await expect(shownText(page, 'Next in G: Ballad')).toBeVisible();
});
