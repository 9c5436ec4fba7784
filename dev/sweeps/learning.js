// Usage: node dev/sweeps/learning.js FOLDER [TITLE...]
// Checks the shapes and scales of every chord in a folder of charts. With titles, it prints the
// first choice of scale for each chord of those songs instead, to be read by a musician.
import { writtenChanges } from '../../chart-book-app/src/music/chart/chordChanges.js';
import { scalesFor } from '../../chart-book-app/src/music/theory/scales.js';
import { DIAGRAM_INSTRUMENTS } from '../../chart-book-app/src/music/theory/shapes.js';
import { scaleFaults, shapeFaults } from '../../chart-book-app/test/fakes/learningFaults.js';
import { realSongs } from './realSongs.js';

function printScales(song) {
  const choices = writtenChanges(song).map(
    (change) => `${change.symbol} ${scalesFor(change.chord, change)[0].name}`
  );
  console.log(`${song.title} (${song.key}): ${choices.join(' | ')}\n`);
}

function sweep(songs) {
  const changes = songs.flatMap(writtenChanges);
  const chords = [...new Map(changes.map(({ symbol, chord }) => [symbol, chord])).values()];
  const faults = [
    ...chords.flatMap((chord) => DIAGRAM_INSTRUMENTS.flatMap((name) => shapeFaults(chord, name))),
    ...changes.flatMap((change) => scaleFaults(change.chord, change)),
  ];
  for (const fault of new Set(faults)) console.log(fault);
  console.log(
    `${songs.length} songs, ${changes.length} changes, ${chords.length} different chords, ${faults.length} faults`
  );
  process.exitCode = faults.length ? 1 : 0;
}

const [folder, ...titles] = process.argv.slice(2);
const songs = realSongs(folder);
if (titles.length) {
  titles.flatMap((title) => songs.find((song) => song.title === title) ?? []).forEach(printScales);
} else sweep(songs);
