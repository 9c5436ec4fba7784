import { BLUES_IN_F, plainSong } from '../chart-book-app/test/fakes/songs.js';
import { openChart, seedBook } from './support/book.js';
import { button, choose, control, press, pressEach } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const SONG = plainSong(BLUES_IN_F, { key: 'F' });

const getCurrentBar = (page) => page.locator('[data-testid^="bar-"][aria-current]');

test('each song keeps its own settings across a reload', { tag: '@smoke' }, async ({ page }) => {
  const { songIds } = await seedBook(page, { songs: [SONG, { ...SONG, title: 'Other Tune' }] });
  await page.goto(`/song/${songIds[0]}`);
  await pressEach(page, 'Show player controls', 'Increase Tempo', 'Increase Repeats');
  await control(page, 'slider', 'Drums volume').press('ArrowLeft');
  await control(page, 'switch', 'Mute Bass').click();
  await press(page, 'Style: Medium Swing');
  await choose(page, 'Slow Swing');
  await press(page, 'Comping sound: Grand piano');
  await choose(page, 'Vibraphone');
  await press(page, 'Practice');
  await choose(page, 'Up a semitone');
  await press(page, 'Close');

  await page.reload();
  await press(page, 'Show player controls');
  await expect(control(page, 'group', 'Player')).toHaveText('Slow Swing131 BPM · 4 times');
  await expect(control(page, 'slider', 'Drums volume')).toHaveAttribute('aria-valuenow', '79');
  await expect(control(page, 'switch', 'Mute Bass')).toBeChecked();
  await expect(button(page, 'Comping sound: Vibraphone')).toBeVisible();
  await expect(button(page, 'Practice')).toContainText('Up a semitone each pass');

  await page.goto(`/song/${songIds[1]}`);
  await expect(control(page, 'group', 'Player')).toHaveText('Medium Swing130 BPM · 3 times');
});

test('the tempo slider spans 40 to 300 BPM', async ({ page }) => {
  await openChart(page, SONG);
  await press(page, 'Show player controls');
  const slider = control(page, 'slider', 'Tempo');
  const { width, height } = await slider.boundingBox();
  await slider.dragTo(slider, { targetPosition: { x: width - 1, y: height / 2 } });
  await expect(control(page, 'group', 'Player')).toContainText('300 BPM');
  await slider.dragTo(slider, { targetPosition: { x: 0, y: height / 2 } });
  await expect(control(page, 'group', 'Tempo')).toHaveText('40');
});

test('holding a stepper button repeats it up to the limit', async ({ page }) => {
  await openChart(page, { ...SONG, tempo: 292 });
  await press(page, 'Show player controls');
  await button(page, 'Increase Tempo').hover();
  await page.mouse.down();
  await expect(control(page, 'group', 'Tempo')).toHaveText('300');
  await page.mouse.up();
  await press(page, 'Decrease Tempo');
  await expect(control(page, 'group', 'Tempo')).toHaveText('299');
});

test('taps 600 ms apart set the tempo to 100 BPM', async ({ page }) => {
  await openChart(page, SONG);
  await press(page, 'Show player controls');
  const { x, y } = await button(page, 'Tap the tempo, now 130 BPM').boundingBox();
  // Explicit event timestamps make the intervals independent of the machine's speed.
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  for (const offsetSeconds of [0, 0.6, 1.2]) {
    const event = { x: x + 10, y: y + 10, button: 'left', clickCount: 1 };
    const timestamp = startSeconds + offsetSeconds;
    await session.send('Input.dispatchMouseEvent', { ...event, timestamp, type: 'mousePressed' });
    await session.send('Input.dispatchMouseEvent', { ...event, timestamp, type: 'mouseReleased' });
  }
  await expect(control(page, 'group', 'Tempo')).toHaveText('100');
});

test('playback starts at a tapped bar, and resumes there after a pause', async ({ page }) => {
  await openChart(page, { ...SONG, tempo: 40 }, { countIn: false });
  await page.getByTestId('bar-7').click();
  await press(page, 'Play');
  await expect(getCurrentBar(page)).toHaveAttribute('data-testid', 'bar-7');
  await pressEach(page, 'Pause', 'Resume');
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(getCurrentBar(page)).toHaveAttribute('data-testid', 'bar-7');
});

test('a locked style opens Add-ons, and is selectable once unlocked', async ({ page }) => {
  await openChart(page, SONG);
  await pressEach(page, 'Show player controls', 'Style: Medium Swing');
  await choose(page, 'Extra Jazz');
  await expect(page.getByRole('button', { name: /, locked$/ })).toHaveCount(8);
  await press(page, 'Stride, locked');
  await page.getByRole('button', { name: /^Unlock.*jazz/i }).click();
  await choose(page, 'Stride');
  await expect(button(page, 'Style: Stride')).toBeVisible();
});
