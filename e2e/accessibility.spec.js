import AxeBuilder from '@axe-core/playwright';
import { BLUES_IN_F, plainSong } from '../chart-book-app/test/fakes/songs.js';
import { SCREEN_PATHS } from '../chart-book-app/test/fakes/screenPaths.js';
import { seedBook } from './support/book.js';
import { SMALL_PHONE } from './support/chromium.js';
import { expect, test } from './support/fixtures.js';

test.use({ viewport: SMALL_PHONE });

const getTopControl = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => ({ id, html: nodes[0].html, summary: nodes[0].failureSummary }));
}

for (const [name, path, expectedLabel] of SCREEN_PATHS) {
  test(`axe finds no serious violation on the ${name} screen`, async ({ page }) => {
    await seedBook(page, {
      songs: [plainSong(BLUES_IN_F, { key: 'F' })],
      playlists: [{ name: 'Set', songs: [0] }],
    });
    await page.goto('/');
    for (const label of path) await getTopControl(page, label).click();
    await expect(getTopControl(page, expectedLabel)).toBeVisible();
    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
