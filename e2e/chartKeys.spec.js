import { readCharts } from '../chart-book-app/src/music/formats/readCharts.js';
import { typedSong } from '../chart-book-app/test/fakes/charts.js';
import { openChart, seedBook } from './support/book.js';
import { choose, control, openTab, press, pressEach, shownText } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { getMeasure } from './support/measures.js';

const readForumChart = (chart) =>
  readCharts(`irealbook://Test=Doe Jane=Medium Swing=C=n=${chart}`).songs[0].song;

/** Asserts the engraved text of every chord on the chart, in order. */
function expectChords(page, expectedChords) {
  const chords = page.getByTestId('chart').locator('text', { hasText: /[A-G1-7]/ });
  return expect(chords).toHaveText(expectedChords);
}

async function saveAsSongKey(page, key) {
  await press(page, 'Transpose');
  await choose(page, key);
  await press(page, 'Save as song key');
  await expect(shownText(page, `The song is now written in ${key}`)).toBeVisible();
}

test('acceptance 4: a song in C is displayed in D for a Bb instrument', async ({ page }) => {
  await seedBook(page, { songs: [typedSong('| C | A-7 | D-7 | G7 |')] });
  await page.goto('/settings');
  await choose(page, 'B♭');
  await openTab(page, 'Library');
  await shownText(page, 'Harbour Lights Out').click();

  await expectChords(page, ['D', 'B-7', 'E-7', 'A7']);
  await expect(shownText(page, 'B♭ part in D · sounds in C')).toBeVisible();
});

test('acceptance 5: with Numbers, F7 in a song in F shows "1 7"', async ({ page }) => {
  await openChart(page, typedSong('| F7 | G-7 C7 |', { key: 'F' }));
  await press(page, 'Transpose');
  await control(page, 'switch', 'Numbers').click();
  await press(page, 'Done');

  await expectChords(page, ['1 7', '2 -7', '5 7']);
  await expect(getMeasure(page, 1)).toHaveAccessibleName('Bar 1: 1 7');
});

test('a capo lowers the displayed key and keeps the sounding key', async ({ page }) => {
  await openChart(page, typedSong('| A | D | E7 |', { key: 'A' }));
  await pressEach(page, 'Transpose', 'Increase Capo', 'Increase Capo', 'Done');

  await expectChords(page, ['G', 'C', 'D7']);
  await expect(shownText(page, 'Capo 2, G shapes · sounds in A')).toBeVisible();
});

test('Save as song key stores roots, basses and alternates, and can be reversed', async ({
  page,
}) => {
  await openChart(page, readForumChart('[T44C/G   |F(D-7) W/A Z'));

  await saveAsSongKey(page, 'D');
  await page.reload();
  await expectChords(page, ['D/A', 'G', '/B', 'E-7']);

  await saveAsSongKey(page, 'C');
  await expectChords(page, ['C/G', 'F', '/A', 'D-7']);
});

test('bass notes take sharps in E and flats in Db', async ({ page }) => {
  await openChart(page, readForumChart('[T44C   |G/B   |F/A   Z'));
  await press(page, 'Transpose');

  await choose(page, 'E');
  await expectChords(page, ['E', 'B/D♯', 'A/C♯']);
  await choose(page, 'D♭');
  await expectChords(page, ['D♭', 'A♭/C', 'G♭/B♭']);
});

test('the chart announces the next practice key and then shows it', async ({ page }) => {
  const practice = { tempoStep: 0, tempoEvery: 1, tempoMax: 300, keyMode: 'fourth', keyEvery: 1 };
  const song = typedSong('| C7 | G7 |', { tempo: 240, repeats: 2, settings: { practice } });
  await openChart(page, song, { countIn: false });
  const states = await getMeasure(page, 1).evaluateHandle((firstBar) => {
    const recordedStates = [];
    new MutationObserver(() => {
      const announcement = document.body.textContent.match(/Next key [A-G]/)?.[0] ?? 'none';
      const state = `${firstBar.ariaLabel}; ${announcement}`;
      if (state !== recordedStates.at(-1)) recordedStates.push(state);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return recordedStates;
  });
  await press(page, 'Play');

  await expect
    .poll(() => states.jsonValue())
    .toEqual([
      'Bar 1: C seven; none',
      'Bar 1: C seven; Next key F',
      'Bar 1: F seven; none',
      'Bar 1: C seven; none',
    ]);
});
