import { isMinorKey } from '../keys.js';
import { familyOf, hasInterval, isDiatonic, modeInKey, rootMove, stepInKey } from './harmony.js';

// Steps above the tonic and moves of the root, in semitones.
const [I, II, III, IV, V, VI, VII] = [0, 2, 4, 5, 7, 9, 11];
const [UP_A_SEMITONE, UP_A_TONE, DOWN_A_FIFTH, DOWN_A_SEMITONE] = [1, 2, 5, 11];

const TOWARD_MINOR = ['phrygianDominant', 'altered', 'halfWhole', 'mixolydianFlat6'];
const TOWARD_MAJOR = ['mixolydian'];
const BLUES_TONIC = ['mixolydian', 'lydianDominant', 'dominantBlues'];
const SUBSTITUTE = ['lydianDominant'];

const pointsAtMinor = ({ key, step }) =>
  (isMinorKey(key) ? [II, V] : [III, VI, VII]).includes(step);

const landsOnMinor = ({ move, nextFamily }) =>
  move === DOWN_A_FIFTH && ['minor', 'halfDiminished'].includes(nextFamily);

function forPlainDominant(place) {
  const { key, step, move, nextFamily } = place;
  if (landsOnMinor(place)) return TOWARD_MINOR;
  if (step === I) return BLUES_TONIC;
  if (move === DOWN_A_FIFTH) return isMinorKey(key) && step === II ? TOWARD_MINOR : TOWARD_MAJOR;
  const isBackDoor = move === UP_A_TONE && nextFamily === 'major';
  if (move === DOWN_A_SEMITONE || isBackDoor) return SUBSTITUTE;
  if (pointsAtMinor(place)) return TOWARD_MINOR;
  // IV7 is a blues chord unless it leans on a major tonic, whose seventh it then keeps.
  if (step === IV) return nextFamily === 'major' ? SUBSTITUTE : TOWARD_MAJOR;
  return step === II || place.isInKey ? TOWARD_MAJOR : SUBSTITUTE;
}

function forDominant(place) {
  const scales = forPlainDominant(place);
  if (hasInterval(place.chord, '5A')) {
    return scales === TOWARD_MINOR ? ['altered', 'wholeTone'] : ['wholeTone', 'altered'];
  }
  return hasInterval(place.chord, '13m') ? [...scales, 'mixolydianFlat6'] : scales;
}

function forMajor(place) {
  if (place.isInKey) return [place.mode];
  if (place.step === I) return [];
  // A triad from outside the key does the work of a dominant, or else is borrowed.
  if (landsOnMinor(place)) return ['phrygianDominant', 'lydian'];
  if (place.move === DOWN_A_FIFTH && place.mode) return ['mixolydian', 'lydian'];
  if (pointsAtMinor(place)) return ['phrygianDominant', 'lydian'];
  return place.mode ? ['mixolydian', 'lydian'] : ['lydian'];
}

/** A minor tonic keeps to the key signature unless the harmony is modal. */
function forMinorTonic({ chord, next, move, nextFamily }) {
  if (hasInterval(chord, '6M')) return ['melodicMinor'];
  const isVamp = !next || (move === UP_A_SEMITONE && nextFamily === 'minor');
  const isModal = hasInterval(chord, '7m') && (isVamp || hasInterval(chord, '9M'));
  const meetsMajorFour = move === DOWN_A_FIFTH && nextFamily === 'major';
  return isModal || meetsMajorFour ? ['dorian'] : ['aeolian'];
}

function forMinor(place) {
  const { key, step, move, nextFamily } = place;
  // iii to VI7 looks like a ii-V, but is heard in the key.
  const isTwoOfFive = move === DOWN_A_FIFTH && nextFamily === 'dominant' && step !== III;
  if (isTwoOfFive) return ['dorian'];
  if (step === I && isMinorKey(key)) return forMinorTonic(place);
  if (place.isInKey) return [place.mode];
  return hasInterval(place.chord, '6M') ? ['melodicMinor'] : [];
}

function forSuspended({ chord, isInKey, mode }) {
  const inKey = isInKey ? [mode] : [];
  return hasInterval(chord, '7m') ? ['mixolydian', ...inKey] : inKey;
}

const forOthers = ({ isInKey, mode }) => (isInKey ? [mode] : []);

const RULES = { dominant: forDominant, major: forMajor, minor: forMinor, suspended: forSuspended };

/** The names of the scales that a chord's place in the tune calls for, best first. */
export function favouriteScales(chord, key, next) {
  const rule = RULES[familyOf(chord)] ?? forOthers;
  return rule({
    chord,
    key,
    next,
    step: stepInKey(chord, key),
    mode: modeInKey(chord, key),
    isInKey: isDiatonic(chord, key),
    move: next && rootMove(chord, next),
    nextFamily: next && familyOf(next),
  });
}
