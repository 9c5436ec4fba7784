import { Interval, Note } from 'tonal';
import { definingSemitones, holdsAll, toneSet } from './chordTones.js';
import { pitchClass } from './pitches.js';
import { describeQuality } from './qualities.js';
import { FAMILY_SCALES, SCALE_INTERVALS } from './scales/catalogue.js';
import { getPreferredScales } from './scales/preferredScales.js';
import { familyOf } from './scales/harmony.js';

/**
 * @typedef {object} Scale
 * @property {string} name A key of SCALE_INTERVALS.
 * @property {string[]} notes From the root up.
 * @property {number[]} semitones Above the root.
 */

const MOST_SUGGESTIONS = 6;

const built = new Map();

/**
 * Double accidentals are always simplified. Cb, Fb, E# and B# are simplified above the root of a
 * scale that repeats a letter anyway, such as the blues scale.
 */
function spellScale(root, intervals) {
  const notes = intervals.map((interval) => Note.transpose(root, interval));
  const repeatsLetter = new Set(notes.map((note) => note[0])).size < notes.length;
  return notes.map((note) =>
    note.length > 2 || (repeatsLetter && note !== root) ? Note.simplify(note) : note
  );
}

function scaleOn(root, name) {
  const id = root + name;
  if (!built.has(id)) {
    const intervals = SCALE_INTERVALS[name].split(' ');
    const notes = spellScale(root, intervals);
    const semitones = intervals.map(Interval.semitones);
    built.set(id, { scale: { name, notes, semitones }, tones: toneSet(semitones) });
  }
  return built.get(id);
}

/**
 * What to play over a chord. Every scale has the chord's defining notes, and the first has all of
 * its notes wherever some scale does.
 * @param {import('./scales/preferredScales.js').HarmonicContext} [context] Without it, the order is the
 *   usual one for the quality.
 * @returns {Scale[]} At least one, best first.
 */
export function scalesFor(chord, context) {
  const { root, quality, bass = root } = chord;
  const defining = toneSet(definingSemitones(quality));
  const fitting = (names) =>
    names.map((name) => scaleOn(root, name)).filter(({ tones }) => holdsAll(tones, defining));

  const preferred = context?.key ? getPreferredScales(chord, context) : [];
  const usual = fitting([...new Set([...preferred, ...FAMILY_SCALES[familyOf(chord)]])]);
  const ranked = usual.length ? usual : fitting(Object.keys(SCALE_INTERVALS));

  const written = toneSet(describeQuality(quality).semitones);
  const withBass = written | toneSet([pitchClass(bass) - pitchClass(root)]);
  const firstWith = (wanted) => ranked.find(({ tones }) => holdsAll(tones, wanted));
  const best = firstWith(withBass) ?? firstWith(written) ?? ranked[0];
  return [...new Set([best, ...ranked])].slice(0, MOST_SUGGESTIONS).map(({ scale }) => scale);
}
