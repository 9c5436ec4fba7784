import { plainSong } from '../chart-book-app/test/fakes/songs.js';
import { seedBook } from './support/book.js';
import {
  button,
  choose,
  control,
  openTab,
  press,
  pressEach,
  shownText,
  toggleSwitch,
  typeInto,
} from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const SONGS = [
  ['The Blue Room', 'Richard Rodgers'],
  ['El Choclo', 'Ángel Villoldo'],
  ['Ja-Da', 'Bob Carleton'],
].map(([title, composer]) => plainSong('C|G7', { title, composer }));
const MIN_ROW_HEIGHT = 40;

async function openLibrary(page) {
  await seedBook(page, { songs: SONGS, playlists: [{ name: 'Friday trio', songs: [0, 2] }] });
  await page.goto('/');
}

async function openLibraryAtLetter(page, targetLetter) {
  const titles = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].flatMap((letter) =>
    [1, 2, 3, 4].map((suffix) => `${letter}${suffix}`)
  );
  await seedBook(page, { songs: titles.map((title) => plainSong('C', { title })) });
  await page.goto('/');
  await shownText(control(page, 'slider', 'Jump to letter'), targetLetter).click({ force: true });
}

async function openPlaylist(page, songs = SONGS) {
  const { playlistIds } = await seedBook(page, {
    songs,
    playlists: [{ name: 'Set', songs: [...songs.keys()] }],
  });
  await page.goto(`/playlist/${playlistIds[0]}`);
}

/** Asserts by screen position, because recycled and sortable rows are not in DOM order. */
async function expectRowOrder(page, titles) {
  await expect(async () => {
    const boxes = await Promise.all(titles.map((title) => button(page, title).boundingBox()));
    for (let index = 1; index < boxes.length; index++) {
      expect(boxes[index].y).toBeGreaterThan(boxes[index - 1].y + MIN_ROW_HEIGHT);
    }
  }).toPass({ timeout: 10000 });
}

/** Retries, because the list ignores a drag until it has measured its rows. */
async function dragRowAbove(page, title, targetTitle) {
  await expect(async () => {
    const target = await control(page, 'img', `Drag ${targetTitle}`).boundingBox();
    await control(page, 'img', `Drag ${title}`).hover();
    await page.mouse.down();
    await page.mouse.move(target.x + 20, target.y, { steps: 30 });
    await page.mouse.up();
    await expectRowOrder(page, [title, targetTitle]);
  }).toPass();
}

test('acceptance 1: a fresh install shows the empty state and three working actions', async ({
  page,
}) => {
  await page.goto('/');
  await expect(shownText(page, 'No songs yet')).toBeVisible();
  await pressEach(page, 'New song', 'Cancel', 'Import');
  await expect(control(page, 'heading', 'Import')).toBeVisible();
  await pressEach(page, 'Back', 'Exercises');
  await expect(control(page, 'heading', 'Exercises')).toBeVisible();
});

test('acceptance 12: a deleted song is removed from the Library and its playlist', async ({
  page,
}) => {
  await openLibrary(page);
  await button(page, 'Ja-Da').hover();
  await page.mouse.down();
  await expect(button(page, 'Delete')).toBeVisible();
  await page.mouse.up();
  await press(page, 'Delete');
  await press(page.getByRole('dialog'), 'Delete');
  await expect(shownText(page, '2 songs')).toBeVisible();
  await expect(button(page, 'Ja-Da')).toHaveCount(0);
  await openTab(page, 'Playlists');
  await press(page, 'Friday trio');
  await expect(button(page, 'The Blue Room')).toBeVisible();
  await expect(button(page, 'Ja-Da')).toHaveCount(0);
});

test('the Library sorts by composer', async ({ page }) => {
  await openLibrary(page);
  await press(page, 'Sort');
  await choose(page, 'Composer');
  await expectRowOrder(page, ['Ja-Da', 'The Blue Room', 'El Choclo']);
});

test('search filters the Library', async ({ page }) => {
  await openLibrary(page);
  await page.getByRole('searchbox').fill('angel');
  await expect(button(page, 'Ja-Da')).toHaveCount(0);
  await expect(button(page, 'El Choclo')).toBeVisible();
});

