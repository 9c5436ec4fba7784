// Lays out every song in a directory of playlists and reports overlapping or clipped marks.
//   node dev/sweeps/chartLayout.js DIRECTORY
import { layOutChart } from '../../chart-book-app/src/music/chart/layout/chartLayout.js';
import { createTranslator } from '../../chart-book-app/src/utils/translator.js';
import { LAYOUT_OPTIONS, findLayoutErrors } from '../../chart-book-app/test/fakes/layoutChecks.js';
import { realSongs } from './realSongs.js';

const STANDARD_MEASURE_COUNT = 32;

const { t } = createTranslator();
const songs = realSongs(process.argv[2]);
let errorCount = 0;

function formatFitCount(results) {
  return `${results.filter((result) => result.fits).length} of ${results.length}`;
}

for (const [name, options] of Object.entries(LAYOUT_OPTIONS)) {
  const results = [];
  for (const song of songs) {
    const layout = layOutChart(song, { ...options, t });
    for (const error of findLayoutErrors(layout, options.width)) {
      console.log(`${name}: ${song.title}, ${error}`);
      errorCount++;
    }
    results.push({ measureCount: song.measures.length, fits: layout.height <= options.height });
  }
  const shortResults = results.filter((result) => result.measureCount <= STANDARD_MEASURE_COUNT);
  console.log(
    `${name}: ${formatFitCount(results)} songs fit one page, ` +
      `${formatFitCount(shortResults)} with at most ${STANDARD_MEASURE_COUNT} measures`
  );
}
console.log(`${errorCount} layout errors`);
process.exitCode = errorCount ? 1 : 0;
