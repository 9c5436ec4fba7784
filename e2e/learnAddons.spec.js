import { plainSong } from '../chart-book-app/test/fakes/songs.js';
import { openChart } from './support/book.js';
import { button, choose, press, pressEach } from './support/controls.js';
import { getCards, readTablatures } from './support/diagrams.js';
import { expect, test } from './support/fixtures.js';

// A chart may still be preloading its samples when the network is disconnected.
test.use({ expectedConsole: /ERR_INTERNET_DISCONNECTED/ });

const disconnectNetwork = (page) => page.context().setOffline(true);

test(
  'a locked strip previews two chords and unlocks on the chart, offline',
  { tag: '@smoke' },
  async ({ page }) => {
    await openChart(page, plainSong('C|A-|D-|G7'), { showDiagrams: true });
    await expect.poll(() => readTablatures(getCards(page))).toEqual(['C x32010', 'A minor x02210']);
    await disconnectNetwork(page);
    await press(page, 'Unlock free: Guitar chords');
    await expect(getCards(page)).toHaveCount(4);
  }
);

test('Lookup previews the piano and scales packs and unlocks them, offline', async ({ page }) => {
  await page.goto('/chords');
  await expect(getCards(page, 'Piano shapes')).toHaveCount(1);
  await expect(button(page, 'C major (Ionian)')).toBeVisible();
  await expect(button(page, 'C Lydian')).toHaveCount(0);
  await disconnectNetwork(page);
  await pressEach(page, 'Unlock free: Piano chords', 'Unlock free: Chord scales');
  await expect(getCards(page, 'Piano shapes')).toHaveCount(3);
  await expect(button(page, 'C Lydian')).toBeVisible();
});

test('unlocking a style offline returns to the style picker', async ({ page }) => {
  await openChart(page, plainSong('C|G7'));
  await pressEach(page, 'Show player controls', 'Style: Medium Swing');
  await choose(page, 'Extra Jazz');
  await disconnectNetwork(page);
  await pressEach(page, 'Organ Trio, locked', 'Unlock free: Extra jazz styles');
  await expect(page.getByRole('dialog').getByRole('radio', { name: 'Organ Trio' })).toBeVisible();
});

test('a pack unlocked on the Add-ons screen is still unlocked after a reload', async ({ page }) => {
  const unlockButtons = page.getByRole('button', { name: /^Unlock free:/ });
  await page.goto('/add-ons');
  await expect(unlockButtons).toHaveCount(4);
  await press(page, 'Unlock free: Guitar chords');
  await expect(unlockButtons).toHaveCount(3);
  await page.reload();
  await expect(unlockButtons).toHaveCount(3);
});
