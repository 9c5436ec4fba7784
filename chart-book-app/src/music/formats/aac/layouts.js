/** The samples of each channel that one packet adds, and the lines of its spectrum. */
export const PACKET_FRAMES = 1024;
export const SHORT_LINES = 128;
export const SHORT_WINDOWS = PACKET_FRAMES / SHORT_LINES;

/** The standard's window sequences. */
export const SEQUENCES = { long: 0, start: 1, short: 2, stop: 3 };

// The band edges of ISO/IEC 14496-3 for 44.1 kHz, as far as 19.3 kHz.
const LONG_EDGES = [
  0, 4, 8, 12, 16, 20, 24, 28, 32, 36, 40, 48, 56, 64, 72, 80, 88, 96, 108, 120, 132, 144, 160, 176,
  196, 216, 240, 264, 292, 320, 352, 384, 416, 448, 480, 512, 544, 576, 608, 640, 672, 704, 736,
  768, 800, 832, 864, 896,
];
export const SHORT_EDGES = [0, 4, 8, 12, 16, 20, 28, 36, 44, 56, 68, 80, 96, 112];

export const MOST_BANDS = SHORT_WINDOWS * SHORT_EDGES.length;

/**
 * @typedef {object} Layout How the lines of a packet fall into bands.
 * @property {number[]} edges Where each band starts, group after group, and where the last ends.
 * @property {number} bandsInGroup
 * @property {number[]} [groups] How many short windows share each set of bands.
 * @property {number[]} [lineOrder] For each line as it is sent, its place among the short windows.
 */

/** @type {Layout} */
export const LONG_LAYOUT = { edges: LONG_EDGES, bandsInGroup: LONG_EDGES.length - 1 };

/** The window with the attack gets a group to itself, so that its noise stays under it. */
export function shortLayout(attack) {
  const groups = [attack, 1, SHORT_WINDOWS - 1 - attack].filter(Boolean);
  const edges = [0];
  const lineOrder = [];
  let first = 0;
  for (const size of groups) {
    for (let band = 1; band < SHORT_EDGES.length; band++) {
      for (let member = first; member < first + size; member++) {
        for (let line = SHORT_EDGES[band - 1]; line < SHORT_EDGES[band]; line++) {
          lineOrder.push(member * SHORT_LINES + line);
        }
      }
      edges.push(lineOrder.length);
    }
    first += size;
  }
  return { edges, bandsInGroup: SHORT_EDGES.length - 1, groups, lineOrder };
}
