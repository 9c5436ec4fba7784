import { MOST_BANDS, PACKET_FRAMES } from './layouts.js';

/** The working memory for the middle or the side channel, used again for every packet. */
export const createChannel = () => ({
  /** The two packets' worth being coded, and one more to look ahead in. */
  samples: new Int32Array(3 * PACKET_FRAMES),

  // By line:
  spectrum: new Float64Array(PACKET_FRAMES),
  /** Magnitudes to the power of 3/4, as the quantiser takes them. */
  companded: new Float64Array(PACKET_FRAMES),
  signs: new Int8Array(PACKET_FRAMES),
  quantised: new Int16Array(PACKET_FRAMES),
  indexes: new Uint16Array(PACKET_FRAMES),

  // By band, the first two as logarithms to base 2:
  /** The mean power of a line, or of the neighbours that mask it. */
  levels: new Float64Array(MOST_BANDS),
  /** The mean root of a line's magnitude, with which the quantiser's noise grows. */
  roots: new Float64Array(MOST_BANDS),
  peaks: new Float64Array(MOST_BANDS),
  scales: new Uint8Array(MOST_BANDS),
  largest: new Uint16Array(MOST_BANDS),
  books: new Uint8Array(MOST_BANDS),
});
