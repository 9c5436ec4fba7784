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

const pitchesByScaleName = new Map();
const scalesById = new Map();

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

const listIntervals = (name) => SCALE_INTERVALS[name].split(' ');

/** The pitches of a scale above its root, as `semitones` and as the tone set `tones`. */
function getScalePitches(name) {
  if (!pitchesByScaleName.has(name)) {
    const semitones = listIntervals(name).map(Interval.semitones);
    pitchesByScaleName.set(name, { semitones, tones: toneSet(semitones) });
  }
  return pitchesByScaleName.get(name);
}

/** @returns {Scale} */
function getScale(root, name) {
  const id = root + name;
  if (!scalesById.has(id)) {
    const notes = spellScale(root, listIntervals(name));
    scalesById.set(id, { name, notes, semitones: getScalePitches(name).semitones });
  }
  return scalesById.get(id);
}

function rankScaleNames(chord, context) {
  const { root, quality, bass = root } = chord;
  const hasTones = (tones) => (name) => holdsAll(getScalePitches(name).tones, tones);
  const hasDefiningTones = hasTones(toneSet(definingSemitones(quality)));

  const preferred = context?.key ? getPreferredScales(chord, context) : [];
  const usual = [...preferred, ...FAMILY_SCALES[familyOf(chord)]].filter(hasDefiningTones);
  const ranked = usual.length ? usual : Object.keys(SCALE_INTERVALS).filter(hasDefiningTones);

  const written = toneSet(describeQuality(quality).semitones);
  const withBass = written | toneSet([pitchClass(bass) - pitchClass(root)]);
  const best = ranked.find(hasTones(withBass)) ?? ranked.find(hasTones(written)) ?? ranked[0];
  return [...new Set([best, ...ranked])].slice(0, MOST_SUGGESTIONS);
}

/**
 * What to play over a chord. Every scale has the chord's defining notes, and the first has all of
 * its notes wherever some scale does.
 * @param {import('./scales/preferredScales.js').HarmonicContext} [context] Without it, the order is the
 *   usual one for the quality.
 * @returns {Scale[]} At least one, best first.
 */
export const scalesFor = (chord, context) =>
  rankScaleNames(chord, context).map((name) => getScale(chord.root, name));

/** The `semitones` of the first scale of `scalesFor`, without the cost of spelling any notes. */
export const getBestScaleSemitones = (chord, context) =>
  getScalePitches(rankScaleNames(chord, context)[0]).semitones;
