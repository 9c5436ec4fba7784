import { plainSong } from '../chart-book-app/test/fakes/songs.js';
import { openChart } from './support/book.js';
import {
  button,
  choose,
  control,
  press,
  pressEach,
  shownText,
  typeInto,
} from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { expectMeasure, getMeasure, getMeasures } from './support/measures.js';
import { simulateFullStorage } from './support/storageFaults.js';

// One line per written measure. Each item is the label of a button, or of a radio if it is in [].
const AABA_TAPS = `
  Song details, [F], Done
  Write F major seven, [Marks], Section A, Start repeat, [Chord]
  A, half diminished seven, Next chord, Write D seven
  Write G minor seven
  Write C seven
  Write A minor seven
  D, seven flat nine
  Write G minor seven, Next chord, Write C seven, [Marks], Ending 1, [Chord]
  F, six, Next chord, Write C seven, [Marks], End repeat, [Chord]
  Write G minor seven, Next chord, Write C seven, [Marks], Ending 2, [Chord]
  F, six
  C, minor seven, [Marks], Section B, [Chord]
  F, seven
  B, flat, major seven
  Repeat the last bar
  B, flat, minor seven
  E, flat, seven
  A, flat, major seven
  G, half diminished seven, Next chord, Write C seven
  Write F major seven, [Marks], Section A, [Chord]
  A, half diminished seven, Next chord, Write D seven
  Write G minor seven
  E, flat, nine
  Write A minor seven, Next chord, Write D seven
  Write G minor seven, Next chord, Write C seven
  F, six
  Write G minor seven, Next chord, Write C seven, [Marks], Final bar line, Save`
  .trim()
  .split(/[,\n]\s*/);

async function openNewSong(page) {
  await page.goto('/');
  await press(page, 'New song');
}

async function openEditor(page, bars) {
  await openChart(page, plainSong(bars));
  await press(page, 'Edit');
  await expect(button(page, 'Undo')).toBeDisabled();
}

async function writeDraft(page) {
  await openNewSong(page);
  await typeInto(page, 'Title', 'Sketch');
  await pressEach(page, 'E', 'flat');
}

async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test('acceptance 2: a 12-measure song in F appears in the Library with its key', async ({
  page,
}) => {
  await openNewSong(page);
  await typeInto(page, 'Title', 'Test Blues');
  await press(page, 'Song details');
  await choose(page, 'F');
  await pressEach(page, 'Done', '12-bar blues', 'Save');
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(getMeasures(page)).toHaveCount(12);
  await press(page, 'Back');
  await expect(shownText(button(page, 'Test Blues'), 'F')).toBeVisible();
});

test('acceptance 3: a blank title is rejected and nothing is saved', async ({ page }) => {
  await openNewSong(page);
  await pressEach(page, 'C', 'Save');
  await expect(shownText(page, 'Title is required')).toBeVisible();
  await pressEach(page, 'Cancel', 'Discard');
  await page.goto('/');
  await expect(shownText(page, 'No songs yet')).toBeVisible();
});

test(
  'a playable 32-bar AABA chart with two endings takes at most 100 taps',
  { tag: '@smoke' },
  async ({ page }) => {
    expect(AABA_TAPS.length).toBeLessThanOrEqual(100);
    await openNewSong(page);
    await typeInto(page, 'Title', 'Harbour Tune');
    for (const label of AABA_TAPS) {
      await (label.startsWith('[') ? choose(page, label.slice(1, -1)) : press(page, label));
    }

    await press(page, 'Play');
    await expect(getMeasure(page, 1)).toHaveAttribute('aria-current', 'true');
    await expect(getMeasures(page)).toHaveCount(26);
    await expectMeasure(page, 7, 'G minor seven, C seven, ending 1');
    await expectMeasure(page, 9, 'G minor seven, C seven, ending 2');
    await expectMeasure(page, 13, 'B flat major seven');
  }
);

