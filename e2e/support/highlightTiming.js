import { SAMPLE_RATE } from '../../chart-book-app/src/music/sound/frames.js';
import { getSoundRanges } from './audioCapture.js';

/** Runs in the page. It logs each bar that `highlight` moves to, with the audio time at the output. */
function observeHighlight(highlight) {
  const moves = [];
  window.highlightMoves = moves;

  new MutationObserver(() => {
    const { x, y, width, height } = highlight.getBoundingClientRect();
    if (!width) return;
    const barId = document
      .elementsFromPoint(x + width / 2, y + height / 2)
      .find(({ dataset }) => dataset.testid?.startsWith('bar-'))?.dataset.testid;
    if (barId === moves.at(-1)?.barId) return;
    moves.push({ barId, audioSeconds: window.audioCapture.toOutputSeconds(performance.now()) });
  }).observe(highlight, { attributeFilter: ['style'] });
}

/** Needs `installAudioCapture`. Call it on an open chart, before Play. */
export const startHighlightLog = (page) => page.getByTestId('highlight').evaluate(observeHighlight);

/**
 * Each move of the highlight, for playback without a count-in whose bars last `barSeconds`.
 * @returns {Promise<{barId: string, lagMs: number}[]>} `lagMs` is negative ahead of the audio.
 */
export async function readHighlightLog(page, barSeconds) {
  const [{ startFrame }] = await getSoundRanges(page);
  const moves = await page.evaluate(() => window.highlightMoves);
  return moves.map(({ barId, audioSeconds }, index) => ({
    barId,
    lagMs: 1000 * (audioSeconds - startFrame / SAMPLE_RATE - index * barSeconds),
  }));
}
