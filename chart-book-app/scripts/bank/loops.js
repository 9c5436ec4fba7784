import { dot, framesIn } from './signal.js';

/** Longer than a cycle of the lowest note, so that some length in reach is in phase. */
const SEARCH_SECONDS = 0.035;
const MATCH_SECONDS = 0.08;
/** However evenly a struck note was recorded, it goes on fading by this much a second. */
const SLOWEST_DECAY = 0.8;

const likeness = (a, b) => dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));

function bestLength(samples, centre, shortest, rate) {
  const reach = framesIn(MATCH_SECONDS / 2, rate);
  const around = (frame) => samples.subarray(frame - reach, frame + reach);
  const scores = Array.from({ length: framesIn(SEARCH_SECONDS, rate) }, (_, extra) =>
    likeness(around(centre), around(centre - shortest - extra))
  );
  return shortest + scores.indexOf(Math.max(...scores));
}

/**
 * Blends the end of `samples` into what came about `seconds` earlier, so that this last stretch can
 * repeat without a seam: for ever if the sound `isHeld`, or else quieter each time.
 */
export function closeLoop(samples, { seconds, isHeld, rate }) {
  const blend = framesIn(seconds / 2, rate);
  const start = samples.length - blend;
  const loopFrames = bestLength(samples, start + (blend >> 1), framesIn(seconds, rate), rate);
  const ending = samples.subarray(start);
  const earlier = samples.subarray(start - loopFrames, samples.length - loopFrames);

  const decay = Math.sqrt(dot(ending, ending) / dot(earlier, earlier));
  const loopGain = isHeld ? 1 : Math.min(decay, SLOWEST_DECAY ** seconds);
  const shared = Math.max(0, likeness(ending, earlier));
  for (let i = 0; i < blend; i++) {
    const rising = Math.sin((Math.PI / 2) * (i / blend)) ** 2;
    const falling = 1 - rising;
    // The less alike the two are, the more a plain crossfade would dip.
    const level = Math.sqrt(rising ** 2 + falling ** 2 + 2 * shared * rising * falling);
    ending[i] = (falling * ending[i] + rising * loopGain * earlier[i]) / level;
  }
  return { loopFrames, loopGain };
}