test('typing on a hardware keyboard writes measures', async ({ page }) => {
  await openEditor(page, 'E');
  await page.keyboard.type('dm7 G7 | Cmaj7');
  await expectMeasure(page, 1, 'D minor seven, G seven');
  await expectMeasure(page, 2, 'C major seven');
});

test('an invalid typed chord is reported with its measure number', async ({ page }) => {
  await openEditor(page, 'E');
  await page.keyboard.type('dm7 | Hm |');
  await expect(page.getByText(/^Measure 2: “Hm”/)).toBeVisible();
});

test('keyboard shortcuts select, copy, paste, undo and save', async ({ page }) => {
  await openEditor(page, 'C|F|G');
  await pressKeys(page, 'Shift+ArrowRight', 'Control+c', 'End', 'Control+v', 'Control+v');
  await pressKeys(page, 'Control+z', 'Control+s');
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(getMeasures(page)).toHaveCount(5);
  await expectMeasure(page, 5, 'F');
});

for (const [answer, expectedChord] of [
  ['Only rename the key', 'C major seven'],
  ['Move the chords', 'G major seven'],
]) {
  test(`a key change from C to G answered "${answer}" gives ${expectedChord}`, async ({ page }) => {
    await openEditor(page, 'C^7');
    await press(page, 'Song details');
    await choose(page, 'G');
    await pressEach(page, answer, 'Done');
    await expectMeasure(page, 1, expectedChord);
  });
}

test('marks, a free-text quality, an alternate chord and text are saved', async ({ page }) => {
  await openEditor(page, 'C|F|G');
  await pressEach(page, 'Next bar', 'All qualities');
  await typeInto(page, 'Or type another', 'lyd');
  await press(page, 'Close');
  await choose(page, 'Marks');
  await pressEach(page, 'Previous chord', 'Segno', 'Fine', 'Next bar', 'Fermata', 'Time signature');
  await choose(page, '3/4');
  await press(page, 'D.C. or D.S.');
  await choose(page, 'D.S. al Fine');
  await pressEach(page, 'Alternate chord', 'D', 'minor');
  await choose(page, 'Text');
  await typeInto(page, 'Text under bar 2', 'slower');
  await press(page, 'Save');
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(getMeasure(page, 2)).toHaveAccessibleName(
    /F lyd, .*D minor, .*fermata, .*3\/4.*D\.S\. al Fine, slower/
  );
});

test('a validation error names its measure', async ({ page }) => {
  await openEditor(page, 'C|F|G');
  await choose(page, 'Marks');
  await pressEach(page, 'Next bar', 'Start repeat', 'Save');
  await expect(shownText(page, 'Measure 2 starts a repeat that never ends')).toBeVisible();
});

test('browser Back asks before discarding a draft', async ({ page }) => {
  await writeDraft(page);
  await page.goBack();
  await press(page, 'Keep editing');
  await expectMeasure(page, 1, 'E flat');
});

test(
  'a save with full storage shows an error and keeps the draft',
  { tag: '@smoke' },
  async ({ page }) => {
    await writeDraft(page);
    await simulateFullStorage(page);
    await press(page, 'Save');
    await expect(page.getByText(/could not be saved/)).toBeVisible();
    await expectMeasure(page, 1, 'E flat');
  }
);

test('the Library offers an unsaved draft after a restart', { tag: '@smoke' }, async ({ page }) => {
  await writeDraft(page);
  await expectMeasure(page, 1, 'E flat');
  await page.goto('/');
  await press(page, 'Continue editing');
  await expect(control(page, 'textbox', 'Title')).toHaveValue('Sketch');
  await expectMeasure(page, 1, 'E flat');
});

test('repeated taps on Save create one song', async ({ page }) => {
  await writeDraft(page);
  await button(page, 'Save').click({ clickCount: 3 });
  await expect(page).toHaveURL(/\/song\//);
  await page.goto('/');
  await expect(shownText(page, '1 song')).toBeVisible();
});
