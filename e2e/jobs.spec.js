import {
  writeForumLink,
  writeForumSong,
} from '../chart-book-app/src/music/formats/forumLinkWriter.js';
import { toFrames } from '../chart-book-app/src/music/sound/frames.js';
import { measurePitchPower } from '../chart-book-app/test/fakes/audioMetrics.js';
import { plainSong } from '../chart-book-app/test/fakes/songs.js';
import { madeUpSongs } from '../dev/bench/madeUpSongs.js';
import {
  installAudioCapture,
  readCapturedPcm,
  resetAudioCapture,
  waitForSilence,
  waitForSound,
} from './support/audioCapture.js';
import { VIEWPORTS, openIsolatedPage } from './support/chromium.js';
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
import { expectMeasure, getMeasure } from './support/measures.js';

// Five end-to-end user journeys, each from a fresh install. Each runs at every viewport, and one
// viewport of each, in rotation, is a smoke test.

const BOOK_SIZE = 1500;
const A_MAJOR_PITCHES = [33, 45, 57, 61, 64];
const G_MAJOR_PITCHES = [31, 43, 55, 59, 62];

function createBookLink() {
  const songs = [
    ...madeUpSongs(BOOK_SIZE - 2),
    plainSong('F6|D7|G7|C7', { title: 'Indiana', key: 'F' }),
    plainSong('C7|C7|F6|F6', { title: 'Avalon', key: 'F' }),
  ];
  return writeForumLink(
    songs.map((song) => writeForumSong({ song })),
    'Standards'
  );
}

const sumPitchPower = (pcm, pitches) =>
  pitches.reduce((sum, pitch) => sum + measurePitchPower(pcm, pitch), 0);

const expectText = (page, pattern) =>
  expect(page.getByText(pattern).filter({ visible: true }).first()).toBeVisible();

async function importAndOpenSong(page, record) {
  await press(page, 'Import');
  await typeInto(page, 'Link or chart text', record);
  await pressEach(page, 'Preview', 'Import all', 'Open song');
}

async function runPianistJourney(page) {
  await page.evaluate((link) => navigator.clipboard.writeText(link), createBookLink());
  await pressEach(page, 'Import', 'Paste from clipboard', 'Import all', 'Go to Library');
  await expect(shownText(page, '1,500 songs')).toBeVisible();

  await openTab(page, 'Playlists');
  await press(page, 'New playlist');
  await typeInto(page, 'Name', 'Friday');
  await pressEach(page, 'Create', 'Add songs');
  for (const title of ['Indiana', 'Avalon']) {
    await page.getByRole('dialog').getByRole('searchbox').fill(title);
    await control(page, 'checkbox', title).click();
  }
  await pressEach(page, 'Add 2 songs', 'Key and place of Avalon');
  await choose(page, 'E♭');

  await press(page, 'On stage');
  await expectMeasure(page, 1, 'F six');
  await press(page, 'Next song');
  await expectMeasure(page, 1, 'B flat seven');
}

async function runTenorJourney(page) {
  await openTab(page, 'Settings');
  await choose(page, 'B♭');
  await openTab(page, 'Library');
  await importAndOpenSong(page, 'Title: Bridge\nTempo: 220\n[ *A C6 | C6 ] [ *B D-7 | G7 Z');
  await pressEach(page, 'Loop section B from bar 3', 'Show player controls', 'Practice');
  await toggleSwitch(page, 'Speed up');
  await choose(page, 'Up a fourth');
  await pressEach(page, 'Play all twelve keys', 'Close', 'Hide player controls');
  await expect(getMeasure(page, 4)).toHaveAccessibleName(/: A seven/);

  await pressEach(page, 'Record', 'Start recording');
  await expect(getMeasure(page, 4)).not.toHaveAccessibleName(/: A seven/);
  await expectText(page, /2(25|[3-9]\d)\b.* of 12/);
  await press(page, 'Stop recording');
  await waitForSilence(page);
  await resetAudioCapture(page);

  await press(page, 'Listen to Take 1');
  await expect(control(page, 'slider', 'Position in Take 1')).toBeVisible();
  await waitForSound(page);
}

