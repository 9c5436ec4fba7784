import { mod12, pitchClass } from './pitches.js';
import { describeQuality } from './qualities.js';

// A tone set is a number with one bit for each pitch class, which keeps searches quick.

export const toneSet = (pitches, root = 0) =>
  pitches.reduce((tones, pitch) => tones | (1 << mod12(root + pitch)), 0);

export const holdsAll = (tones, wanted) => (tones & wanted) === wanted;

/** False if `quality` is free text whose notes can only be guessed. */
export const hasKnownTones = ({ quality }) => describeQuality(quality).isExact;

const degreeNumber = (interval) => parseInt(interval, 10);

/** The ninth of an 11 or a 13, and the eleventh of a 13, come with the chord unnamed. */
function isImplied(interval, intervals) {
  const top = intervals.at(-1);
  // Some thirteenths are listed as a sixth beside the seventh.
  const reachesHigher = ['11P', '13M'].includes(top) || intervals.join().includes('6M,7m');
  return reachesHigher && (interval === '9M' || (interval === '11P' && interval !== top));
}

/**
 * The semitones above the root that tell a quality from the others: its third and seventh first,
 * then whatever else its symbol names. A plain fifth defines only the power chord.
 */
export function definingSemitones(quality) {
  const { intervals, semitones } = describeQuality(quality);
  const isSpare = (interval) =>
    (interval === '5P' && intervals.length > 2) || isImplied(interval, intervals);
  const named = intervals.slice(1).filter((interval) => !isSpare(interval));
  const isGuideTone = (interval) => [3, 4, 7].includes(degreeNumber(interval));
  const colours = named.filter((interval) => !isGuideTone(interval)).reverse();
  return [...named.filter(isGuideTone), ...colours].map(
    (interval) => semitones[intervals.indexOf(interval)]
  );
}

/**
 * A chord's pitch classes, from the last that a player would give up to the first. The leading
 * `neededCount` of them go only for want of strings or fingers.
 */
export function tonesByImportance({ root, quality, bass = root }) {
  const { semitones } = describeQuality(quality);
  const aboveRoot = (steps) => steps.map((step) => mod12(pitchClass(root) + step));
  const needed = new Set([
    ...aboveRoot(definingSemitones(quality)),
    pitchClass(bass),
    ...aboveRoot(semitones.length > 3 ? [0] : semitones),
  ]);
  const tones = [...new Set([...needed, ...aboveRoot(semitones).reverse()])];
  return { tones, neededCount: needed.size };
}
