import { isMinorKey } from '../keys.js';
import { familyOf, hasInterval, isDiatonic, modeInKey, rootMove, stepInKey } from './harmony.js';

/**
 * @typedef {object} HarmonicContext Neighbouring chords are the nearest ones on another root.
 * @property {string} key The local key.
 * @property {object} [previous]
 * @property {object} [next]
 * @property {object} [afterNext]
 * @property {boolean} [hasDorianTonic] Whether the song sustains its tonic or writes it with a sixth.
 */

// Steps above the tonic and moves of the root, in semitones.
const [I, II, III, IV, V, VI, FLAT_VII, VII] = [0, 2, 4, 5, 7, 9, 10, 11];
const [UP_A_SEMITONE, UP_A_TONE, DOWN_A_FIFTH, DOWN_A_SEMITONE] = [1, 2, 5, 11];

const TOWARD_MINOR = ['phrygianDominant', 'altered', 'halfWhole', 'mixolydianFlat6'];
const TOWARD_MAJOR = ['mixolydian'];
const BLUES_TONIC = ['mixolydian', 'lydianDominant', 'dominantBlues'];
const SUBSTITUTE = ['lydianDominant'];

const impliesMinorTarget = ({ key, step }) =>
  (isMinorKey(key) ? [II, V] : [III, VI, VII]).includes(step);

const resolvesToMinor = (chord, target) =>
  Boolean(target) &&
  rootMove(chord, target) === DOWN_A_FIFTH &&
  ['minor', 'halfDiminished'].includes(familyOf(target));

const followsDominant = ({ chord, previous }, move) =>
  Boolean(previous) && familyOf(previous) === 'dominant' && rootMove(previous, chord) === move;

function rankForPlainDominant(analysis) {
  const { chord, next, afterNext, key, step, move, nextFamily, isInKey } = analysis;
  if (resolvesToMinor(chord, next)) return TOWARD_MINOR;
  if (step === I) return BLUES_TONIC;
  if (move === DOWN_A_FIFTH) {
    // II7-V7 in a minor key and III7-VI7-ii in a major key both end on a minor chord.
    const endsOnMinor = isMinorKey(key)
      ? step === II
      : step === III && resolvesToMinor(next, afterNext);
    return endsOnMinor ? TOWARD_MINOR : TOWARD_MAJOR;
  }
  const isBackDoor = move === UP_A_TONE && nextFamily === 'major';
  if (move === DOWN_A_SEMITONE || isBackDoor) return SUBSTITUTE;
  if (impliesMinorTarget(analysis)) return TOWARD_MINOR;
  // IV7 is a blues chord unless a major tonic follows, whose seventh it then keeps.
  if (step === IV) return nextFamily === 'major' ? SUBSTITUTE : TOWARD_MAJOR;
  return step === II || isInKey ? TOWARD_MAJOR : SUBSTITUTE;
}

function rankForDominant(analysis) {
  const scales = rankForPlainDominant(analysis);
  if (hasInterval(analysis.chord, '5A')) {
    return scales === TOWARD_MINOR ? ['altered', 'wholeTone'] : ['wholeTone', 'altered'];
  }
  return hasInterval(analysis.chord, '13m') ? [...scales, 'mixolydianFlat6'] : scales;
}

const isNextToFlatSeven = ({ previous, next, key }) =>
  [previous, next].some(
    (chord) => chord && familyOf(chord) === 'major' && stepInKey(chord, key) === FLAT_VII
  );

function rankForMajor(analysis) {
  const { chord, next, step, move, mode, isInKey } = analysis;
  // In I-bVII-IV the seventh of the key stays flat over all three chords.
  if (isInKey && step === I && isNextToFlatSeven(analysis)) return ['mixolydian', mode];
  if (isInKey && step === IV && isNextToFlatSeven(analysis)) return ['ionian', mode];
  if (isInKey) return [mode];
  const isBackDoorTarget = hasInterval(chord, '7M') && followsDominant(analysis, UP_A_TONE);
  if (step === I || isBackDoorTarget) return ['ionian'];
  // A triad from outside the key functions as a dominant, or else is borrowed.
  if (resolvesToMinor(chord, next)) return ['phrygianDominant', 'lydian'];
  if (move === DOWN_A_FIFTH && mode) return ['mixolydian', 'lydian'];
  if (impliesMinorTarget(analysis)) return ['phrygianDominant', 'lydian'];
  return mode ? ['mixolydian', 'lydian'] : ['lydian'];
}

/** A minor tonic follows the key signature unless the harmony is modal. */
function rankForMinorTonic({ chord, next, move, nextFamily, hasDorianTonic }) {
  if (hasInterval(chord, '6M')) return ['melodicMinor'];
  const isVamp = !next || (move === UP_A_SEMITONE && nextFamily === 'minor');
  const isModalSeventh =
    hasInterval(chord, '7m') && (hasDorianTonic || isVamp || hasInterval(chord, '9M'));
  const precedesMajorFour = move === DOWN_A_FIFTH && nextFamily === 'major';
  return isModalSeventh || precedesMajorFour ? ['dorian'] : ['aeolian'];
}

function rankForMinor(analysis) {
  const { chord, key, step, move, mode, nextFamily, isInKey } = analysis;
  const precedesDominant = move === DOWN_A_FIFTH && nextFamily === 'dominant';
  // iii to VI7 looks like a ii-V, but is heard in the key.
  if (precedesDominant && step !== III) return ['dorian'];
  if (step === I && isMinorKey(key)) return rankForMinorTonic(analysis);
  const isTonicized = !precedesDominant && followsDominant(analysis, DOWN_A_FIFTH);
  if (hasInterval(chord, '6M') && (isTonicized || !isInKey)) return ['melodicMinor'];
  if (!isInKey) return [];
  // The dominant of iii has just sounded its natural ninth, which Phrygian would contradict.
  return mode === 'phrygian' && isTonicized ? ['aeolian', mode] : [mode];
}

const rankByKey = ({ isInKey, mode }) => (isInKey ? [mode] : []);

function rankForSuspended(analysis) {
  const scales = rankByKey(analysis);
  return hasInterval(analysis.chord, '7m') ? ['mixolydian', ...scales] : scales;
}

const RULES = {
  dominant: rankForDominant,
  major: rankForMajor,
  minor: rankForMinor,
  suspended: rankForSuspended,
};

/** The names of the scales that suit `chord` in a HarmonicContext, best first. */
export function getPreferredScales(chord, context) {
  const { key, next } = context;
  const rankScales = RULES[familyOf(chord)] ?? rankByKey;
  return rankScales({
    ...context,
    chord,
    step: stepInKey(chord, key),
    mode: modeInKey(chord, key),
    isInKey: isDiatonic(chord, key),
    move: next && rootMove(chord, next),
    nextFamily: next && familyOf(next),
  });
}
