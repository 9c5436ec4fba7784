import { Midi } from 'tonal';
import { equalise, highPass, highShelf } from './filters.js';
import { RATE, dot, framesIn } from './signal.js';

/** The ear's weighting in ITU-R BS.1770. */
export const K_WEIGHTING = [highShelf(1500, 4), highPass(38, 0.5)];

/** The contribution of partials 1 to 4 to the perceived pitch, at equal power. */
const PARTIAL_WEIGHTS = [1, 2, 1, 0.3];

/** The weighted level of a note's first moments, by which the ear judges it. */
export function attackLevel(samples, seconds) {
  const attack = equalise(samples.subarray(0, framesIn(seconds)), K_WEIGHTING);
  return Math.sqrt(dot(attack, attack) / framesIn(seconds));
}

/**
 * The power of a partial, and the ratio of its frequency to the nominal `partial / period`. The
 * ratio comes from the phase advance between overlapping Hann windows.
 */
function measurePartial(samples, period, partial) {
  const hop = Math.round(3 * period);
  const radiansPerFrame = (2 * Math.PI * partial) / period;
  const kernels = [Math.cos, Math.sin].map((sinusoid) =>
    Float32Array.from(
      { length: 2 * hop },
      (_, i) => sinusoid(-radiansPerFrame * i) * Math.sin((Math.PI * i) / (2 * hop)) ** 2
    )
  );

  let [lastReal, lastImaginary, sumReal, sumImaginary] = [0, 0, 0, 0];
  for (let offset = 0; offset + 2 * hop <= samples.length; offset += hop) {
    const [real, imaginary] = kernels.map((kernel) => dot(kernel, samples.subarray(offset)));
    sumReal += real * lastReal + imaginary * lastImaginary;
    sumImaginary += imaginary * lastReal - real * lastImaginary;
    [lastReal, lastImaginary] = [real, imaginary];
  }
  const nominalAdvance = radiansPerFrame * hop;
  const phaseError = Math.atan2(sumImaginary, sumReal) - nominalAdvance;
  const wrappedError = Math.atan2(Math.sin(phaseError), Math.cos(phaseError));
  return { power: Math.hypot(sumReal, sumImaginary), ratio: 1 + wrappedError / nominalAdvance };
}

/** The measured pitch of a note, as a fractional MIDI number close to `key`. */
export function measurePitch(samples, key) {
  const period = RATE / Midi.midiToFreq(key);
  const sustain = samples.subarray(framesIn(0.05), framesIn(0.8));
  let weightedRatio = 0;
  let totalWeight = 0;
  PARTIAL_WEIGHTS.forEach((weight, index) => {
    const { power, ratio } = measurePartial(sustain, period, index + 1);
    weightedRatio += weight * power * ratio;
    totalWeight += weight * power;
  });
  return key + 12 * Math.log2(weightedRatio / totalWeight);
}
