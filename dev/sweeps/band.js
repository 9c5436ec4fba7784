// Checks the band's notes against the chart.
// Usage: node dev/sweeps/band.js [DIRECTORY]
// With a directory, every song in it plays in its own style. Without one, every style plays every
// chord quality in every meter, and on each of its sounds.
import { STYLES } from '../../chart-book-app/src/music/band/styles.js';
import { TIME_SIGNATURES } from '../../chart-book-app/src/music/chart/meter.js';
import { QUALITIES } from '../../chart-book-app/src/music/theory/qualities.js';
import { createQualitySong, findBandFaults } from '../../chart-book-app/test/fakes/bandFaults.js';
import { realSongs } from './realSongs.js';

const CHORDS_PER_BAR = [1, 2, 3, 4];
const MAX_PRINTED_FAULTS = 50;

function* generateStyleCases({ id: styleId, tempo, timeSig: styleTimeSig, allowedSounds }) {
  for (const timeSig of TIME_SIGNATURES) {
    for (const chordCount of CHORDS_PER_BAR) {
      yield [createQualitySong(QUALITIES, chordCount, { styleId, tempo, timeSig }), { repeats: 2 }];
    }
  }
  const song = createQualitySong(QUALITIES, 1, { styleId, tempo, timeSig: styleTimeSig });
  for (const [role, sounds] of Object.entries(allowedSounds)) {
    for (const sound of sounds.slice(1)) {
      yield [song, { repeats: 2, sounds: { [styleId]: { [role]: sound } } }];
    }
  }
}

function* generateCases(directory) {
  if (directory) for (const song of realSongs(directory)) yield [song, { repeats: 1 }];
  else for (const style of STYLES) yield* generateStyleCases(style);
}

let caseCount = 0;
let faultCount = 0;
for (const [song, changes] of generateCases(process.argv[2])) {
  caseCount++;
  for (const fault of findBandFaults(song, { ...changes, seed: caseCount })) {
    faultCount++;
    if (faultCount <= MAX_PRINTED_FAULTS) console.log(`${song.title}, seed ${caseCount}: ${fault}`);
  }
}
console.log(`${caseCount} performances, ${faultCount} faults`);
process.exitCode = faultCount > 0 ? 1 : 0;
