import { definingSemitones, toneSet, tonesByImportance } from '../chordTones.js';
import { mod12, pitchClass } from '../pitches.js';
import { knownCandidates, searchedCandidates } from './candidates.js';
import { handEffort, placeEffort } from './effort.js';
import { MUTED, TUNINGS, frettedPitches, pressedRange } from './neck.js';

const MOST_VARIATIONS = 6;
const ENOUGH_KNOWN = 4;
const BODY_FRET = 12;

// In units of effort: a shape that players know beats a stranger one that is a little easier.
// The guitar's familiar shapes are its grips; the ukulele's are those that chords-db lists first.
const FAMILIARITY_BONUSES = {
  guitar: { openGrip: 6, listedFirst: 1.75, listed: 1.5, searched: 0 },
  ukulele: { listedFirst: 3.5, listed: 1.5, searched: 0 },
  mandolin: { searched: 0 },
};
const GRIP_EFFORT_PER_FRET = 0.25;
const LEFT_OUT_TONE_EFFORT = 0.5;
const ROOTLESS_EFFORT = 2;

function targetOf(chord, instrument, tones, neededCount) {
  const [allowed, needed] = [tones, tones.slice(0, neededCount)].map((some) => toneSet(some));
  const bass = toneSet([pitchClass(chord.bass ?? chord.root)]);
  // Only the guitar has bass strings. On the others, any note may come first.
  return { allowed, needed, first: instrument === 'guitar' && needed & bass ? bass : allowed };
}

function rateCandidate({ shape, source }, chord, instrument, toneCount) {
  const tuning = TUNINGS[instrument];
  const sounded = new Set(frettedPitches(shape.frets, tuning).map(mod12));
  const hasRoot = sounded.has(pitchClass(chord.root));
  // A movable grip is learnt once for all keys, so only its place on the neck counts.
  const toHold =
    source === 'movableGrip'
      ? GRIP_EFFORT_PER_FRET * (pressedRange(shape.frets).lowest - 2)
      : placeEffort(shape.frets, tuning) +
        handEffort(shape) -
        FAMILIARITY_BONUSES[instrument][source];
  const leftOut = LEFT_OUT_TONE_EFFORT * (toneCount - sounded.size);
  return { shape, hasRoot, effort: toHold + leftOut + (hasRoot ? 0 : ROOTLESS_EFFORT) };
}

const bassStringOf = ({ frets }) => frets.findIndex((fret) => fret !== MUTED);

/** Leaving out upper strings does not make a shape a variation. */
const isMuchLike = (one, other) =>
  bassStringOf(one) === bassStringOf(other) &&
  one.frets.every((fret, string) => fret === MUTED || [fret, MUTED].includes(other.frets[string]));

/** The easiest few. A rootless shape leads only if none with the root fits on the neck. */
function variationsAmong(rated) {
  const byEffort = [...rated].sort((a, b) => a.effort - b.effort);
  const leader = byEffort.find(
    ({ shape, hasRoot }) => hasRoot && pressedRange(shape.frets).highest <= BODY_FRET
  );
  const shapes = leader ? [leader.shape] : [];
  for (const { shape } of byEffort) {
    if (shapes.length === MOST_VARIATIONS) break;
    if (!shapes.some((other) => isMuchLike(shape, other))) shapes.push(shape);
  }
  return shapes;
}

export function frettedShapes(chord, instrument) {
  const tuning = TUNINGS[instrument];
  const { tones, neededCount } = tonesByImportance(chord);
  const rated = [];
  const add = (candidates) =>
    rated.push(
      ...candidates.map((candidate) => rateCandidate(candidate, chord, instrument, tones.length))
    );

  // One more tone is given up while nothing can be held, and once if strings are too few anyway.
  const most = Math.min(neededCount, tuning.length);
  const isCrowded = tones.length > tuning.length && most > definingSemitones(chord.quality).length;
  for (let count = most; !rated.length || (isCrowded && count === most - 1); count--) {
    const target = targetOf(chord, instrument, tones, count);
    // A slash bass that no finger is left for is the bass player's.
    if (chord.bass && !rated.length && tones.indexOf(pitchClass(chord.bass)) >= count) {
      return frettedShapes({ root: chord.root, quality: chord.quality }, instrument);
    }
    add(knownCandidates(chord, instrument, target));
    // Four strings are searched in no time.
    if (instrument !== 'guitar' || variationsAmong(rated).length < ENOUGH_KNOWN) {
      add(searchedCandidates(instrument, target));
    }
  }
  return variationsAmong(rated);
}
