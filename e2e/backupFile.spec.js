import { readStoredBook, restoreBookFile, saveBookFile } from './support/backup.js';
import { SAMPLE_BOOK, test } from './support/backupFixtures.js';
import { seedBook } from './support/book.js';
import { shownText } from './support/controls.js';
import { expect } from './support/fixtures.js';

test(
  'a book file restores the same book on an empty profile',
  { tag: '@smoke' },
  async ({ page, secondPage }) => {
    await seedBook(page, SAMPLE_BOOK);
    await page.goto('/backup');
    const download = await saveBookFile(page);
    expect(download.suggestedFilename()).toMatch(/^Shedbook backup \d{4}-\d\d-\d\d\.json$/);

    await secondPage.goto('/backup');
    await restoreBookFile(secondPage, await download.path());
    await expect(
      shownText(secondPage, '2 songs added 1 playlist added Settings updated')
    ).toBeVisible();
    expect(await readStoredBook(secondPage)).toEqual(await readStoredBook(page));
  }
);

test('a truncated book file is rejected with its cause', async ({ page }) => {
  await page.goto('/backup');
  const buffer = Buffer.from('{"format":"shedbook-book","version":1,"songs":[{"id"');
  await restoreBookFile(page, { name: 'book.json', mimeType: 'application/json', buffer });
  await expect(page.getByText('That backup file is damaged or cut short.')).toBeVisible();
});

test('a browser that holds a book is asked for persistent storage', async ({ page }) => {
  await seedBook(page, SAMPLE_BOOK);
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.isPersistRequested = true);
  });
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => window.isPersistRequested)).toBe(true);
});
