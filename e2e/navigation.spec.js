import { plainSong } from '../chart-book-app/test/fakes/songs.js';
import { seedBook } from './support/book.js';
import { button, control, openTab, press, shownText } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { expectMeasure } from './support/measures.js';

async function openSongFromLibrary(page) {
  await seedBook(page, { songs: [plainSong('C|G7')] });
  await page.goto('/');
  await press(page, 'Test Tune');
  await expect(page).toHaveURL(/\/song\//);
}

test('a reload keeps the tab', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Settings');
  await page.reload();
  await expect(control(page, 'tab', 'Settings')).toHaveAttribute('aria-selected', 'true');
});

test('a reload keeps the chart open above the Library', { tag: '@smoke' }, async ({ page }) => {
  await openSongFromLibrary(page);
  await page.reload();
  await expectMeasure(page, 2, 'G seven');
  await press(page, 'Back');
  await expect(button(page, 'Test Tune')).toBeVisible();
});

test('browser Back and Forward move between screens', async ({ page }) => {
  await openSongFromLibrary(page);
  await page.goBack();
  await expect(button(page, 'Test Tune')).toBeVisible();
  await page.goForward();
  await expectMeasure(page, 2, 'G seven');
});

test('an unknown path opens the Library', async ({ page }) => {
  await page.goto('/no/such/screen');
  await expect(shownText(page, 'No songs yet')).toBeVisible();
});
