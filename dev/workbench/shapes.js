import { readChord } from '../../chart-book-app/src/music/theory/chords.js';
import { DIAGRAM_INSTRUMENTS, shapesFor } from '../../chart-book-app/src/music/theory/shapes.js';
import { UsageError } from './options.js';

function shapesOf(symbol) {
  const chord = readChord(symbol.replaceAll('*', ''));
  if (!chord) throw new UsageError(`"${symbol}" is not a chord.`);
  return Object.fromEntries(
    DIAGRAM_INSTRUMENTS.map((instrument) => [instrument, shapesFor(chord, instrument)])
  );
}

export function run(symbols) {
  console.log(
    JSON.stringify(Object.fromEntries(symbols.map((symbol) => [symbol, shapesOf(symbol)])))
  );
}
