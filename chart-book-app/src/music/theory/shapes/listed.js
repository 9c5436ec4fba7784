import guitarBook from '@tombatossals/chords-db/lib/guitar.json' with { type: 'json' };
import ukuleleBook from '@tombatossals/chords-db/lib/ukulele.json' with { type: 'json' };
import { pitchClass } from '../pitches.js';

const BOOKS = { guitar: guitarBook, ukulele: ukuleleBook };

/**
 * Everything that chords-db lists on a root, with frets counted from the nut. Its chord names are
 * ignored, since some are wrong: callers go by the notes.
 */
export function listedShapes(root, instrument) {
  const [, chords] = Object.entries(BOOKS[instrument].chords).find(
    ([name]) => pitchClass(name.replace('sharp', '#')) === pitchClass(root)
  );
  return chords.flatMap(({ positions }) =>
    positions.map(({ frets, fingers, baseFret }, rank) => ({
      frets: frets.map((fret) => (fret > 0 ? fret + baseFret - 1 : fret)),
      fingers,
      source: rank === 0 ? 'listedFirst' : 'listed',
    }))
  );
}
