import { button, choose, openTab, press, pressEach, shownText } from './support/controls.js';
import { getCards, readTablatures } from './support/diagrams.js';
import { expect, test } from './support/fixtures.js';

test('an exercise opens with its advice and ukulele diagrams, and plays', async ({ page }) => {
  await page.goto('/exercises');
  await choose(page, 'Ukulele');
  await press(page, 'Two Chords');
  await expect(page.getByText(/^Strum once on each bar/)).toBeVisible();
  await expect.poll(() => readTablatures(getCards(page))).toEqual(['C 0003', 'G seven 0212']);
  await press(page, 'Play');
  await expect(getCards(page).first()).toHaveAttribute('aria-current', 'true');
});

test('an exercise with changed settings is still not a Library song', async ({ page }) => {
  await page.goto('/exercises');
  await pressEach(page, 'Two Chords', 'Transpose');
  await choose(page, 'D');
  await expect(page.getByLabel(/^Bar 1:.*D$/)).toBeAttached();
  await page.goto('/');
  await expect(shownText(page, 'No songs yet')).toBeVisible();
});

test(
  'Duplicate to edit edits a Library copy and leaves the exercise intact',
  { tag: '@smoke' },
  async ({ page }) => {
    const firstBar = page.getByRole('button', { name: /^Bar 1:/ });
    await page.goto('/exercises');
    await press(page, 'Two Chords');
    await expect(firstBar).toHaveAccessibleName(/C$/);
    await expect(button(page, 'Edit')).toHaveCount(0);

    await pressEach(page, 'Duplicate to edit', 'F', 'Save');
    await expect(button(page, 'Edit')).toBeVisible();
    await expect(firstBar).toHaveAccessibleName(/F$/);

    await pressEach(page, 'Back', 'Two Chords');
    await expect(firstBar).toHaveAccessibleName(/C$/);
    await press(page, 'Back');
    await openTab(page, 'Library');
    await expect(shownText(page, '1 song')).toBeVisible();
  }
);
