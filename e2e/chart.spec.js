import { AABA_IN_F, createLongSong } from '../chart-book-app/test/fakes/charts.js';
import { openChart } from './support/book.js';
import { getEngravedText, recordHighlightedBars } from './support/chartPage.js';
import { SMALL_PHONE } from './support/chromium.js';
import { press, shownText } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { getMeasure } from './support/measures.js';

const FAST_SONG = { ...AABA_IN_F, tempo: 300 };

test('a 32-bar tune fits a small phone without scrolling', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openChart(page, createLongSong(32));
  await expect(getMeasure(page, 1)).toBeInViewport({ ratio: 1 });
  await expect(getMeasure(page, 32)).toBeInViewport({ ratio: 1 });
});

test(
  'a screen reader hears a measure as "B flat major seven"',
  { tag: '@smoke' },
  async ({ page }) => {
    await openChart(page, AABA_IN_F);
    await expect(getMeasure(page, 13)).toHaveAccessibleName('Bar 13: B flat major seven');
  }
);

test('the chart follows the spelling, paper and measures-per-row preferences', async ({ page }) => {
  await openChart(page, AABA_IN_F, {
    chordSpelling: 'letters',
    paperChart: true,
    measuresPerRow: 2,
  });
  await expect(getEngravedText(page, 'Fmaj7').first()).toBeVisible();
  await expect(page.getByTestId('chart')).toHaveCSS('background-color', 'rgb(251, 247, 236)');
  expect((await getMeasure(page, 3).boundingBox()).x).toBe(
    (await getMeasure(page, 1).boundingBox()).x
  );
});

test('Space starts the band from a clicked bar', async ({ page }) => {
  await openChart(page, FAST_SONG, { countIn: false });
  const readHighlightedBars = await recordHighlightedBars(page);
  await getMeasure(page, 11).click();
  await page.keyboard.press('Space');
  await expect.poll(async () => (await readHighlightedBars()).slice(0, 2)).toEqual([11, 12]);
});

test('the highlight covers the current bar', async ({ page }) => {
  await openChart(page, FAST_SONG, { countIn: false });
  const readHighlightedBars = await recordHighlightedBars(page);
  await press(page, 'Play');
  await expect.poll(readHighlightedBars).toContain(2);
  await press(page, 'Pause');

  const currentBarBox = await page.getByTestId('chart').locator('[aria-current]').boundingBox();
  await expect.poll(() => page.getByTestId('highlight').boundingBox()).toEqual(currentBarBox);
});

test('playing does not redraw the chart', { tag: '@smoke' }, async ({ page }) => {
  await openChart(page, FAST_SONG, { countIn: false });
  await press(page, 'Play');
  await page.getByTestId('highlight').locator('svg').first().waitFor({ state: 'attached' });
  const counter = await page.getByTestId('chart').evaluateHandle((chart) => {
    const result = { mutationCount: 0 };
    const observer = new MutationObserver(
      (mutations) => (result.mutationCount += mutations.length)
    );
    observer.observe(chart, { subtree: true, childList: true, characterData: true });
    for (const svg of chart.querySelectorAll('svg')) {
      observer.observe(svg, { subtree: true, attributes: true });
    }
    return result;
  });
  const readHighlightedBars = await recordHighlightedBars(page);
  await expect.poll(async () => (await readHighlightedBars()).length).toBeGreaterThan(4);

  expect(await counter.jsonValue()).toEqual({ mutationCount: 0 });
});

test('a long chart scrolls ahead of the band', async ({ page }) => {
  await openChart(page, createLongSong(120, { tempo: 40 }), { countIn: false });
  await getMeasure(page, 33).click();
  await expect(getMeasure(page, 53)).not.toBeInViewport();
  await press(page, 'Play');

  await expect(getMeasure(page, 53)).toBeInViewport({ ratio: 1 });
  await expect(getMeasure(page, 33)).toBeInViewport({ ratio: 1 });
});

test('the address of a missing song explains that it is gone', async ({ page }) => {
  await page.goto('/song/missing');
  await expect(shownText(page, 'This song is not in your book')).toBeVisible();
});
