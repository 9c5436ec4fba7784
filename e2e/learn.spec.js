import { plainSong } from '../chart-book-app/test/fakes/songs.js';
import { openChart } from './support/book.js';
import { button, choose, control, press, shownText } from './support/controls.js';
import { ALL_PACKS, getCards, readTablatures } from './support/diagrams.js';
import { expect, test } from './support/fixtures.js';

const DIAGRAMS_ON = { unlockedAddons: ALL_PACKS, showDiagrams: true };
const SCALES_ON = { unlockedAddons: ALL_PACKS, showScales: true };

const pollTablatures = (page) => expect.poll(() => readTablatures(getCards(page)));
const getScaleLine = (page) => page.getByRole('button', { name: /^Scale for / });

test('the Diagrams toggle shows each chord of a stopped song once', async ({ page }) => {
  await openChart(page, plainSong('C|A-|C|G7'), { unlockedAddons: ALL_PACKS });
  await control(page, 'switch', 'Diagrams').click();
  await pollTablatures(page).toEqual(['C x32010', 'A minor x02210', 'G seven 320001']);
  await control(page, 'switch', 'Diagrams').click();
  await expect(getCards(page)).toHaveCount(0);
});

test('the Scales toggle shows the first choice with its notes', async ({ page }) => {
  await openChart(page, plainSong('E-7|A-7|D-7|G7'), { unlockedAddons: ALL_PACKS });
  await control(page, 'switch', 'Scales').click();
  await expect(getScaleLine(page)).toContainText('E Phrygian');
  await expect(getScaleLine(page)).toContainText('E F G A B C D');
  await control(page, 'switch', 'Scales').click();
  await expect(getScaleLine(page)).toHaveCount(0);
});

test(
  'toggled on during playback, diagrams and scales follow the band',
  { tag: '@smoke' },
  async ({ page }) => {
    const song = plainSong('C|A-|D-|G7', { tempo: 200, repeats: 99 });
    await openChart(page, song, { unlockedAddons: ALL_PACKS, countIn: false });
    await press(page, 'Play');
    await control(page, 'switch', 'Diagrams').click();
    await control(page, 'switch', 'Scales').click();

    // All labels are read in the same frame as the highlight of bar 4.
    const labels = await page.waitForFunction(() => {
      if (!document.querySelector('[aria-label^="Bar 4:"][aria-current=true]')) return null;
      const selector = '[aria-label="Chord diagrams"] [role=button], [aria-label^="Scale for"]';
      return [...document.querySelectorAll(selector)].map(
        ({ ariaLabel }) => ariaLabel.split(',')[0]
      );
    });
    const names = await labels.jsonValue();
    expect(names.slice(0, 3)).toEqual(['G seven', 'C', 'A minor']);
    expect(names.at(-1)).toBe('Scale for G seven: G Mixolydian');

    await press(page, 'Stop');
    await expect(getCards(page)).toHaveCount(4);
  }
);

test('tapping a bar selects its diagram and its scale', async ({ page }) => {
  await openChart(page, plainSong('C^7|A7|A7|D-7'), { ...DIAGRAMS_ON, ...SCALES_ON });
  await page.getByLabel(/^Bar 3:/).click();
  await expect(getCards(page).nth(1)).toBeChecked();
  await expect(getScaleLine(page)).toContainText('A Phrygian dominant');
  await press(page, 'Next chord');
  await expect(getScaleLine(page)).toContainText('D Dorian');
});

test('the scale line opens the other scales, drawn with their chord tones', async ({ page }) => {
  await openChart(page, plainSong('G7|C'), SCALES_ON);
  await getScaleLine(page).click();
  await press(page, 'G altered');
  await expect(control(page, 'img', 'G altered, Guitar. Chord tones: G B F')).toBeVisible();
  await choose(page, 'Piano');
  await expect(control(page, 'img', 'G altered, Piano. Chord tones: G B F')).toBeVisible();
});

test('a chosen variation is remembered after a reload', async ({ page }) => {
  await openChart(page, plainSong('C|F'), DIAGRAMS_ON);
  await getCards(page).nth(1).click();
  await page.getByRole('button', { name: /^Shape 1 of/ }).click();
  await pollTablatures(page).toEqual(['C x32010', 'F xx3211']);
  await page.reload();
  await pollTablatures(page).toEqual(['C x32010', 'F xx3211']);
});

test('a song in A with a capo on fret 2 shows G shapes', async ({ page }) => {
  await openChart(page, plainSong('A|D|E', { key: 'A', settings: { capo: 2 } }), DIAGRAMS_ON);
  await pollTablatures(page).toEqual(['G 320003', 'C x32010', 'D xx0232']);
});

for (const [leftHanded, expectedFingers] of [
  [false, ['3', '2', '1']],
  [true, ['1', '2', '3']],
]) {
  test(`with leftHanded ${leftHanded}, the fingers of C read ${expectedFingers}`, async ({
    page,
  }) => {
    await openChart(page, plainSong('C'), { ...DIAGRAMS_ON, leftHanded });
    const fingerLabels = getCards(page).getByText(/^\d$/);
    await expect(fingerLabels).toHaveCount(3);
    const fingersFromLeft = await fingerLabels.evaluateAll((elements) =>
      elements
        .sort((a, b) => a.getBoundingClientRect().x - b.getBoundingClientRect().x)
        .map(({ textContent }) => textContent)
    );
    expect(fingersFromLeft).toEqual(expectedFingers);
  });
}

test('an unreadable chord on a chart gets a message, not a guess', async ({ page }) => {
  const song = plainSong('C|G7');
  song.measures[0].chords[0].quality = 'mystery';
  await openChart(page, song, { ...DIAGRAMS_ON, ...SCALES_ON });
  await expect(getCards(page).first()).toHaveAccessibleName('C mystery: chord not recognised');
  await expect(button(page, 'Scale for C mystery: Chord not recognised')).toBeVisible();
});

test('a chart without chords says when diagrams will appear', async ({ page }) => {
  await openChart(page, plainSong('C', { measures: [{ chords: [] }] }), DIAGRAMS_ON);
  await expect(
    shownText(page, 'Diagrams and scales appear once this chart has a chord.')
  ).toBeVisible();
});
