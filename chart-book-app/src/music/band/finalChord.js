import { isMinorKey, tonicOf } from '../theory/keys.js';
import { describeQuality } from '../theory/qualities.js';
import { familyOf, rootMove, stepInKey } from '../theory/scales/harmony.js';

/** Semitones up to the tonic from V, bII, bVII, IV and VII, which all resolve to it. */
const CADENCE_INTERVALS = [5, 11, 2, 7, 1];
const DOMINANT_TO_TONIC = 5;

export const hasSameRoot = (chord, other) => Boolean(chord.root) && rootMove(chord, other) === 0;

export const isCadence = (chord, target) => CADENCE_INTERVALS.includes(rootMove(chord, target));

const isStable = (chord) => ['major', 'minor', 'power'].includes(familyOf(chord));

const isFifthAbove = (chord, target) => rootMove(chord, target) === DOMINANT_TO_TONIC;

/** Returns the chart's last spelling of the tonic chord, preferably in the mode of `key`. */
function findTonicChord(songChords, lastChord, key) {
  const tonicChords = songChords.filter((chord) => stepInKey(chord, key) === 0);
  const family = isMinorKey(key) ? 'minor' : 'major';
  const written = tonicChords.findLast((chord) => familyOf(chord) === family) ?? tonicChords.at(-1);
  if (written) return written;
  const triad = { root: tonicOf(key), quality: isMinorKey(key) ? '-' : '' };
  return isFifthAbove(lastChord, triad) ? triad : songChords[0];
}

/** Whether the last of `chords` already sounds final, even if it is not the tonic of `key`. */
function isResolved(chords, closingBars, key) {
  const last = chords.at(-1);
  if (!isStable(last)) return false;
  if (stepInKey(last, key) === 0) return true;
  if (last.bass) return false;

  const isTriad = describeQuality(last.quality).semitones.length <= 3;
  const isOpeningChord = hasSameRoot(last, chords[0]);
  const leadsToTonic = isCadence(last, { root: tonicOf(key) });
  if (leadsToTonic && isTriad && !isOpeningChord) return false;
  const closingChords = closingBars.flat().filter((chord) => chord.root);
  if (closingChords.every((chord) => hasSameRoot(chord, last))) return true;
  if (closingChords.some((chord) => stepInKey(chord, key) === 0)) return false;

  const isMajorSixthOrSeventh = familyOf(last) === 'major' && !isTriad;
  if (isMajorSixthOrSeventh && !leadsToTonic) return true;
  const previous = chords.findLast((chord) => !hasSameRoot(chord, last));
  const isRelativeTonic = stepInKey(last, key) === (isMinorKey(key) ? 3 : 9);
  return (
    isFifthAbove(previous, last) && (isOpeningChord || isRelativeTonic || isMajorSixthOrSeventh)
  );
}

/**
 * Selects the chord to end on: the last one if it is resolved, or else the one that it leads to.
 * @param {object[][]} playedBars The chords of each bar of the last pass.
 * @param {object[][]} songBars The chords of every written measure.
 */
export function findFinalChord(playedBars, songBars, key) {
  const chords = playedBars.flat().filter((chord) => chord.root);
  const last = chords.at(-1);
  if (!last) return { isRest: true };
  const closingBars = playedBars.slice(-2);
  if (isResolved(chords, closingBars, key)) return { root: last.root, quality: last.quality };

  const songChords = songBars.flat().filter((chord) => chord.root);
  const isStableTonic = (chord) => chord.root && stepInKey(chord, key) === 0 && isStable(chord);
  const tonic = closingBars.flat().find(isStableTonic) ?? findTonicChord(songChords, last, key);
  const isNearTonic =
    isCadence(last, tonic) || closingBars.flat().some((chord) => hasSameRoot(chord, tonic));
  const isSecondaryDominant = !isNearTonic && familyOf(last) === 'dominant';
  const resolution = isSecondaryDominant && songChords.find((chord) => isFifthAbove(last, chord));
  const { root, quality } = resolution || tonic;
  return { root, quality };
}
