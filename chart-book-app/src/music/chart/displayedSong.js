import { transposeSong } from './song.js';

/**
 * Returns `song` as it is drawn in `displayKey`. With `isNumbered` it stays in its written key,
 * because an enharmonic respelling would change a degree.
 */
export const transposeForDisplay = (song, displayKey, isNumbered) =>
  isNumbered ? song : transposeSong(song, displayKey);
