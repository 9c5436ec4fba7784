import {
  writeForumLink,
  writeForumSong,
} from '../chart-book-app/src/music/formats/forumLinkWriter.js';
import { LIMITS } from '../chart-book-app/src/music/limits.js';
import { plainSong } from '../chart-book-app/test/fakes/songs.js';
import { readStoredBook } from './support/backup.js';
import { seedBook } from './support/book.js';
import {
  button,
  choose,
  control,
  press,
  pressEach,
  shownText,
  toggleSwitch,
} from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { previewFile, previewText } from './support/importing.js';
import { expectMeasure } from './support/measures.js';
import { simulateFullStorage } from './support/storageFaults.js';

const SONGS = ['One', 'Two', 'Three'].map((title) => plainSong('C7|F7', { title }));
const SET_LINK = writeForumLink(
  SONGS.map((song) => writeForumSong({ song })),
  'Friday Set'
);
const STORED_SONG = plainSong('G7|D7', { title: 'Stored' });

async function openImport(page, storedSongs = []) {
  await seedBook(page, { songs: storedSongs });
  await page.goto('/import');
}

/** Runs in the page. Each of `files` is a text and the number of times that it is repeated. */
function dropFiles(files) {
  const dataTransfer = new DataTransfer();
  for (const [text, count = 1] of files)
    dataTransfer.items.add(new File([text.repeat(count)], 'a.txt'));
  document.body.dispatchEvent(
    new DragEvent('drop', { dataTransfer, bubbles: true, cancelable: true })
  );
}

test('acceptance 9: three valid songs are imported and the malformed one is reported', async ({
  page,
}) => {
  const charts = { One: '[C7 Z', Broken: '[C7 |?? Z', Two: '[F7 Z', Three: '[G7 Z' };
  const songFields = Object.entries(charts).map(
    ([title, chart]) => `${title}=Doe Jane=Swing=C=n=${chart}`
  );
  await page.goto('/');
  await press(page, 'Import');
  await previewText(page, `irealbook://${songFields.join('=')}`);
  await press(page, 'Import all');

  await expect(shownText(page, '3 songs imported')).toBeVisible();
  await expect(shownText(page, '1 song could not be read')).toBeVisible();
  await expect(shownText(page, 'Broken')).toBeVisible();
  await press(page, 'Go to Library');
  await expect(shownText(page, '3 songs')).toBeVisible();
});

test('a playlist file becomes a Library filter that survives a reload', async ({ page }) => {
  await openImport(page, [STORED_SONG]);
  await previewFile(page, `<a href="${SET_LINK}">Friday Set</a>`);
  await pressEach(page, 'Import all', 'Go to Library');
  await expect(shownText(page, '4 songs')).toBeVisible();
  await page.goto('/');
  await choose(page, 'Friday Set');
  await expect(button(page, 'Three')).toBeVisible();
  await expect(button(page, 'Stored')).toHaveCount(0);
});

test('a chart can be viewed before it is imported', async ({ page }) => {
  await openImport(page);
  await previewText(page, SET_LINK);
  await press(page, 'View chart of Two');
  await expectMeasure(page, 1, 'C seven');
});

test('only the selected song is imported', async ({ page }) => {
  await openImport(page);
  await previewText(page, SET_LINK);
  await press(page, 'Select none');
  await control(page, 'checkbox', 'Two').click();
  await pressEach(page, 'Import 1 song', 'Open song');
  await expect(control(page, 'heading', 'Two')).toBeVisible();
  expect((await readStoredBook(page)).songs).toHaveLength(1);
});

test(
  'a differing duplicate is compared and replaced, and the rest are skipped',
  { tag: '@smoke' },
  async ({ page }) => {
    await openImport(page, [SONGS[0], { ...STORED_SONG, title: 'Two' }, SONGS[2]]);
    await previewText(page, SET_LINK);
    await pressEach(page, 'Import all', 'Compare charts');
    await choose(page, 'Your chart');
    await expectMeasure(page, 1, 'G seven');
    await pressEach(page, 'Close', 'Replace');

    await expect(shownText(page, 'The two charts are the same.')).toBeVisible();
    await toggleSwitch(page, 'Do this for all');
    await press(page, 'Skip');
    await expect(
      page.getByText('1 of your charts was replaced. 2 duplicates were skipped.')
    ).toBeVisible();
  }
);

test(
  'text with no chart is explained and stays in the field',
  { tag: '@smoke' },
  async ({ page }) => {
    await openImport(page);
    await previewText(page, 'See you on Friday');
    await expect(page.getByRole('alert')).toContainText('No chart was found');
    await expect(control(page, 'textbox', 'Link or chart text')).toHaveValue('See you on Friday');
  }
);

test('files dropped on another screen open the preview', async ({ page }) => {
  await page.goto('/');
  await expect(shownText(page, 'No songs yet')).toBeVisible();
  await page.evaluate(dropFiles, [[SET_LINK], ['Title: Typed\n| C |']]);
  await expect(shownText(page, '4 selected')).toBeVisible();
});

test('a file over the size limit is refused', async ({ page }) => {
  await openImport(page);
  await expect(button(page, 'Open a file')).toBeVisible();
  await page.evaluate(dropFiles, [[' ', LIMITS.importBytes + 1]]);
  await expect(page.getByRole('alert')).toContainText('up to 20 MB');
});

test('reading can be cancelled', async ({ page }) => {
  await openImport(page);
  // Presses Cancel as soon as it is rendered, so that the test does not race the reader.
  await page.evaluate(() => {
    new MutationObserver((_records, observer) => {
      if (!document.querySelector('[aria-label="Reading charts"]')) return;
      document.querySelector('[aria-label="Cancel"]').click();
      observer.disconnect();
      window.wasCancelled = true;
    }).observe(document.body, { childList: true, subtree: true });
  });
  await previewFile(page, `${SET_LINK}\n`.repeat(5000));
  await page.waitForFunction(() => window.wasCancelled);
  await previewText(page, 'Title: Typed\n| C |');
  await expect(shownText(page, '1 selected')).toBeVisible();
});

test('a failed write is reported and leaves the library unchanged', async ({ page }) => {
  await openImport(page, [STORED_SONG]);
  const expectedBook = await readStoredBook(page);
  await previewText(page, SET_LINK);
  await simulateFullStorage(page);
  await press(page, 'Import all');
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await expect(button(page, 'Import all')).toBeEnabled();
  expect(await readStoredBook(page)).toEqual(expectedBook);
});

test(
  'a reload during the write leaves the library unchanged',
  { tag: '@smoke' },
  async ({ page }) => {
    await openImport(page, [STORED_SONG]);
    const expectedBook = await readStoredBook(page);
    await previewText(page, SET_LINK);
    // Keeps the write transaction open, by chaining requests to it, until the page unloads.
    await page.evaluate(() => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function putWithoutCommit(...args) {
        const chainRequest = () => (this.count().onsuccess = chainRequest);
        chainRequest();
        window.isWriting = true;
        return put.apply(this, args);
      };
    });
    await press(page, 'Import all');
    await page.waitForFunction(() => window.isWriting);
    await page.reload();
    expect(await readStoredBook(page)).toEqual(expectedBook);
  }
);
