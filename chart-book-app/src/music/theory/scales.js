import { Interval, Note } from 'tonal';
import { definingSemitones, holdsAll, toneSet } from './chordTones.js';
import { pitchClass } from './pitches.js';
import { describeQuality } from './qualities.js';
import { FAMILY_SCALES, SCALE_INTERVALS } from './scales/catalogue.js';
import { favouriteScales } from './scales/favourites.js';
import { familyOf } from './scales/harmony.js';

/**
 * @typedef {object} Scale
 * @property {string} name A key of SCALE_INTERVALS.
 * @property {string[]} notes From the root up.
 * @property {number[]} semitones Above the root.
 */

const MOST_SUGGESTIONS = 6;

const built = new Map();

/** A double sharp or flat is right in theory, and no help to someone who is playing. */
const readable = (note) => (note.length > 2 ? Note.simplify(note) : note);

function scaleOn(root, name) {
  const id = root + name;
  if (!built.has(id)) {
    const intervals = SCALE_INTERVALS[name].split(' ');
    const notes = intervals.map((interval) => readable(Note.transpose(root, interval)));
    const semitones = intervals.map(Interval.semitones);
    built.set(id, { scale: { name, notes, semitones }, tones: toneSet(semitones) });
  }
  return built.get(id);
}

/**
 * What to play over a chord. Every scale has the chord's defining notes, and the first has all of
 * its notes wherever some scale does.
 * @param {{key?: string, next?: object}} [place] The key of the moment, and the next chord that
 *   differs. Without a key, the order is the usual one for the quality.
 * @returns {Scale[]} At least one, best first.
 */
export function scalesFor(chord, { key, next } = {}) {
  const { root, quality, bass = root } = chord;
  const defining = toneSet(definingSemitones(quality));
  const fitting = (names) =>
    names.map((name) => scaleOn(root, name)).filter(({ tones }) => holdsAll(tones, defining));

  const favourites = key ? favouriteScales(chord, key, next?.root ? next : undefined) : [];
  const usual = fitting([...new Set([...favourites, ...FAMILY_SCALES[familyOf(chord)]])]);
  const ranked = usual.length ? usual : fitting(Object.keys(SCALE_INTERVALS));

  const written = toneSet(describeQuality(quality).semitones);
  const withBass = written | toneSet([pitchClass(bass) - pitchClass(root)]);
  const firstWith = (wanted) => ranked.find(({ tones }) => holdsAll(tones, wanted));
  const best = firstWith(withBass) ?? firstWith(written) ?? ranked[0];
  return [...new Set([best, ...ranked])].slice(0, MOST_SUGGESTIONS).map(({ scale }) => scale);
}