async function runGuitaristJourney(page) {
  await importAndOpenSong(page, 'Title: Breakdown\nStyle: Bluegrass\nKey: A\n| A | A | D | E7 |');
  await pressEach(page, 'Transpose', 'Increase Capo', 'Increase Capo', 'Done');
  await expectText(page, /Capo 2, G shapes.*sounds in A/);
  await expectMeasure(page, 4, 'D seven');

  await toggleSwitch(page, 'Diagrams');
  await page.getByRole('button', { name: /^Unlock/ }).click();
  await expect(page.getByLabel(/^C, Guitar:/)).toBeVisible();

  await press(page, 'Show player controls');
  await toggleSwitch(page, 'Count-in');
  await press(page, 'Play');
  await waitForSound(page, 1);
  const firstSecond = (await readCapturedPcm(page)).subarray(0, toFrames(1));
  expect(sumPitchPower(firstSecond, A_MAJOR_PITCHES)).toBeGreaterThan(
    3 * sumPitchPower(firstSecond, G_MAJOR_PITCHES)
  );
}

async function runTeacherJourney(page) {
  await press(page, 'New song');
  await typeInto(page, 'Title', 'Lesson One');
  await press(page, 'Type chords');
  await typeInto(page, 'Chords from bar 1', 'Dm7 G7 | Cmaj7 | Am7 | %');
  await pressEach(page, 'Save', 'Share');

  await choose(page, 'Print');
  const printedPage = page.frameLocator('#print-frame').locator('body');
  await press(page, 'Print chart');
  await expect(printedPage).toContainText('Concert key C');
  await choose(page, 'E♭');
  await press(page, 'Print chart');
  await expect(printedPage).toContainText('E♭ part in A');

  await press(page, 'Copy forum link');
  await expect(shownText(page, 'Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const studentPage = await openIsolatedPage(page.context().browser());
  await studentPage.goto('/');
  await importAndOpenSong(studentPage, `For Tuesday: ${link} Enjoy!`);
  await expectMeasure(studentPage, 1, 'D minor seven, G seven');
  await studentPage.close();
}

async function runBeginnerJourney(page) {
  await press(page, 'Exercises');
  await choose(page, 'Ukulele');
  await pressEach(page, 'Two Chords', 'Play');
  await waitForSound(page);
  await expect(page.getByLabel(/^C, Ukulele: open, open, open, fret 3/).first()).toBeInViewport();
  await expect(getMeasure(page, 1)).toBeInViewport();
  await expect(button(page, 'Stop')).toBeInViewport();
}

const JOURNEYS = {
  'a pianist imports a book, builds a set with a pinned key and reads it on stage':
    runPianistJourney,
  'a tenor player loops a bridge through the keys, records it and listens back': runTenorJourney,
  'a guitarist plays G shapes with a capo while the band sounds in A': runGuitaristJourney,
  'a teacher writes a chart, prints two parts and sends it to a second device': runTeacherJourney,
  'a ukulele beginner plays an exercise with diagrams': runBeginnerJourney,
};

for (const [index, [title, runJourney]] of Object.entries(JOURNEYS).entries()) {
  for (const viewport of VIEWPORTS) {
    const tag = viewport === VIEWPORTS[index % VIEWPORTS.length] ? ['@smoke'] : [];
    test.describe(`${viewport.width}x${viewport.height}`, () => {
      test.use({ viewport, permissions: ['microphone', 'clipboard-read', 'clipboard-write'] });

      test(title, { tag }, async ({ page }) => {
        await installAudioCapture(page);
        await page.goto('/');
        await runJourney(page);
      });
    });
  }
}
