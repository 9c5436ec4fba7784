// Levels are powers as logarithms to base 2, so one unit is 3 dB.
const UPWARD_FALL = 4;
const DOWNWARD_FALL = 7;
const MIDDLE_OVER_SIDE = 3;

function measureBands({ spectrum, companded, signs, levels, roots, peaks }, { edges }) {
  const { sqrt } = Math;
  for (let band = 0; band < edges.length - 1; band++) {
    const end = edges[band + 1];
    let power = 0;
    let rootSum = 0;
    let peak = 0;
    for (let line = edges[band]; line < end; line++) {
      const value = spectrum[line];
      const sign = 1 - 2 * (value < 0);
      const root = sqrt(sign * value);
      const size = root * sqrt(root);
      signs[line] = sign;
      companded[line] = size;
      power += value * value;
      rootSum += root;
      if (size > peak) peak = size;
    }
    const width = end - edges[band];
    levels[band] = Math.log2(1 + power / width);
    roots[band] = Math.log2(1 + rootSum / width);
    peaks[band] = peak;
  }
}

function spread({ levels }, { edges, bandsInGroup }) {
  for (let first = 0; first < edges.length - 1; first += bandsInGroup) {
    const last = first + bandsInGroup - 1;
    for (let band = first + 1; band <= last; band++) {
      levels[band] = Math.max(levels[band], levels[band - 1] - UPWARD_FALL);
    }
    for (let band = last - 1; band >= first; band--) {
      levels[band] = Math.max(levels[band], levels[band + 1] - DOWNWARD_FALL);
    }
  }
}

/** Finds how much sound there is in and around each band to hide its noise behind. */
export function measureMasking([middle, side], layout) {
  for (const channel of [middle, side]) {
    measureBands(channel, layout);
    spread(channel, layout);
  }
  for (let band = 0; band < layout.edges.length - 1; band++) {
    side.levels[band] = Math.max(side.levels[band], middle.levels[band] - MIDDLE_OVER_SIDE);
  }
}
