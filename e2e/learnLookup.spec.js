import {
  installAudioCapture,
  measureLevel,
  readCapturedPcm,
  waitForSound,
} from './support/audioCapture.js';
import { seedBook } from './support/book.js';
import { button, choose, control, openTab, press, shownText } from './support/controls.js';
import { ALL_PACKS, getCards, readTablatures } from './support/diagrams.js';
import { expect, test } from './support/fixtures.js';

const typeSymbol = (page, symbol) => control(page, 'searchbox', 'Chord symbol').fill(symbol);
const pollFirstTablature = (page, groupName) =>
  expect.poll(async () => (await readTablatures(getCards(page, groupName)))[0]);

async function openLookup(page) {
  await seedBook(page, { preferences: { unlockedAddons: ALL_PACKS, showDiagrams: true } });
  await page.goto('/chords');
}

test(
  'a root and a quality give the notes, three instruments and scales',
  { tag: '@smoke' },
  async ({ page }) => {
    await openLookup(page);
    await choose(page, 'E♭');
    await press(page, 'All qualities');
    await choose(page.getByRole('dialog'), 'minor seven');
    await expect(shownText(page, 'E♭ G♭ B♭ D♭')).toBeVisible();
    await pollFirstTablature(page, 'Guitar shapes').toBe('E flat minor seven x68676');
    await pollFirstTablature(page, 'Ukulele shapes').toBe('E flat minor seven 3324');
    await expect(getCards(page, 'Piano shapes')).toHaveCount(4);
    await expect(button(page, 'E♭ Dorian')).toBeVisible();
  }
);

test('a typed slash chord has its bass on the lowest string', async ({ page }) => {
  await openLookup(page);
  await typeSymbol(page, ' d/f♯ ');
  await expect(shownText(page, 'D F♯ A over F♯')).toBeVisible();
  await pollFirstTablature(page, 'Guitar shapes').toBe('D over F sharp 200232');
});

test('an unreadable symbol gets a message and no diagram', async ({ page }) => {
  await openLookup(page);
  for (const symbol of ['H7', 'Cm7xyz', 'C/Q', '<b>7</b>']) {
    await typeSymbol(page, symbol);
    await expect(page.getByRole('alert')).toContainText(`“${symbol}” could not be read`);
    await expect(getCards(page, 'Guitar shapes')).toHaveCount(0);
  }
});

test('tapping a shape plays it', async ({ page }) => {
  await installAudioCapture(page);
  await openLookup(page);
  await getCards(page, 'Ukulele shapes').first().click();
  await waitForSound(page, 0.3);
  const onset = (await readCapturedPcm(page)).subarray(0, 10000);
  expect(measureLevel(onset)).toBeGreaterThan(-40);
});

test('a shape chosen in Lookup is the one that charts show', async ({ page }) => {
  await openLookup(page);
  await getCards(page, 'Guitar shapes').nth(1).click();
  await openTab(page, 'Exercises');
  await press(page, 'Two Chords');
  await pollFirstTablature(page).toBe('C x35553');
});
