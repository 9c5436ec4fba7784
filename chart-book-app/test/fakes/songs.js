import { meterOf } from '../../src/music/chart/meter.js';
import { readChord } from '../../src/music/theory/chords.js';

export const BLUES_IN_F = 'F7|Bb7|F7|C-7 F7|Bb7|Bo7|F7|A-7 D7|G-7|C7|F7 D7|G-7 C7';

/** A song of plain bars, `C^7|D-7 G7`, whose chords share each bar equally. */
export function plainSong(bars, fields = {}) {
  const { upper } = meterOf(fields.timeSig ?? '4/4');
  const measures = bars.split('|').map((bar) => ({
    chords: bar
      .trim()
      .split(' ')
      .map((symbol, i, all) => ({ beat: 1 + (i * upper) / all.length, ...readChord(symbol) })),
  }));
  return {
    title: 'Test Tune',
    composer: '',
    styleId: 'medium-swing',
    styleLabel: '',
    key: 'C',
    timeSig: '4/4',
    tempo: 130,
    repeats: 3,
    measures,
    ...fields,
  };
}