test('the Recent filter lists opened songs', async ({ page }) => {
  await openLibrary(page);
  await pressEach(page, 'El Choclo', 'Back');
  await choose(page, 'Recent');
  await expect(button(page, 'Ja-Da')).toHaveCount(0);
  await expect(button(page, 'El Choclo')).toBeVisible();
});

test('the alphabet index scrolls to a letter', async ({ page }) => {
  await openLibraryAtLetter(page, 'T');
  await expect(button(page, 'T1')).toBeInViewport();
});

test(
  'the Library keeps its scroll position behind a chart and another tab',
  { tag: '@smoke' },
  async ({ page }) => {
    await openLibraryAtLetter(page, 'T');
    await pressEach(page, 'T2', 'Back');
    await openTab(page, 'Settings');
    await openTab(page, 'Library');
    await expect(button(page, 'T2')).toBeInViewport();
  }
);

test('selected songs are duplicated', async ({ page }) => {
  await openLibrary(page);
  await pressEach(page, 'Select songs', 'Select all', 'Duplicate');
  await expect(shownText(page, '6 songs')).toBeVisible();
  await expect(button(page, 'Ja-Da (copy)')).toBeVisible();
});

test('a playlist created from a selection filters the Library', async ({ page }) => {
  await openLibrary(page);
  await press(page, 'Select songs');
  await control(page, 'checkbox', 'El Choclo').click();
  await pressEach(page, 'Add to playlist', 'New playlist');
  await typeInto(page, 'Name', 'Lessons');
  await press(page, 'Create');
  await choose(page, 'Lessons');
  await expect(button(page, 'Ja-Da')).toHaveCount(0);
  await expect(button(page, 'El Choclo')).toBeVisible();
});

test('songs are added to a new playlist in selection order', async ({ page }) => {
  await seedBook(page, { songs: SONGS });
  await page.goto('/playlists');
  await press(page, 'New playlist');
  await typeInto(page, 'Name', 'Set');
  await pressEach(page, 'Create', 'Add songs');
  for (const title of ['Ja-Da', 'El Choclo']) await control(page, 'checkbox', title).click();
  await press(page, 'Add 2 songs');
  await expect(shownText(page, '1. Ja-Da')).toBeVisible();
  await expect(shownText(page, '2. El Choclo')).toBeVisible();
});

test('dragging reorders a playlist', async ({ page }) => {
  await openPlaylist(page);
  await dragRowAbove(page, 'Ja-Da', 'The Blue Room');
  await expect(shownText(page, '1. Ja-Da')).toBeVisible();
});

test('a long playlist is reordered one page at a time', async ({ page }) => {
  const songs = Array.from({ length: 53 }, (_, index) =>
    plainSong('C', { title: `Tune ${index + 1}` })
  );
  await openPlaylist(page, songs);
  await toggleSwitch(page, 'Drag to reorder');
  await choose(page, '51–53');
  await dragRowAbove(page, 'Tune 53', 'Tune 51');
  await expect(shownText(page, '51. Tune 53')).toBeVisible();
});

test('the move buttons reorder a playlist', async ({ page }) => {
  await openPlaylist(page);
  await pressEach(page, 'Key and place of El Choclo', 'Move up', 'Close');
  await expect(shownText(page, '1. El Choclo')).toBeVisible();
});

test('a song is removed from a playlist', async ({ page }) => {
  await openPlaylist(page);
  await pressEach(page, 'Key and place of El Choclo', 'Remove from playlist');
  await expect(shownText(page, '2. Ja-Da')).toBeVisible();
});

test('a playlist is renamed', async ({ page }) => {
  await openPlaylist(page);
  await pressEach(page, 'Options for Set', 'Rename');
  await typeInto(page, 'Name', 'Late set');
  await pressEach(page, 'Save', 'Close');
  await expect(control(page, 'heading', 'Late set')).toBeVisible();
});

test('deleting a playlist keeps its songs', async ({ page }) => {
  await openPlaylist(page);
  await pressEach(page, 'Options for Set', 'Delete playlist', 'Delete');
  await expect(button(page, 'Select songs')).toBeVisible();
  await expect(shownText(page, '3 songs')).toBeVisible();
  await expect(control(page, 'radio', 'Set')).toHaveCount(0);
});
