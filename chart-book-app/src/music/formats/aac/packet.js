import { SCALE_CODEBOOK } from './codebooks.js';
import { SILENT_BOOK, chooseBooks, writeBand } from './huffman.js';

const CHANNEL_PAIR = 1;
const END_OF_PACKET = 7;
const SINE_WINDOW = 0;
const ALL_MIDDLE_AND_SIDE = 2;
const BOOK_BITS = 4;
const SAME_SCALE = 60;

const runBitsOf = ({ groups }) => (groups ? 3 : 5);

function writeWindows(put, { sequence, layout: { groups, bandsInGroup } }) {
  put(sequence, 3);
  put(SINE_WINDOW, 1);
  if (groups) {
    put(bandsInGroup, 4);
    // A bit for each window after the first: whether it is in the group of the one before.
    put(
      groups.reduce((bits, size) => (bits << size) | ((1 << (size - 1)) - 1), 0),
      7
    );
  } else {
    put(bandsInGroup, 6);
    put(0, 1); // No prediction.
  }
}

function writeSections(put, books, layout) {
  const runBits = runBitsOf(layout);
  const longestRun = (1 << runBits) - 1;
  for (let band = 0; band < books.length;) {
    let run = 1;
    while ((band + run) % layout.bandsInGroup && books[band + run] === books[band]) run++;
    put(books[band], BOOK_BITS);
    band += run;
    for (; run >= longestRun; run -= longestRun) put(longestRun, runBits);
    put(run, runBits);
  }
}

function writeChannel(put, channel, layout) {
  const { edges } = layout;
  const { scales } = channel;
  chooseBooks(channel, layout, BOOK_BITS + runBitsOf(layout));
  const books = channel.books.subarray(0, edges.length - 1);
  const sounding = [];
  books.forEach((book, band) => book !== SILENT_BOOK && sounding.push(band));

  let scale = sounding.length ? scales[sounding[0]] : 0;
  put(scale, 8);
  writeSections(put, books, layout);
  for (const band of sounding) {
    const step = SAME_SCALE + scales[band] - scale;
    put(SCALE_CODEBOOK.codes[step], SCALE_CODEBOOK.lengths[step]);
    scale = scales[band];
  }
  put(0, 3); // No pulses, noise shaping or gain control.
  for (const band of sounding) writeBand(put, channel, edges[band], edges[band + 1], books[band]);
}

/** The standard's raw data block for two quantised channels. */
export function writePacket({ put, finish }, channels, windows) {
  put(CHANNEL_PAIR, 3);
  put(0, 4); // The first pair.
  put(1, 1); // Both channels have the same windows.
  writeWindows(put, windows);
  put(ALL_MIDDLE_AND_SIDE, 2);
  for (const channel of channels) writeChannel(put, channel, windows.layout);
  put(END_OF_PACKET, 3);
  return finish();
}
