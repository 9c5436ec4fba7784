import { plainSong } from '../chart-book-app/test/fakes/songs.js';
import { installAudioCapture, readCapturedPcm, waitForSound } from './support/audioCapture.js';
import { openChart } from './support/book.js';
import { button, choose, control, press, pressEach } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { detectTempos } from './support/tempoDetection.js';

/** Logs each distinct match of `pattern` in the page's text. Resolves to a reader of that log. */
async function logTextMatches(page, pattern) {
  const matches = await page.evaluateHandle((regExp) => {
    const log = [];
    new MutationObserver(() => {
      const [match] = document.body.textContent.match(regExp) ?? [];
      if (match && match !== log.at(-1)) log.push(match);
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return log;
  }, pattern);
  return () => matches.jsonValue();
}

test('acceptance 7: tempos run 100, 105, 110, 110, on screen and in the audio', async ({
  page,
}) => {
  await installAudioCapture(page);
  await openChart(page, plainSong('C^7 G7', { tempo: 100, repeats: 4 }), { countIn: false });
  await pressEach(page, 'Show player controls', 'Practice');
  await control(page, 'switch', 'Speed up').click();
  await expect(control(page, 'group', 'BPM to add')).toHaveText('5');
  await expect(control(page, 'group', 'Passes at each tempo')).toHaveText('1');
  await button(page, 'Decrease Top tempo').click({ clickCount: 6 });
  await expect(control(page, 'group', 'Top tempo')).toHaveText('110');

  const readTransportLog = await logTextMatches(page, /\d+ BPM · pass \d/);
  await pressEach(page, 'Close', 'Play');
  await waitForSound(page, 10.2);

  expect(await readTransportLog()).toEqual([
    '100 BPM · pass 1',
    '105 BPM · pass 2',
    '110 BPM · pass 3',
    '110 BPM · pass 4',
  ]);
  const pcm = await readCapturedPcm(page);
  expect(detectTempos(pcm, { passCount: 4, beatsPerPass: 4 })).toEqual([100, 105, 110, 110]);
});

test('the chart follows a twelve-key cycle until Stop resets it', async ({ page }) => {
  await openChart(page, plainSong('C^7|G7', { tempo: 300 }), { countIn: false });
  await pressEach(page, 'Show player controls', 'Practice');
  await choose(page, 'Up a fourth');
  await press(page, 'Play all twelve keys');
  const readAnnouncements = await logTextMatches(page, /Next key [A-G]♭?/);
  await pressEach(page, 'Close', 'Play');

  await expect(control(page, 'group', 'Repeats')).toHaveText('12');
  const firstBar = page.getByTestId('bar-1');
  await expect(firstBar).not.toHaveAccessibleName(/C major seven/);
  await expect
    .poll(async () => (await readAnnouncements()).slice(0, 2))
    .toEqual(['Next key F', 'Next key B♭']);
  await press(page, 'Stop');
  await expect(firstBar).toHaveAccessibleName(/C major seven/);
});
