import { isMinorKey, shiftKey } from '../keys.js';
import { familyOf, hasInterval, isDiatonic, rootMove, stepInKey } from './harmony.js';

const DOWN_A_FIFTH = 5;
const III = 4;

const fallsTo = (from, to, families) =>
  Boolean(from && to) && rootMove(from, to) === DOWN_A_FIFTH && families.includes(familyOf(to));

/** The major key that a ii-V, or a V-I to a chord from outside the home key, sets up. */
function keyOfCadence([two, five, one], homeKey) {
  if (familyOf(five) !== 'dominant' || fallsTo(five, one, ['minor', 'halfDiminished'])) return null;
  const key = shiftKey(five.root, DOWN_A_FIFTH);
  const hasTwo = fallsTo(two, five, ['dominant']) && familyOf(two) === 'minor';
  if (fallsTo(five, one, ['major'])) return hasTwo || !isDiatonic(one, homeKey) ? key : null;
  if (!hasTwo || !hasInterval(two, '7m')) return null;
  // iii-VI-II is a turnaround and i-IV a Dorian vamp: both stay at home.
  const step = stepInKey(two, homeKey);
  const staysHome = isMinorKey(homeKey)
    ? step === 0
    : step === III && fallsTo(five, one, ['dominant']);
  return staysHome ? null : key;
}

/** A plain tonic fits the keys next door too, but is always heard as home. */
const isHome = (chord, homeKey) => stepInKey(chord, homeKey) === 0 && !hasInterval(chord, '7M');

/**
 * The key of the moment for each of a row of chords. A cadence claims its own chords. One that
 * resolves also keeps those after it while they fit, and takes in those before it that are adrift.
 */
export function localKeys(chords, homeKey) {
  const keys = chords.map(() => homeKey);
  const isAdrift = (place) =>
    !isDiatonic(chords[place], keys[place]) ||
    (keys[place] === homeKey && place > 0 && keys[place - 1] !== homeKey);

  chords.forEach((five, at) => {
    const key = keyOfCadence([chords[at - 1], five, chords[at + 1]], homeKey);
    if (!key) return;
    const fits = (place) =>
      chords[place] && isDiatonic(chords[place], key) && !isHome(chords[place], homeKey);
    let first = fallsTo(chords[at - 1], five, ['dominant']) && fits(at - 1) ? at - 1 : at;
    let last = at;
    if (fallsTo(five, chords[at + 1], ['major'])) {
      last = at + 1;
      while (fits(last + 1)) last++;
      while (fits(first - 1) && isAdrift(first - 1)) first--;
    }
    keys.fill(key, first, last + 1);
  });
  return keys;
}
