import { plainSong } from '../chart-book-app/test/fakes/songs.js';
import { openChart, seedBook, writeStoredValues } from './support/book.js';
import { button, choose, press, pressEach, shownText, typeInto } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { expectMeasure } from './support/measures.js';

test('a song saved in one tab appears in another', async ({ page, context }) => {
  await page.goto('/');
  await expect(shownText(page, 'No songs yet')).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto('/edit');
  await typeInto(secondTab, 'Title', 'Sketch');
  await press(secondTab, 'Save');
  await expect(button(page, 'Sketch')).toBeVisible();
});

test('two tabs that change one song keep both changes', async ({ page, context }) => {
  const songId = await openChart(page, plainSong('C|G7'));
  await pressEach(page, 'Edit', 'F');
  const secondTab = await context.newPage();
  await secondTab.goto(`/song/${songId}`);
  await press(secondTab, 'Transpose');
  await choose(secondTab, 'D');
  await press(page, 'Save');
  await expect(shownText(page, 'Saved')).toBeVisible();
  await page.goto(`/song/${songId}`);
  await expectMeasure(page, 1, 'G');
});

test('a reload during a save keeps the edit', async ({ page }) => {
  const songId = await openChart(page, plainSong('C|G7'));
  await pressEach(page, 'Edit', 'F');
  await expectMeasure(page, 1, 'F');
  // Holding the storage lock leaves the save pending until the page is unloaded.
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        navigator.locks.request('shedbook', () => new Promise(() => resolve()))
      )
  );
  await press(page, 'Save');
  await page.goto(`/edit/${songId}`);
  await expectMeasure(page, 1, 'F');
});

test(
  'a corrupt stored value is reported and the other songs stay listed',
  { tag: '@smoke' },
  async ({ page }) => {
    await seedBook(page, { songs: [plainSong('C')] });
    await writeStoredValues(page, [['playlists/3', '{"version":1,"items":[{"id":"a","na']]);
    await page.goto('/');
    await expect(page.getByText(/could not be read/)).toBeVisible();
    await expect(button(page, 'Test Tune')).toBeVisible();
  }
);

test('unreadable storage is not shown as an empty Library', async ({ page }) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('Read failed', 'UnknownError');
    };
  });
  await page.goto('/');
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(shownText(page, 'No songs yet')).toHaveCount(0);
});
