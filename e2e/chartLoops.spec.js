import { AABA_IN_F, createLongSong } from '../chart-book-app/test/fakes/charts.js';
import { openChart } from './support/book.js';
import {
  dragWithMouse,
  dragWithTouch,
  getBarCenter,
  recordHighlightedBars,
} from './support/chartPage.js';
import { button, press, pressEach, shownText } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { getMeasure } from './support/measures.js';

const FAST_SONG = { ...AABA_IN_F, tempo: 300, repeats: 2 };

test('acceptance 6: with measures 5–8 selected, the highlight cycles only 5–8', async ({
  page,
}) => {
  await openChart(page, FAST_SONG, { countIn: false });
  await getMeasure(page, 5).click();
  await dragWithMouse(page, await getBarCenter(page, 5), await getBarCenter(page, 8));
  await expect(shownText(page, 'Looping bars 5–8')).toBeVisible();
  const readHighlightedBars = await recordHighlightedBars(page);

  await press(page, 'Play');
  await expect(button(page, 'Stop')).toBeVisible();
  await button(page, 'Play').waitFor();

  expect(await readHighlightedBars()).toEqual([5, 6, 7, 8, 5, 6, 7, 8]);
});

test('a section label toggles a loop of its section', async ({ page }) => {
  await openChart(page, AABA_IN_F);
  await press(page, 'Loop section B from bar 11');
  await expect(shownText(page, 'Looping bars 11–18')).toBeVisible();
  await press(page, 'Loop section B from bar 11');
  await expect(shownText(page, 'Looping bars 11–18')).toBeHidden();
});

test('the toolbar sets and clears a loop without a drag', async ({ page }) => {
  await openChart(page, AABA_IN_F);
  await pressEach(page, 'Loop', 'Increase First bar', 'Loop bars 2–4');
  await expect(shownText(page, 'Looping bars 2–4')).toBeVisible();
  await press(page, 'Clear loop');
  await expect(shownText(page, 'Looping bars 2–4')).toBeHidden();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a drag down from a tapped bar sets a loop on a chart that scrolls', async ({ page }) => {
    await openChart(page, createLongSong(120));
    await getMeasure(page, 5).tap();
    await expect(getMeasure(page, 5)).toHaveAttribute('aria-pressed', 'true');
    await dragWithTouch(page, await getBarCenter(page, 5), await getBarCenter(page, 13));
    await expect(shownText(page, 'Looping bars 5–13')).toBeVisible();
  });

  test('a drag up from any other bar scrolls and sets no loop', async ({ page }) => {
    await openChart(page, createLongSong(120));
    await dragWithTouch(page, await getBarCenter(page, 26), await getBarCenter(page, 6));
    await expect(getMeasure(page, 1)).not.toBeInViewport();
    await expect(button(page, 'Loop')).toBeVisible();
  });

  test('a backward drag needs no tap on a chart that fits', async ({ page }) => {
    await openChart(page, AABA_IN_F);
    await dragWithTouch(page, await getBarCenter(page, 12), await getBarCenter(page, 2));
    await expect(shownText(page, 'Looping bars 2–12')).toBeVisible();
  });
});
