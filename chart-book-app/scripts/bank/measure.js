import { equalise, highPass, highShelf } from './filters.js';
import { RATE, dot, framesIn } from './signal.js';

/** The ear's weighting in ITU-R BS.1770. */
export const K_WEIGHTING = [highShelf(1500, 4), highPass(38, 0.5)];

const PARTIALS = [1, 2, 3, 4];

/** The weighted level of a note's first moments, by which the ear judges it. */
export function attackLevel(samples, seconds) {
  const attack = equalise(samples.subarray(0, framesIn(seconds)), K_WEIGHTING);
  return Math.sqrt(dot(attack, attack) / framesIn(seconds));
}

/** A partial's power, and its frequency over the expected one, from how fast its phase drifts. */
function followPartial(samples, period, partial) {
  const hop = Math.round(3 * period);
  const turn = (2 * Math.PI * partial) / period;
  const probe = (wave) =>
    Float32Array.from(
      { length: 2 * hop },
      (_, i) => wave(-turn * i) * Math.sin((Math.PI * i) / (2 * hop)) ** 2
    );
  const probes = [probe(Math.cos), probe(Math.sin)];

  let [lastReal, lastImaginary, along, across] = [0, 0, 0, 0];
  for (let at = 0; at + 2 * hop <= samples.length; at += hop) {
    const [real, imaginary] = probes.map((wave) => dot(wave, samples.subarray(at)));
    along += real * lastReal + imaginary * lastImaginary;
    across += imaginary * lastReal - real * lastImaginary;
    [lastReal, lastImaginary] = [real, imaginary];
  }
  const surplus = Math.atan2(across, along) - turn * hop;
  const drift = Math.atan2(Math.sin(surplus), Math.cos(surplus));
  return { power: Math.hypot(along, across), ratio: 1 + drift / (turn * hop) };
}

/** The pitch that a note really has, as a fractional MIDI number close to `key`. */
export function truePitch(samples, key) {
  const period = RATE / (440 * 2 ** ((key - 69) / 12));
  const body = samples.subarray(framesIn(0.05), framesIn(1));
  const partials = PARTIALS.map((partial) => followPartial(body, period, partial));
  const total = partials.reduce((sum, { power }) => sum + power, 0);
  const ratio = partials.reduce((sum, partial) => sum + partial.ratio * partial.power, 0) / total;
  return key + 12 * Math.log2(ratio);
}
