import guitarBook from '@tombatossals/chords-db/lib/guitar.json' with { type: 'json' };
import ukuleleBook from '@tombatossals/chords-db/lib/ukulele.json' with { type: 'json' };
import { pitchClass } from '../pitches.js';
import { TUNINGS, matchesTones, transposeFrets } from './neck.js';

const BOOKS = { guitar: guitarBook, ukulele: ukuleleBook };

/**
 * The shapes that chords-db lists on `root` and that sound `target`, with frets counted from the nut.
 * Its chord names are ignored, because some are wrong.
 */
export function findListedShapes(root, instrument, target) {
  if (!(instrument in BOOKS)) return [];
  const [, chords] = Object.entries(BOOKS[instrument].chords).find(
    ([name]) => pitchClass(name.replace('sharp', '#')) === pitchClass(root)
  );
  const shapes = [];
  for (const { positions } of chords) {
    positions.forEach(({ frets, fingers, baseFret }, rank) => {
      if (!matchesTones(frets, baseFret - 1, TUNINGS[instrument], target)) return;
      const source = rank === 0 ? 'listedFirst' : 'listed';
      shapes.push({ frets: transposeFrets(frets, baseFret - 1), fingers, source });
    });
  }
  return shapes;
}
