import { SHORT_WINDOWS } from './layouts.js';

/** Noise follows the spectrum at this many dB to the dB, so loud bands are also the cleanest. */
const NOISE_SLOPE = 0.6;
const ROUNDING = 0.4054;
const LARGEST_VALUE = 8191;

/** The finest step is near the noise of 16 bits. The standard lets neighbours differ by 60. */
const FINEST_SCALE = 122;
const COARSEST_SCALE = FINEST_SCALE + 60;
const UNIT_SCALE = 100;

const gainOf = (scale) => 2 ** ((-3 / 16) * (scale - UNIT_SCALE));

/** A step of 2^(scale / 4) leaves a line x with a noise power of 4/27 × step^1.5 × √|x|. */
const scaleFor = (noise, root) => UNIT_SCALE + (8 / 3) * (noise + Math.log2(27 / 4) - root);

/** Quantises a channel. Each unit of `coarseness` doubles the power of the noise. */
export function quantise(channel, { edges, groups }, coarseness) {
  const { companded, signs, quantised, levels, roots, peaks, scales, largest } = channel;
  // The same sound gives a short window's lines an eighth of the power.
  const shortfall = groups ? (1 - NOISE_SLOPE) * Math.log2(SHORT_WINDOWS) : 0;
  for (let band = 0; band < edges.length - 1; band++) {
    const noise = NOISE_SLOPE * levels[band] + coarseness - shortfall;
    let scale = Math.max(FINEST_SCALE, Math.round(scaleFor(noise, roots[band])));
    let gain = scale > COARSEST_SCALE ? 0 : gainOf(scale);
    while (peaks[band] * gain > LARGEST_VALUE) gain = gainOf(++scale);
    scales[band] = scale;
    largest[band] = peaks[band] * gain + ROUNDING;
    for (let line = edges[band], end = edges[band + 1]; line < end; line++) {
      quantised[line] = signs[line] * ((companded[line] * gain + ROUNDING) | 0);
    }
  }
}
